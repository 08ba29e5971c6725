import { printToFileAsync } from 'expo-print';
import type { Printing } from '../adapters';
import { consumeTemporaryFile } from './externalFiles';

const A4_SIZE_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 36;

export const printing: Printing = {
  async renderPdf(html) {
    const { uri } = await printToFileAsync({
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
