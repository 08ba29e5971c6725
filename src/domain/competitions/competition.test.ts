import { CompetitionDriver, createParticipants } from '../../../test/support/CompetitionDriver';
import { competitionSchema } from './competition';
import { changeParticipants, changeSport } from './createCompetition';
import { LEAGUE_PRESETS } from './presets';

it('survives a round trip through JSON', () => {
  const { competition } = new CompetitionDriver('knockout', 5)
    .playFixtures()
    .enterScore(4, 3, 1, 0)
    .undoEntry();
  expect(competitionSchema.parse(JSON.parse(JSON.stringify(competition)))).toEqual(competition);
});

it.each([
  ['one participant', { participants: createParticipants(1) }],
  ['129 participants', { participants: createParticipants(129) }],
  ['a group of one', { format: { isDoubleRoundRobin: false, groupCount: 3, qualifierCount: 0 } }],
  [
    'more qualifiers than participants',
    { format: { isDoubleRoundRobin: false, groupCount: 1, qualifierCount: 8 } },
  ],
  ['match rules of another sport', { matchRules: { setsToWin: 2 } }],
  ['a gap in its log', { entries: [{ type: 'finish', seq: 2 }] }],
])('rejects a league with %s', (_description, fields) => {
  const { competition } = new CompetitionDriver('league', 5);
  expect(competitionSchema.safeParse({ ...competition, ...fields }).success).toBe(false);
});

it('draws a knockout again when a participant is added', () => {
  const { competition } = new CompetitionDriver('knockout', 2);
  expect(changeParticipants(competition, createParticipants(3), Math.random)).toMatchObject({
    draw: [0, null, 1, 2],
  });
});

it('takes the usual league points of a new sport', () => {
  const { competition } = new CompetitionDriver('league', 2);
  expect(changeSport(competition, 'basketball')).toMatchObject({ scoring: LEAGUE_PRESETS.basketball });
});

it('keeps edited league points when the sport changes', () => {
  const { competition } = new CompetitionDriver('league', 2, { scoring: { pointsWin: 5 } });
  expect(changeSport(competition, 'basketball')).toMatchObject({ scoring: { pointsWin: 5 } });
});

it('gives the matches of a football knockout a shoot-out', () => {
  expect(new CompetitionDriver('knockout', 2).competition.matchRules.tieBreak).toBe('shootOut');
});
