import { captureRef } from 'react-native-view-shot';
import type { ImageCapture } from '../adapters';
import { consumeTemporaryFile } from './externalFiles';

export const imageCapture: ImageCapture = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // Android resolves with a URI, iOS with a path.
    return consumeTemporaryFile(location.startsWith('/') ? `file://${location}` : location);
  },
};
