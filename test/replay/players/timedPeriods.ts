import type { SportId } from '../../../src/domain/core/boardIds';
import { SECOND_MS } from '../../../src/domain/core/durations';
import type { MatchAction } from '../../../src/domain/core/events';
import { MatchDriver } from '../../support/MatchDriver';
import type { RecordedMatch } from '../recordedMatch';

function endPeriod(driver: MatchDriver) {
  driver.recordActions({ type: 'clock_adjust', value: 0 }, { type: 'clock_start' }).advanceTime(0);
}

/** Plays rows of `[periodIndex, secondsRemaining, sideIndex, type, value]`, each at its recorded clock reading. */
export function playTimedRecord(
  sportId: SportId,
  { rules, actions }: RecordedMatch,
  createAction: (type: string, value?: number) => MatchAction,
) {
  const driver = new MatchDriver(sportId, {
    rules: {
      periodCount: rules.periods,
      periodDurationMs: rules.periodSeconds * SECOND_MS,
      overtimeDurationMs: rules.overtimeSeconds * SECOND_MS,
      overtimeRoundLimit: 0,
    },
  });
  const advanceToPeriod = (periodIndex: number) => {
    while (driver.session.clock.periodIndex < periodIndex) {
      endPeriod(driver);
      driver.recordActions({ type: 'period_start', detail: { isClockStopped: true } });
    }
  };
  for (const [periodIndex, secondsRemaining, sideIndex, type, value] of actions) {
    advanceToPeriod(periodIndex);
    driver.recordActions(
      { type: 'clock_adjust', value: secondsRemaining * SECOND_MS },
      { ...createAction(type, value), sideIndex },
    );
  }
  advanceToPeriod(rules.periods - 1);
  if (!driver.outcome.isDecided) endPeriod(driver);
  const { winnerSideIndex, scores, periods } = driver.outcome;
  const countFouls = (sideIndex: number) =>
    driver.session.steps.filter(({ event }) => event.type === 'foul' && event.sideIndex === sideIndex).length;
  return {
    winner: winnerSideIndex,
    score: scores,
    periodScores: scores.map((_, sideIndex) => periods.map((period) => period.scores[sideIndex])),
    fouls: scores.map((_, sideIndex) => countFouls(sideIndex)),
  };
}
