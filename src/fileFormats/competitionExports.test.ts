import { CompetitionDriver } from '../../test/support/CompetitionDriver';
import { TRANSLATORS } from '../translations/translator';
import { formatCompetitionCsv, formatCompetitionText } from './competitionExports';

const { en, he } = TRANSLATORS;
const schedule = { courtCount: 1, slotMinutes: 30, startEpochMs: new Date(2027, 0, 10, 23, 30).getTime() };

function splitCsv(csv: string) {
  return csv.slice(1).trim().split('\r\n');
}

it('writes a table as text with its winner', () => {
  const { tournament } = new CompetitionDriver('league', ['Lions', 'Hawks']).playFixtures();
  expect(formatCompetitionText(tournament, 'standings', en).split('\n')).toEqual([
    'Winter Cup',
    'Winner: Lions',
    '',
    '1. Lions: 3 (P 1, W 1, D 0, L 0, F 2, A 0, +/− +2)',
    '2. Hawks: 0 (P 1, W 0, D 0, L 1, F 0, A 2, +/− −2)',
  ]);
});

it('writes a schedule as text, with the date of a later day', () => {
  const { tournament } = new CompetitionDriver('knockout', ['Lions', 'Hawks', 'Owls'], { schedule });
  expect(formatCompetitionText(tournament, 'matches', en).split('\n').slice(3)).toEqual([
    'Semi-finals',
    '23:30 · Court 1 · Hawks vs Owls',
    '',
    'Final',
    '11 Jan 2027 · 00:00 · Court 1 · Lions vs To be decided',
  ]);
});

it('writes each score beside its name in Hebrew', () => {
  const { tournament } = new CompetitionDriver('knockout', ['אריות', 'נצים']).playFixtures();
  expect(formatCompetitionText(tournament, 'bracket', he)).toContain('אריות: 2, נצים: 0');
});

it('writes every group in one CSV table', () => {
  const { tournament } = new CompetitionDriver('league', 4, { format: { groupCount: 2 } }).playFixtures();
  expect(splitCsv(formatCompetitionCsv(tournament, 'standings', en))).toEqual([
    'Group,Rank,Name,Played,Won,Drawn,Lost,For,Against,Difference,Points',
    'Group A,1,Team 1,1,1,0,0,2,0,2,3',
    'Group A,2,Team 4,1,0,0,1,0,2,-2,0',
    'Group B,1,Team 2,1,1,0,0,2,0,2,3',
    'Group B,2,Team 3,1,0,0,1,0,2,-2,0',
  ]);
});

it('writes fixtures as CSV with their bookings', () => {
  const { tournament } = new CompetitionDriver('knockout', 2, { schedule }).playFixtures();
  expect(splitCsv(formatCompetitionCsv(tournament, 'matches', en))[1]).toBe(
    'Final,Team 1,Team 2,2,0,Team 1,Played,10 Jan 2027,23:30,1',
  );
});

it('writes every round of a score sheet as CSV, and a formula as text', () => {
  const { grid } = new CompetitionDriver('sheet', ['=1+1']).enterRounds([5], [-8]);
  expect(splitCsv(formatCompetitionCsv(grid, 'standings', en))).toEqual([
    'Rank,Name,Round 1,Round 2,Total',
    `1,"'=1+1",5,-8,-3`,
  ]);
});
