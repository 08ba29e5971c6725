import type { ExternalFile, IncomingFiles, Pickers } from '../../src/adapters/adapters';

const CREST_SIZE = 256;

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function toExternalFile(file: File): ExternalFile {
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    readText: () => file.text(),
  };
}

async function cropToSquare(file: File): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const side = Math.min(image.width, image.height);
  const canvas = new OffscreenCanvas(CREST_SIZE, CREST_SIZE);
  canvas
    .getContext('2d')
    ?.drawImage(
      image,
      (image.width - side) / 2,
      (image.height - side) / 2,
      side,
      side,
      0,
      0,
      CREST_SIZE,
      CREST_SIZE,
    );
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

export const browserPickers: Pickers = {
  async pickCrest() {
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };
    return cropToSquare(file).then(
      (pngBytes) => ({ status: 'picked', pngBytes }),
      () => ({ status: 'refused' }),
    );
  },
  async pickFile() {
    const file = await chooseFile('');
    return file && toExternalFile(file);
  },
};

/** A file dropped on the page stands in for one that another app sends. */
export const droppedFiles: IncomingFiles = {
  subscribe(listener) {
    const controller = new AbortController();
    const handleDrop = (event: DragEvent): void => {
      event.preventDefault();
      for (const file of Array.from(event.dataTransfer?.files ?? [])) listener(toExternalFile(file));
    };
    addEventListener('dragover', (event) => event.preventDefault(), { signal: controller.signal });
    addEventListener('drop', handleDrop, { signal: controller.signal });
    return () => controller.abort();
  },
};
