import fc from 'fast-check';
import { createClockSnapshot } from '../../src/domain/core/clock';
import { matchEventSchema } from '../../src/domain/core/events';
import { isUndoOrRedo } from '../../src/domain/core/undo';
import { listLogEntries } from '../../src/domain/match/logEntries';
import { getSideNames, matchSchema } from '../../src/domain/match/match';
import { replayMatch } from '../../src/domain/match/replay';
import { getUndoTarget } from '../../src/domain/match/undoRedo';
import { SPORTS } from '../../src/domain/sports/catalog';
import { formatLogEntry } from '../../src/translations/eventText';
import { TRANSLATORS } from '../../src/translations/translator';
import { MatchDriver } from '../support/MatchDriver';
import {
  gapArbitrary,
  matchScriptArbitrary,
  pickAllowedAction,
  pickItem,
  pickPresetSetup,
  playRandomMatch,
  PROPERTY_SEED,
} from '../support/randomMatch';

const OPTIONS = { seed: PROPERTY_SEED, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 15) };

function getMatchState({ session, nowMs }: MatchDriver) {
  return {
    state: session.state,
    clock: createClockSnapshot(session.clock, nowMs),
    matchState: session.match.state,
  };
}

describe.each(SPORTS.map((sport) => [sport.id, sport] as const))('%s', (_, sport) => {
  function checkProperty(check: (driver: MatchDriver, pick: number) => void) {
    fc.assert(
      fc.property(
        matchScriptArbitrary,
        fc.nat(),
        (script, pick) => void check(playRandomMatch(sport, script), pick),
      ),
      OPTIONS,
    );
  }

  test('applying events one by one equals replaying the stored log', () => {
    checkProperty(({ session }) => {
      const stored = JSON.parse(JSON.stringify({ match: session.match, events: session.events }));
      const replayed = replayMatch(
        matchSchema.parse(stored.match),
        matchEventSchema.array().parse(stored.events),
      );
      expect(replayed.steps).toEqual(session.steps);
      expect(replayed.undoneBy).toEqual(session.undoneBy);
    });
  });

  test('Undo restores the state before the last action', () => {
    checkProperty((driver, pick) => {
      const before = getMatchState(driver);
      const eventCount = driver.session.events.length;
      driver.recordActions(pickAllowedAction(driver.session, pick, driver.nowMs) ?? { type: 'match_end' });
      const isEnded = driver.session.match.state === 'ended';
      while (getUndoTarget(driver.session) && getUndoTarget(driver.session)!.seq > eventCount)
        driver.undoEvent();
      expect(isEnded ? driver.state : getMatchState(driver)).toEqual(isEnded ? before.state : before);
    });
  });

  test('with any gaps in time, repeated Undo reaches the initial state', () => {
    fc.assert(
      fc.property(matchScriptArbitrary, fc.array(gapArbitrary, { minLength: 1 }), (script, gapsMs) => {
        const driver = playRandomMatch(sport, script);
        for (let undoCount = 0; getUndoTarget(driver.session); undoCount++) {
          expect(undoCount).toBeLessThan(5000);
          driver.advanceTime(pickItem(gapsMs, undoCount)!).undoEvent();
        }
        expect(getMatchState(driver)).toEqual(
          getMatchState(new MatchDriver(sport.id, pickPresetSetup(sport, script.presetPick))),
        );
      }),
      OPTIONS,
    );
  });

  test('with time frozen, as many Redos as Undos restore the state', () => {
    checkProperty((driver, pick) => {
      const before = getMatchState(driver.advanceTime(0));
      const undoCount = pick % (driver.session.steps.length + 1);
      for (let index = 0; index < undoCount; index++) driver.undoEvent();
      for (let index = 0; index < undoCount; index++) driver.redoEvent();
      expect(getMatchState(driver)).toEqual(before);
    });
  });

  test('every logged event passes the schema that guards imports', () => {
    checkProperty(({ session }) => {
      const refusedEvents = session.events.filter(
        (event) => !isUndoOrRedo(event) && !sport.engine.actionSchema.safeParse(event).success,
      );
      expect(refusedEvents).toEqual([]);
    });
  });

  test('the log and the result are translated in both languages', () => {
    checkProperty(({ session, outcome, nowMs }) => {
      const { engine } = sport;
      const labels = [
        ...outcome.periods.map((period) => period.label),
        ...(outcome.note ? [outcome.note] : []),
        ...session.events.map((event) => engine.getPeriodLabel(event.periodIndex, session.rules)),
        ...engine.getRulesSummary(session.rules),
        ...engine.getCorrectionChoices(session.rules).map((choice) => choice.label),
        ...(engine.getScoreForm?.(session, nowMs) ?? []).map((row) => row.label),
      ];
      for (const translator of Object.values(TRANSLATORS)) {
        const texts = [
          ...labels.map((label) => translator.translateLabel(label, getSideNames(session.match))),
          ...listLogEntries(session).flatMap((entry) =>
            Object.values(formatLogEntry(session, entry, translator)),
          ),
        ];
        expect(texts.filter((text) => /\[missing|%\{|undefined|NaN/.test(text ?? ''))).toEqual([]);
      }
    });
  });
});
