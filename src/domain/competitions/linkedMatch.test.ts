import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { MatchDriver } from '../../../test/support/MatchDriver';
import { createEndAction } from '../match/outcome';
import { createMatchSummary, type MatchSummary } from '../match/summary';
import { findFixturesDependingOnMatch } from './invalidation';
import { createLinkedMatchSetup } from './linkedMatch';

/** Plays the first semi-final, 0 against 3, as a linked match with `overrides` in its summary. */
function playSemiFinal(overrides: Partial<MatchSummary> = {}) {
  const knockout = new CompetitionDriver('knockout', 4);
  const setup = createLinkedMatchSetup(knockout.competition, knockout.findFixture(0, 3));
  const { session } = new MatchDriver('football', setup).recordActions(createEndAction());
  knockout.summaries = [{ ...createMatchSummary(session), scores: [0, 1], winnerSideIndex: 1, ...overrides }];
  return knockout;
}

function getFinalist(knockout: CompetitionDriver) {
  return knockout.tournament.bracket!.rounds[1].fixtures[0].slots[0];
}

it('starts with the participants of the fixture as its sides', () => {
  const sideNames = playSemiFinal().summaries[0].sides.map((side) => side.teamSnapshot.name);
  expect(sideNames).toEqual(['Team 1', 'Team 4']);
});

it('advances the winner once the match has ended', () => {
  expect(getFinalist(playSemiFinal())).toBe(3);
});

it('marks the fixture as live while the match is in progress', () => {
  expect(playSemiFinal({ state: 'paused' }).findFixture(0, 3)).toMatchObject({
    status: 'live',
    result: null,
  });
});

it.each([{ state: 'abandoned' }, { source: 'imported' }, { competitionId: 'another' }] as const)(
  'ignores a match with %j',
  (overrides) => {
    expect(playSemiFinal(overrides).findFixture(0, 3).status).toBe('ready');
  },
);

it('asks for a decider after a level match', () => {
  const knockout = playSemiFinal({ scores: [1, 1], winnerSideIndex: null });
  expect(knockout.findFixture(0, 3).status).toBe('needsDecider');
});

it('advances the winner of the decider', () => {
  const knockout = playSemiFinal({ scores: [1, 1], winnerSideIndex: null });
  const { id, matchId } = knockout.findFixture(0, 3);
  knockout.recordEntry({ type: 'decider', fixtureId: id, matchId: matchId!, winnerSideIndex: 0 });
  expect(getFinalist(knockout)).toBe(0);
});

it('gives way to a result typed later', () => {
  expect(getFinalist(playSemiFinal().enterScore(0, 3, 2, 0))).toBe(0);
});

it('counts again when the typed result is undone', () => {
  expect(getFinalist(playSemiFinal().enterScore(0, 3, 2, 0).undoEntry())).toBe(3);
});

it('names the later results that depend on the match', () => {
  const { tournament, summaries } = playSemiFinal().playFixtures();
  const fixtures = findFixturesDependingOnMatch(tournament, summaries, summaries[0].id);
  expect(fixtures.map((fixture) => fixture.slots)).toEqual([[3, 1]]);
});

it('does not overrule a typed result when it was abandoned and is finished afterwards', () => {
  const knockout = playSemiFinal({ state: 'abandoned' }).enterScore(0, 3, 2, 0);
  knockout.summaries = [{ ...knockout.summaries[0], state: 'ended' }];
  expect(getFinalist(knockout)).toBe(0);
});
