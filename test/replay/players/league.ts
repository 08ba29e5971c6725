import { CompetitionDriver } from '../../support/CompetitionDriver';
import type { RecordPlayer } from '../recordedMatch';

const TIE_BREAK_NAMES: Record<string, string> = {
  goalDifference: 'difference',
  goalsFor: 'scored',
  goalAverage: 'ratio',
  headToHeadPoints: 'headToHeadPoints',
  headToHeadGoalDifference: 'headToHeadDifference',
};

export const playLeagueRecord: RecordPlayer = ({ teams = [], rules, actions }) => {
  const { pointsWin, pointsDraw, pointsLoss } = rules;
  const tieBreaks = rules.tieBreaks.map((name: string) => TIE_BREAK_NAMES[name]);
  const driver = new CompetitionDriver('league', teams, {
    format: { isDoubleRoundRobin: actions.length === teams.length * (teams.length - 1) },
    scoring: { pointsWin, pointsDraw, pointsLoss, tieBreaks },
  });
  for (const [home, away, homeGoals, awayGoals] of actions)
    driver.enterScore(home, away, homeGoals, awayGoals);
  for (const [participantIndex, points] of rules.pointsAdjustments) {
    driver.recordEntry({ type: 'adjustment', participantIndex, points });
  }
  const table = driver.tournament.tables[0].map((row) => ({
    team: row.participantIndex,
    played: row.played,
    won: row.won,
    drawn: row.drawn,
    lost: row.lost,
    goalsFor: row.scored,
    goalsAgainst: row.conceded,
    points: row.points,
  }));
  return { table };
};
