import type { ImageCapture, Printing, Sharing } from '../../src/adapters/adapters';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** The share sheet is a download. */
export const browserSharing: Sharing = {
  shareFile: async ({ uri, fileName }) => downloadFile(uri, fileName.replace(/\.pdf$/, '.html')),
  shareText: async (text) => downloadFile(URL.createObjectURL(new Blob([text])), 'message.txt'),
};

/** A page cannot render a PDF, so the download is the HTML that the phone would print. */
export const browserPrinting: Printing = { renderPdf: async (html) => new TextEncoder().encode(html) };

export const browserImageCapture: ImageCapture = {
  async captureView(view) {
    const { captureRef } = await import('react-native-view-shot');
    const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
    return new Uint8Array(await (await fetch(dataUri)).arrayBuffer());
  },
};
