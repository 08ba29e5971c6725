import type { SportId } from '../../../src/domain/core/boardIds';
import { createServeAction } from '../../../src/domain/engines/rallySets/changeServe';
import type { RallyRules } from '../../../src/domain/engines/rallySets/rules';
import { getStake, isTossDue, type RallyState } from '../../../src/domain/engines/rallySets/state';
import { MatchDriver } from '../../support/MatchDriver';
import { playRallies } from '../../support/playRallies';
import type { RecordedMatch } from '../recordedMatch';

/** Plays `record.actions`. The server of a set is entered from `tossWinnerBySet` only where the rules call for a toss. */
export function playRallyRecord(
  sportId: SportId,
  record: RecordedMatch,
  tossWinnerBySet: (number | null)[] = [],
) {
  const doublesRules = record.tags.includes('doubles') ? { playerCount: 2 } : {};
  const driver = new MatchDriver<RallyState>(sportId, { rules: { ...record.rules, ...doublesRules } });
  const rules = driver.session.rules as RallyRules;
  for (const action of record.actions as string) {
    if (action === 'U') {
      driver.undoEvent();
      continue;
    }
    const tossWinner = tossWinnerBySet[driver.state.completedSets.length] ?? null;
    if (
      isTossDue(driver.state, rules) &&
      tossWinner !== null &&
      tossWinner !== driver.state.serve.sideIndex
    ) {
      driver.recordActions(createServeAction(tossWinner));
    }
    playRallies(driver, action);
  }

  const statesBeforeRallies = driver.session.steps
    .filter((step) => step.event.type === 'score')
    .map((step) => step.before as RallyState);
  const statesBySet = driver.state.completedSets.map((_, setIndex) =>
    statesBeforeRallies.filter((state) => state.completedSets.length === setIndex),
  );
  return {
    winner: driver.outcome.winnerSideIndex,
    sets: driver.outcome.periods.map((period) => period.scores),
    servers: statesBeforeRallies.map((state) => state.serve.sideIndex).join(''),
    firstServerBySet: statesBySet.map((states) => states[0].serve.sideIndex),
    setPointCounts: statesBySet.map((states) =>
      [0, 1].map((sideIndex) => states.filter((state) => getStake(state, sideIndex, rules) !== null).length),
    ),
  };
}
