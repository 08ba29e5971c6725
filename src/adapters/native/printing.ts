import type { Printing } from '../adapters';
import { consumeTemporaryFile } from './externalFiles';
import { loadPrint } from './lazyLibraries';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** The 12 mm of the report’s `@page` rule. */
const MARGIN_POINTS = 34;

export const printing: Printing = {
  async renderPdf(html) {
    const { uri } = await loadPrint().printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      // iOS only; Android takes its margins from the document's `@page` rule.
      margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
      // Android only; without it the document follows the phone's font scale.
      textZoom: 100,
    });
    return consumeTemporaryFile(uri);
  },
};
