import { recordVisits } from '../../test/support/dartsNotation';
import { MatchDriver } from '../../test/support/MatchDriver';
import { playGames } from '../../test/support/playGames';
import { playRallies } from '../../test/support/playRallies';
import { listLogEntries } from '../domain/match/logEntries';
import { formatLogEntry } from './eventText';
import { TRANSLATORS } from './translator';

function getLastScore({ session }) {
  return formatLogEntry(session, listLogEntries(session).at(-1), TRANSLATORS.en).score;
}

describe('the score in a Log row', () => {
  test('is the points after a point within a tennis game', () => {
    expect(getLastScore(playRallies(new MatchDriver('tennis'), '001'))).toBe('30–15');
  });

  test('is the games after the point that wins a tennis game', () => {
    expect(getLastScore(playGames(new MatchDriver('tennis'), '010'))).toBe('2–1');
  });

  test('is the games of the set after the point that wins a tennis set', () => {
    expect(getLastScore(playGames(new MatchDriver('tennis'), '1000000'))).toBe('6–1');
  });

  test('is the final points after the rally that wins a set', () => {
    expect(getLastScore(playRallies(new MatchDriver('volleyball'), `1${'0'.repeat(25)}`))).toBe('25–1');
  });

  test('is what each player had left after a darts checkout', () => {
    expect(getLastScore(recordVisits(new MatchDriver('darts'), 180, 100, 180, 100, 141))).toBe('0–301');
  });

  test('is the final points after the black that wins a snooker frame', () => {
    const detail = { framesWon: [0, 0], points: [50, 40], redCount: [0], lowestColor: [7], striker: [0] };
    const driver = new MatchDriver('snooker').recordActions(
      { type: 'set_score', detail },
      { type: 'score', sideIndex: 0, value: 7 },
    );
    expect(getLastScore(driver)).toBe('57–40');
  });
});
