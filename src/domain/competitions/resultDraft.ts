import type { Label } from '../core/label';
import { MAX_RESULT_SCORE, type EnteredResult, type EntryAction } from './entry';
import type { Fixture } from './fixture';

/** What the organiser has typed for a fixture's result, which may be invalid. */
export interface ResultDraft {
  isForfeit: boolean;
  scoreTexts: string[];
  /** The chosen winner, where the scores do not name one. */
  winnerSideIndex: 0 | 1 | null;
}

interface ResultEvaluation {
  scoreErrors: (Label | null)[];
  /** True when the draft asks for a winner: a forfeit, or a knockout match with level or empty scores. */
  needsWinner: boolean;
  isValid: boolean;
  /** Null when the draft is invalid or changes nothing. */
  action: EntryAction | null;
}

const SCORE_ERROR: Label = { key: 'competitions.error.score', params: { max: MAX_RESULT_SCORE } };

export function createResultDraft({ result }: Fixture): ResultDraft {
  const winnerSideIndex = result?.winnerSideIndex;
  return {
    isForfeit: result?.isForfeit ?? false,
    scoreTexts: result?.scores?.map(String) ?? ['', ''],
    winnerSideIndex: winnerSideIndex === 0 || winnerSideIndex === 1 ? winnerSideIndex : null,
  };
}

function isValidScore(text: string): boolean {
  return /^\d+$/.test(text) && Number(text) <= MAX_RESULT_SCORE;
}

function createResult(draft: ResultDraft, hasScores: boolean, needsWinner: boolean): EnteredResult {
  const [homeScore = 0, awayScore = 0] = draft.scoreTexts.map(Number);
  const leaderSideIndex = homeScore === awayScore ? null : homeScore > awayScore ? 0 : 1;
  return {
    scores: hasScores ? [homeScore, awayScore] : null,
    winnerSideIndex: needsWinner ? draft.winnerSideIndex : leaderSideIndex,
    isForfeit: draft.isForfeit,
  };
}

export function evaluateResultDraft(fixture: Fixture, draft: ResultDraft): ResultEvaluation {
  const { id: fixtureId, matchId } = fixture;
  const savedDraft = createResultDraft(fixture);
  const texts = draft.scoreTexts.map((text) => text.trim());
  const isKnockout = fixture.stage === 'knockout';
  const hasScores = !draft.isForfeit && !(isKnockout && texts.every((text) => text === ''));
  const isLevel = !texts.includes('') && Number(texts[0]) === Number(texts[1]);
  const needsWinner = !hasScores || (isKnockout && isLevel);
  // A linked match can hold a score that cannot be typed, such as half a point in chess.
  const keepsScores =
    fixture.result !== null &&
    draft.isForfeit === savedDraft.isForfeit &&
    texts.join() === savedDraft.scoreTexts.join();
  const scoreErrors = texts.map((text) =>
    !hasScores || keepsScores || isValidScore(text) ? null : SCORE_ERROR,
  );
  const isValid =
    scoreErrors.every((error) => error === null) && !(needsWinner && draft.winnerSideIndex === null);
  const evaluation = { scoreErrors, needsWinner, isValid };

  const keepsWinner = !needsWinner || draft.winnerSideIndex === savedDraft.winnerSideIndex;
  if (!isValid || (keepsScores && keepsWinner)) return { ...evaluation, action: null };
  const { winnerSideIndex } = draft;
  if (keepsScores && hasScores && matchId !== undefined && winnerSideIndex !== null) {
    return { ...evaluation, action: { type: 'decider', fixtureId, matchId, winnerSideIndex } };
  }
  const result = createResult(draft, hasScores, needsWinner);
  return { ...evaluation, action: { type: 'result', fixtureId, result } };
}
