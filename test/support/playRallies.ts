import { createSetScoreAction } from './createSetScoreAction';
import type { MatchDriver } from './MatchDriver';

/** Records one rally for each character of `winners`: `0` or `1`, the side that won it. */
export function playRallies<State>(driver: MatchDriver<State>, winners: string) {
  return driver.recordActions(
    ...[...winners].map((winner) => ({ type: 'score', sideIndex: Number(winner), value: 1 })),
  );
}

/** The Set Score rows of the first sets, by row id. */
export function createSetRowValues(setScores: (number | null)[][]) {
  return Object.fromEntries(setScores.map((scores, setIndex) => [`set${setIndex + 1}`, scores]));
}

/** Submits Set Score with `setScores` and `otherRows` edited. Returns the rejection, or null. */
export function trySetScore(driver: MatchDriver, setScores: (number | null)[][], otherRows = {}) {
  return driver.tryAction(
    createSetScoreAction(driver.session, { ...createSetRowValues(setScores), ...otherRows }),
  );
}

/** Like `trySetScore`, but throws on a rejection. */
export function setScore<State>(driver: MatchDriver<State>, setScores: number[][], otherRows = {}) {
  const rejection = trySetScore(driver, setScores, otherRows);
  if (rejection) throw new Error(`setScores ${JSON.stringify(setScores)} was rejected with ${rejection.key}`);
  return driver;
}
