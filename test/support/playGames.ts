import type { MatchDriver } from './MatchDriver';
import { playRallies } from './playRallies';

/** Records one love game of tennis for each character of `winners`. */
export function playGames<State>(driver: MatchDriver<State>, winners: string) {
  return playRallies(driver, [...winners].map((winner) => winner.repeat(4)).join(''));
}

/** Plays twelve games from 0-0 to 6-6, so that the set's first server also opens the tie-break. */
export function playToTiebreak<State>(driver: MatchDriver<State>) {
  return playGames(driver, '01'.repeat(6));
}
