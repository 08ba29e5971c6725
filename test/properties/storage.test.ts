import fc from 'fast-check';
import { createEndAction } from '../../src/domain/match/outcome';
import type { MatchSession } from '../../src/domain/match/session';
import { createMatchSummary } from '../../src/domain/match/summary';
import { EVENTS_PER_PAGE } from '../../src/storage/matchRepository';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeStorage } from '../fakes/FakeStorage';
import { launchMatchesStore } from '../support/launchMatchesStore';
import { createSetup } from '../support/MatchDriver';
import {
  createStepsArbitrary,
  pickAllowedAction,
  pickCorrection,
  PROPERTY_SEED,
  type RandomStep,
} from '../support/randomMatch';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: 2, endOnFailure: true };
const stepsArbitrary = createStepsArbitrary(3.4 * EVENTS_PER_PAGE, 3 * EVENTS_PER_PAGE);

/** Plays `steps`, ends the match, reopens it and ends it again. Calls `onChange` before each save. */
async function playMatch(
  device: FakeDevice,
  steps: RandomStep[],
  onChange: (session: MatchSession) => void = () => {},
) {
  const app = await launchMatchesStore(device);
  const actions = app.store.getState();
  app.store.subscribe(({ sessions }) => Object.values(sessions).forEach(onChange));
  const matchId = actions.startMatch(createSetup('basketball', { rules: { periodCount: 10 } }));
  const getSession = () => app.store.getState().sessions[matchId];
  for (const step of steps) {
    device.nowMs += step.gapMs % 3000;
    const action = step.kind === 'action' && pickAllowedAction(getSession(), step.pick, device.nowMs);
    const correction = step.kind === 'correction' && pickCorrection(getSession(), step);
    if (action) actions.recordAction(matchId, action);
    if (correction) actions.recordCorrection(matchId, correction);
    if (step.kind === 'undo') actions.undoEvent(matchId);
    if (step.kind === 'redo') actions.redoEvent(matchId);
    await app.saveQueue.flush();
  }
  for (const change of [createEndAction(), null, createEndAction('forfeit', 0)]) {
    if (change) actions.recordAction(matchId, change);
    else await actions.reopenMatch(matchId);
    await app.saveQueue.flush();
  }
  return { ...app, session: getSession() };
}

/** The storage as a force-quit before each write would leave it, with the device's time. */
function captureEachWrite(device: FakeDevice, shouldFail: (writeIndex: number) => boolean) {
  const interruptedDevices: FakeDevice[] = [];
  device.storage.shouldFailWrite = (writeIndex) => {
    interruptedDevices.push(new FakeDevice({ storage: new FakeStorage(device.storage.items), nowMs: 0 }));
    return shouldFail(writeIndex);
  };
  return interruptedDevices;
}

function countCommittedEvents(storage: FakeStorage): number | null {
  const text = [...storage.items].find(([key]) => key.startsWith('match:'))?.[1];
  if (text === undefined) return null;
  const { pageCount, newestEvents } = JSON.parse(text).data;
  return pageCount * EVENTS_PER_PAGE + newestEvents.length;
}

async function checkEachInterruption(steps: RandomStep[], shouldFail: (writeIndex: number) => boolean) {
  const device = new FakeDevice();
  const interruptedDevices = captureEachWrite(device, shouldFail);
  const sessionsByEventCount = new Map<number, MatchSession>();
  await playMatch(device, steps, (session) => sessionsByEventCount.set(session.events.length, session));

  for (const interruptedDevice of interruptedDevices) {
    const committedCount = countCommittedEvents(interruptedDevice.storage);
    const committed = committedCount === null ? undefined : sessionsByEventCount.get(committedCount);
    const { store, storageStatus } = await launchMatchesStore(interruptedDevice);
    expect(storageStatus.getState().unreadableKeys).toEqual([]);
    expect(store.getState().summaries).toEqual(committed ? [createMatchSummary(committed)] : []);
    const relaunched = committed && (await store.getState().readMatch(committed.match.id));
    expect(relaunched?.events.map((event) => event.id)).toEqual(committed?.events.map((event) => event.id));
  }
}

test('a force-quit at any write keeps every committed event, and the match is listed with its score', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => checkEachInterruption(steps, () => false)),
    OPTIONS,
  );
});

test('a force-quit after any failed writes keeps every committed event', async () => {
  const failuresArbitrary = fc.array(fc.boolean(), { minLength: 97, maxLength: 97 });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, failuresArbitrary, (steps, failures) =>
      checkEachInterruption(steps, (writeIndex) => failures[writeIndex % failures.length]),
    ),
    OPTIONS,
  );
});

test('a retry saves everything when each write fails at its first attempt', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const device = new FakeDevice();
      device.storage.shouldFailWrite = (writeIndex) => writeIndex % 2 === 0;
      const { session, saveQueue } = await playMatch(device, steps);
      device.storage.shouldFailWrite = () => false;
      await saveQueue.flush();

      const { store } = await launchMatchesStore(device);
      expect((await store.getState().readMatch(session.match.id))?.events).toEqual(session.events);
    }),
    OPTIONS,
  );
});
