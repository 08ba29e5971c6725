import type { ImageCapture } from '../adapters';
import { consumeTemporaryFile } from './externalFiles';
import { loadViewShot } from './lazyLibraries';

export const imageCapture: ImageCapture = {
  async captureView(view) {
    const location = await loadViewShot().captureRef(view, { format: 'png', result: 'tmpfile' });
    // Android resolves with a URI, iOS with a path.
    return consumeTemporaryFile(location.startsWith('/') ? `file://${location}` : location);
  },
};
