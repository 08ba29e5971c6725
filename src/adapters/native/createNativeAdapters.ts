import type { Adapters } from '../adapters';
import { createAudio } from './audio';
import { createId } from './createId';
import { externalDisplay } from './externalDisplay';
import { files } from './files';
import { haptics } from './haptics';
import { imageCapture } from './imageCapture';
import { incomingFiles } from './incomingFiles';
import { keepAwake } from './keepAwake';
import { lifecycle } from './lifecycle';
import { locale } from './locale';
import { orientation } from './orientation';
import { pickers } from './pickers';
import { printing } from './printing';
import { sharing } from './sharing';
import { createStartup } from './startup';
import { createStatsClient } from './statsClient';
import { storage } from './storage';
import { time } from './time';

/** Without `statsUrl` the app sends no usage statistics. */
export function createNativeAdapters(statsUrl: string | undefined): Adapters {
  return {
    storage,
    files,
    time,
    createId,
    lifecycle,
    externalDisplay,
    orientation,
    keepAwake,
    audio: createAudio(),
    haptics,
    sharing,
    printing,
    imageCapture,
    pickers,
    incomingFiles,
    locale,
    startup: createStartup(),
    statsClient: statsUrl ? createStatsClient(statsUrl) : null,
  };
}
