import { getPodium } from '../../../src/domain/competitions/bracket';
import { getOutgoingSlot } from '../../../src/domain/competitions/fixture';
import { CompetitionDriver } from '../../support/CompetitionDriver';
import type { RecordPlayer } from '../recordedMatch';

export const playKnockoutRecord: RecordPlayer = ({ rules, actions }) => {
  const driver = new CompetitionDriver('knockout', rules.entrantCount, {
    drawMethod: 'manual',
    draw: rules.slots,
  });
  for (const [winner, loser] of actions) driver.enterScore(winner, loser, 1, 0);
  const bracket = driver.tournament.bracket!;
  const [champion, runnerUp] = getPodium(bracket);
  return {
    champion,
    runnerUp,
    byes: bracket.rounds[0].fixtures
      .filter((fixture) => fixture.status === 'bye')
      .map((fixture) => Number(getOutgoingSlot(fixture, 'winner')))
      .sort((first, second) => first - second),
    matchesPerRound: bracket.rounds.map(
      (round) => round.fixtures.filter((fixture) => fixture.status === 'played').length,
    ),
  };
};
