import { CompetitionDriver } from '../../../test/support/CompetitionDriver';
import { createResultDraft, evaluateResultDraft, type ResultDraft } from './resultDraft';

function evaluateDraft(kind: 'league' | 'knockout', changes: Partial<ResultDraft>) {
  const fixture = new CompetitionDriver(kind, 2).findFixture(0, 1);
  return evaluateResultDraft(fixture, { ...createResultDraft(fixture), ...changes });
}

it('takes the winner from the scores', () => {
  expect(evaluateDraft('league', { scoreTexts: ['1', ' 3'] }).action).toMatchObject({
    result: { scores: [1, 3], winnerSideIndex: 1 },
  });
});

it.each(['', '-1', '1.5', 'two', '10000'])('refuses the score "%s" at its own field', (text) => {
  const { scoreErrors } = evaluateDraft('league', { scoreTexts: ['1', text] });
  expect(scoreErrors.map(Boolean)).toEqual([false, true]);
});

it('accepts a draw in a league', () => {
  expect(evaluateDraft('league', { scoreTexts: ['2', '2'] }).isValid).toBe(true);
});

it('needs a winner for a draw in a knockout', () => {
  expect(evaluateDraft('knockout', { scoreTexts: ['2', '2'] })).toMatchObject({
    needsWinner: true,
    isValid: false,
  });
});

it('accepts a knockout winner without a score', () => {
  expect(evaluateDraft('knockout', { winnerSideIndex: 1 }).action).toMatchObject({
    result: { scores: null, winnerSideIndex: 1, isForfeit: false },
  });
});

it('drops typed scores from a forfeit', () => {
  const { action } = evaluateDraft('league', { isForfeit: true, scoreTexts: ['x', '1'], winnerSideIndex: 0 });
  expect(action).toMatchObject({ result: { scores: null, winnerSideIndex: 0, isForfeit: true } });
});

it('records nothing for an unchanged result', () => {
  const fixture = new CompetitionDriver('league', 2).playFixtures().findFixture(0, 1);
  expect(evaluateResultDraft(fixture, createResultDraft(fixture))).toMatchObject({
    isValid: true,
    action: null,
  });
});

it('keeps a level linked match linked when only its decider is chosen', () => {
  const fixture = {
    ...new CompetitionDriver('knockout', 2).findFixture(0, 1),
    matchId: 'match-1',
    result: { scores: [0.5, 0.5], winnerSideIndex: null, isForfeit: false },
  };
  const { action } = evaluateResultDraft(fixture, { ...createResultDraft(fixture), winnerSideIndex: 1 });
  expect(action).toMatchObject({ type: 'decider', matchId: 'match-1', winnerSideIndex: 1 });
});
