import { MatchDriver } from '../../../../test/support/MatchDriver';
import { playGames, playToTiebreak } from '../../../../test/support/playGames';
import { playRallies } from '../../../../test/support/playRallies';

const SET_6_3 = '010101000';
const SET_6_4 = '0101010100';

/** The 1-based numbers of the points or games after which the ends change. */
function listEndsChanges(driver: MatchDriver, play: typeof playRallies, winners: string) {
  return [...winners].flatMap((winner, index) =>
    play(driver, winner).state.cue === 'changeEnds' ? [index + 1] : [],
  );
}

describe('changes of ends', () => {
  it('changes after each odd game, so at once after a 6-3 set', () => {
    expect(listEndsChanges(new MatchDriver('tennis'), playGames, SET_6_3)).toEqual([1, 3, 5, 7, 9]);
  });

  it('changes after the first game of the set that follows a 6-4 set', () => {
    expect(listEndsChanges(new MatchDriver('tennis'), playGames, `${SET_6_4}0`)).toEqual([1, 3, 5, 7, 9, 11]);
  });

  it('changes every six points of a tie-break and at its end', () => {
    const driver = playToTiebreak(new MatchDriver('tennis'));
    expect(listEndsChanges(driver, playRallies, `${'01'.repeat(6)}00`)).toEqual([6, 12, 14]);
  });

  it('changes only after four points of a Fast4 tie-break', () => {
    const rules = { gamesPerSet: 4, tiebreakAtGames: 3, tiebreakPoints: 5, hasShortTiebreak: true };
    const driver = playGames(new MatchDriver('tennis', { rules }), '010101');
    expect(listEndsChanges(driver, playRallies, '01010101')).toEqual([4]);
  });
});

describe('rests', () => {
  it('has none after the first game', () => {
    expect(playGames(new MatchDriver('tennis'), '0').state.playBreak).toBeNull();
  });

  it('has a changeover after the third game', () => {
    expect(playGames(new MatchDriver('tennis'), '010').state.playBreak?.durationMs).toBe(90_000);
  });

  it('has a set break after a set with an even number of games', () => {
    expect(playGames(new MatchDriver('tennis'), SET_6_4).state.playBreak?.durationMs).toBe(120_000);
  });

  it('has none after the match', () => {
    expect(playGames(new MatchDriver('tennis'), '0'.repeat(12)).state.playBreak).toBeNull();
  });

  it('starts the serve clock after a point', () => {
    const driver = playRallies(new MatchDriver('tennis', { rules: { serveClockMs: 25_000 } }), '0');
    expect(driver.state.playBreak).toMatchObject({
      label: { key: 'tennis.break.serveClock' },
      durationMs: 25_000,
    });
  });
});
