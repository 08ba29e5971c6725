import { getThrower, type DartsState } from '../../../src/domain/engines/darts/dartsState';
import { recordDarts } from '../../support/dartsNotation';
import { MatchDriver } from '../../support/MatchDriver';
import type { RecordPlayer } from '../recordedMatch';

export const playDartsRecord: RecordPlayer = ({ rules, actions }) => {
  const { startScore, legsToWin, doubleOut, firstThrower } = rules;
  const driver = new MatchDriver<DartsState>('darts', {
    rules: { startScore, legsToWin, outRule: doubleOut ? 'double' : 'straight' },
  });
  driver.recordActions({ type: 'first_thrower', sideIndex: firstThrower });
  const legStarters: number[] = [];
  const remainingBeforeVisit = (actions as string[]).map((leg) => {
    legStarters.push(driver.state.throwerIndex);
    return leg.split(' ').map((visit) => {
      const { remaining } = getThrower(driver.state);
      recordDarts(driver, visit);
      return remaining;
    });
  });
  const { winnerSideIndex, scores, periods } = driver.outcome;
  const legWinners = periods.map((leg) => leg.scores.indexOf(startScore));
  return { winner: winnerSideIndex, legs: scores, legWinners, legStarters, remainingBeforeVisit };
};
