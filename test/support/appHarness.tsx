import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { setImmediate } from 'node:timers';
import { createApp } from '../../src/App';
import type { SportId } from '../../src/domain/core/boardIds';
import type { MatchSession } from '../../src/domain/match/session';
import { createMatchRepository } from '../../src/storage/matchRepository';
import { createRecordStorage } from '../../src/storage/records';
import { FakeDevice } from '../fakes/FakeDevice';
import type { MatchDriver } from './MatchDriver';
import { seedStorage, type StorageSeed } from './seedStorage';

type BoardName = 'preview-board' | 'fullscreen-board' | 'external-board';

/** Query options that also find what a dialog hides from screen readers. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

const TICK_MS = 100;
/** Timers run for at most this long in one `advanceTime`, which is enough for any redraw or animation. */
const MAX_TIMER_ADVANCE_MS = 5000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

/** Lets pending promises, such as saves, finish. */
export async function flushPromises() {
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

/** Starts the app on `device`, with new stores. */
export async function launchApp(device = new FakeDevice(), seed: StorageSeed = {}) {
  await seedStorage(device.storage, seed);
  const App = createApp(device.createAdapters());
  render(<App />);
  await flushPromises();
  return device;
}

/** Force-quits the app, lets `downtimeMs` pass, and launches it again. */
export async function relaunchApp(device: FakeDevice, downtimeMs = 0) {
  screen.unmount();
  device.nowMs += downtimeMs;
  device.monotonicMs += downtimeMs;
  await launchApp(device);
}

/** Moves the device's time forward with the app in the foreground. */
export async function advanceTime(device: FakeDevice, durationMs: number) {
  device.nowMs += durationMs;
  device.monotonicMs += durationMs;
  await act(async () =>
    jest.advanceTimersByTime(Math.min(Math.max(durationMs, TICK_MS), MAX_TIMER_ADVANCE_MS)),
  );
}

/** Presses the element with each `testID`, in order. */
export async function pressButtons(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await flushPromises();
  }
}

export function typeText(testId: string, text: string) {
  fireEvent.changeText(screen.getByTestId(testId), text);
}

/** Lays the app out in a window of this size, as a rotation does. */
export async function resizeWindow(width: number, height: number) {
  fireEvent(screen.getByTestId('app-root'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
  await flushPromises();
}

/** Launches a fresh install and goes through New Match to Control. */
export async function startNewMatch(sportId: SportId, presetId?: string, device = new FakeDevice()) {
  await launchApp(device);
  await pressButtons(
    'new-match-button',
    `sport-${sportId}`,
    ...(presetId ? [`preset-${presetId}`] : []),
    'start-match-button',
  );
  return device;
}

/** Launches with the driver's match stored, at the driver's time, and resumes it. */
export async function resumeMatch(driver: MatchDriver, device = new FakeDevice(), seed: StorageSeed = {}) {
  device.nowMs = driver.nowMs;
  await launchApp(device, { ...seed, matches: [driver.session, ...(seed.matches ?? [])] });
  await pressButtons('resume-button');
  return device;
}

/** The text of the element with `testId` inside a board, which a dialog may cover. */
export function readBoardText(testId: string, board: BoardName = 'preview-board'): string {
  return within(screen.getByTestId(board, INCLUDE_HIDDEN)).getByTestId(testId, INCLUDE_HIDDEN).props.children;
}

export function readBoardScores(board: BoardName = 'preview-board') {
  return [0, 1].map((sideIndex) => readBoardText(`board-score-${sideIndex}`, board));
}

/** Every match in the device's storage, oldest first. */
export async function readStoredMatches(device: FakeDevice): Promise<MatchSession[]> {
  const records = createRecordStorage(device.storage, () => {});
  const matchIds = (await records.listKeys('match:')).map((key) => key.slice('match:'.length));
  const sessions = await Promise.all(matchIds.map(createMatchRepository(records).readMatch));
  return sessions.filter((session) => session !== null);
}

/** Every non-empty text inside `container`, in tree order. */
export function readRenderedTexts(container: ReturnType<typeof within>): unknown[] {
  return container.queryAllByText(/./).map((element) => element.props.children);
}
