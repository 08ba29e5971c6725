import { formatOvers } from '../../../src/domain/engines/cricket/cricketFigures';
import type { CricketRules } from '../../../src/domain/engines/cricket/cricketRules';
import {
  getCurrentInnings,
  getPairResult,
  getTarget,
  type CricketState,
} from '../../../src/domain/engines/cricket/cricketState';
import { recordDeliveries } from '../../support/cricketNotation';
import { MatchDriver } from '../../support/MatchDriver';
import type { RecordPlayer } from '../recordedMatch';

function playInnings(driver: MatchDriver<CricketState>, notation: string, rules: CricketRules) {
  const runsPerOver: number[] = [];
  for (const token of notation.split(' ')) {
    const { over } = getCurrentInnings(recordDeliveries(driver, token).state);
    runsPerOver[over.index] = over.runs;
  }
  const { runs, wickets, ballCount, extras } = getCurrentInnings(driver.state);
  return { runs, wickets, overs: formatOvers(ballCount, rules), extras, runsPerOver };
}

/**
 * A record has the winner of its super over but not the deliveries. This plays one in which only
 * `scoringSideIndex` scores, which checks that the tie leads to a super over and that it decides the match.
 */
function playSuperOver(driver: MatchDriver<CricketState>, scoringSideIndex: number) {
  driver.recordActions({ type: 'period_start' });
  const batsFirst = getCurrentInnings(driver.state).sideIndex === scoringSideIndex;
  return recordDeliveries(driver, batsFirst ? '1 0W 0W | 0W 0W' : '0W 0W | 1').outcome.winnerSideIndex;
}

export const playCricketRecord: RecordPlayer = (record) => {
  const { overs, ballsPerOver, wickets, firstBattingSide } = record.rules;
  const driver = new MatchDriver<CricketState>('cricket', {
    rules: { overCount: overs, ballsPerOver, wicketCount: wickets },
  });
  const rules = driver.session.rules as CricketRules;
  driver.recordActions({ type: 'bat_first', sideIndex: firstBattingSide });
  const firstInnings = playInnings(driver, record.actions[0], rules);
  driver.recordActions({ type: 'period_start' });
  const secondInnings = playInnings(driver, record.actions[1], rules);
  const result = getPairResult(driver.state, rules);
  const outcome = {
    kind: result?.kind,
    winner: driver.outcome.winnerSideIndex,
    ...(result && result.kind !== 'tie' && { margin: result.margin }),
  };
  const target = getTarget(driver.state);
  const { superOverWinner } = record.expected.outcome as { superOverWinner?: number };
  return {
    innings: [firstInnings, secondInnings],
    target,
    outcome:
      superOverWinner === undefined
        ? outcome
        : { ...outcome, superOverWinner: playSuperOver(driver, superOverWinner) },
  };
};
