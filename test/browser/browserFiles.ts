import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { clickButtons } from './previewBrowser';

/** Clicks `testId`, and answers the file chooser that it opens with `bytes`. */
export async function pickFile(page: Page, testId: string, bytes: Uint8Array) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButtons(page, testId)]);
  await chooser.setFiles({
    name: 'received file',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}

/** Clicks `testId`, and returns the download that stands in for the share sheet. */
export async function downloadFile(page: Page, testId: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButtons(page, testId)]);
  return readFile(await download.path());
}
