import fc from 'fast-check';
import Papa from 'papaparse';
import type { ReactTestInstance } from 'react-test-renderer';
import { getMatchOutcome } from '../../src/domain/match/outcome';
import { replayMatch } from '../../src/domain/match/replay';
import type { MatchSession } from '../../src/domain/match/session';
import { BOARDS } from '../../src/domain/sports/catalog';
import { formatEventCsv } from '../../src/fileFormats/eventCsv';
import { createMatchFile, readMatchFile } from '../../src/fileFormats/matchFile';
import { EVENTS_PER_PAGE } from '../../src/storage/matchRepository';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, readStoredMatches } from '../support/appHarness';
import { PROPERTY_SEED } from '../support/randomMatch';
import {
  collectScreenElements,
  collectVisibleElements,
  hostEnvironment,
  RandomUser,
  type VisibleElements,
} from '../support/RandomUser';

/** For each board. `RANDOM_STEP_COUNT=2750` makes 100,000 steps in all. */
const STEP_COUNT = Number(process.env.RANDOM_STEP_COUNT ?? 40);
const SEED = Number(process.env.RANDOM_SEED ?? PROPERTY_SEED);
const TIMEOUT_MS = 60_000 + STEP_COUNT * 1000;

const stepArbitrary = fc.tuple(fc.noBias(fc.nat(999)), fc.noBias(fc.nat(99_999)));
const initialTimeZone = hostEnvironment.TZ;

// React's development build captures a stack for each element, which costs a third of a step at Jest's limit of 100.
Error.stackTraceLimit = 4;

afterEach(() => {
  jest.restoreAllMocks();
  if (initialTimeZone === undefined) delete hostEnvironment.TZ;
  else hostEnvironment.TZ = initialTimeZone;
});

function readText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(readText).join('');
}

function readScores(board: ReactTestInstance) {
  const { byTestId } = collectVisibleElements(board);
  return [0, 1].map((sideIndex) => byTestId.get(`board-score-${sideIndex}`)?.props.children);
}

/** By key, the number of events that each match record counts. */
function countCommittedEvents(device: FakeDevice, user: RandomUser): Map<string, number> {
  const records = [...device.storage.items].filter(
    ([key]) => key.startsWith('match:') && !user.corruptedKeys.has(key),
  );
  return new Map(
    records.map(([key, text]) => {
      const { pageCount, newestEvents } = JSON.parse(text).data;
      return [key, pageCount * EVENTS_PER_PAGE + newestEvents.length];
    }),
  );
}

/** The scores that the Log and the report show are those of a stored match. */
async function expectScoresStored(device: FakeDevice, { byTestId }: VisibleElements) {
  const screens = {
    'log-score': ({ sport, state, rules }: MatchSession) =>
      sport.engine.getRunningScore(state, rules).scoreTexts,
    'report-score': (session: MatchSession) => getMatchOutcome(session).scoreTexts,
  };
  for (const [testId, getScoreTexts] of Object.entries(screens)) {
    const element = byTestId.get(testId);
    if (!element) continue;
    const shownText = readText(element);
    const sessions = await readStoredMatches(device);
    const isShown = (session: MatchSession) =>
      session.match.sides.length !== 2 || getScoreTexts(session).every((text) => shownText.includes(text));
    expect(sessions.some(isShown)).toBe(true);
  }
}

async function expectExportsToAgree(session: MatchSession) {
  const file = await readMatchFile(
    await createMatchFile({ match: session.match, events: session.events, crests: new Map() }),
  );
  expect(getMatchOutcome(replayMatch(file.match, file.events))).toEqual(getMatchOutcome(session));
  expect(Papa.parse(formatEventCsv(session), { header: true, skipEmptyLines: true }).data).toHaveLength(
    session.events.length,
  );
}

test.each(BOARDS.map((board, index) => [board.id, index] as const))(
  'random use of %s neither crashes nor loses an event, and every view agrees',
  async (boardId, boardIndex) => {
    const errorSpy = jest.spyOn(console, 'error');
    const device = new FakeDevice();
    const user = new RandomUser(device);
    device.connectDisplay();
    await launchApp(device);
    await pressButtons('new-match-button', `sport-${boardId}`);
    await pressButtons('start-match-button');

    let visible = collectScreenElements();
    let committedCounts = new Map<string, number>();
    for (const [stepPick, pick] of fc.sample(stepArbitrary, {
      seed: SEED + boardIndex,
      numRuns: STEP_COUNT,
    })) {
      await user.runStep(stepPick, pick, visible);
      visible = collectScreenElements();
      const [preview, tv] = ['preview-board', 'external-board'].map((testId) => visible.byTestId.get(testId));
      const counts = countCommittedEvents(device, user);

      expect(
        errorSpy.mock.calls.filter(([message]) => !String(message).includes('not wrapped in act')),
      ).toEqual([]);
      expect(visible.byTestId.has('recovery-screen')).toBe(false);
      expect([...counts].filter(([key, count]) => count < (committedCounts.get(key) ?? 0))).toEqual([]);
      if (preview && tv && visible.byTestId.has('undo-button'))
        expect(readScores(tv)).toEqual(readScores(preview));
      if (user.corruptedKeys.size === 0) expect(visible.byTestId.has('unreadable-warning')).toBe(false);
      if (user.corruptedKeys.size === 0 && !visible.byTestId.has('save-error'))
        await expectScoresStored(device, visible);
      committedCounts = counts;
      // The preset's mocks would otherwise keep the props of every render.
      jest.clearAllMocks();
    }

    jest.useRealTimers();
    for (const session of await readStoredMatches(device)) await expectExportsToAgree(session);
  },
  TIMEOUT_MS,
);
