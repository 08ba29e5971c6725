import { waitFor } from '@testing-library/react-native';
import type { FakeDevice } from '../fakes/FakeDevice';
import { pressButtons } from './appHarness';

/** In fake time. A zip takes several turns of the event loop for each entry. */
const TRANSFER_TIMEOUT_MS = 60_000;

/** Advances timers until `assertion` passes, as an export or import needs. */
export function waitForTransfer<Result>(assertion: () => Result) {
  return waitFor(assertion, { timeout: TRANSFER_TIMEOUT_MS });
}

/** Presses `testId` and returns the file that then reaches the share sheet. */
export async function pressToShareFile(device: FakeDevice, testId: string) {
  const fileCount = device.sharedFiles.length;
  await pressButtons(testId);
  await waitForTransfer(() => expect(device.sharedFiles).toHaveLength(fileCount + 1));
  return device.sharedFiles[fileCount];
}

/** Presses `share-text-button` and returns the message that then reaches the share sheet. */
export async function pressToShareText(device: FakeDevice) {
  const textCount = device.sharedTexts.length;
  await pressButtons('share-text-button');
  await waitForTransfer(() => expect(device.sharedTexts).toHaveLength(textCount + 1));
  return device.sharedTexts[textCount];
}
