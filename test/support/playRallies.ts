import type { MatchDriver } from './MatchDriver';

/** Records one rally for each character of `winners`: `0` or `1`, the side that won it. */
export function playRallies<State>(driver: MatchDriver<State>, winners: string) {
  return driver.recordActions(
    ...[...winners].map((winner) => ({ type: 'score', sideIndex: Number(winner), value: 1 })),
  );
}

/** Records a `set_score` event. `setScores` fills the rows of the sets, and `otherRows` any other row by id. */
export function setScore<State>(driver: MatchDriver<State>, setScores: number[][], otherRows = {}) {
  return driver.recordActions(createSetScoreAction(setScores, otherRows));
}

export function createSetScoreAction(setScores: (number | null)[][], otherRows = {}) {
  const setRows = Object.fromEntries(setScores.map((scores, setIndex) => [`set${setIndex + 1}`, scores]));
  return { type: 'set_score', detail: { ...setRows, ...otherRows } };
}
