import { printToFileAsync } from 'expo-print';
import { writeNativeFile } from '../../../test/support/nativeFiles';
import { printing } from './printing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

let pdfFile;

beforeEach(() => {
  pdfFile = writeNativeFile('print.pdf', Uint8Array.of(37, 80));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: pdfFile.uri, numberOfPages: 1 });
});

it('returns the bytes of the PDF', async () => {
  expect([...(await printing.renderPdf('<p>Final</p>'))]).toEqual([37, 80]);
});

it('asks for A4 pages', async () => {
  await printing.renderPdf('<p>Final</p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>Final</p>', width: 595, height: 842 }),
  );
});

it('deletes the temporary file', async () => {
  await printing.renderPdf('<p>Final</p>');

  expect(pdfFile.exists).toBe(false);
});
