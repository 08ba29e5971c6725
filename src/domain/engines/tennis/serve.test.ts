import { MatchDriver } from '../../../../test/support/MatchDriver';
import { playGames, playToTiebreak } from '../../../../test/support/playGames';
import { playRallies } from '../../../../test/support/playRallies';
import type { TennisRules } from './rules';
import { createServeAction, getServe } from './serve';

const FAST4 = { gamesPerSet: 4, tiebreakAtGames: 3, tiebreakPoints: 5, hasShortTiebreak: true };
const TIEBREAK_7_5 = `${'01'.repeat(5)}00`;

const getCurrentServe = ({ state, session }: MatchDriver) => getServe(state, session.rules as TennisRules);

/** "A1" is the first player of side 0, and "B2" the second player of side 1. */
function getServerName(driver: MatchDriver) {
  const { sideIndex, playerIndex } = getCurrentServe(driver);
  return `${'AB'[sideIndex]}${playerIndex + 1}`;
}

/** The server now, and after each of the points or games that `play` records for `winners`. */
function listServers(driver: MatchDriver, play: typeof playRallies, winners: string) {
  return [getServerName(driver), ...[...winners].map((winner) => getServerName(play(driver, winner)))].join(
    ' ',
  );
}

describe('order of service', () => {
  it('alternates by game from the chosen first server', () => {
    expect(listServers(new MatchDriver('tennis').recordActions(createServeAction(1)), playGames, '00')).toBe(
      'B1 A1 B1',
    );
  });

  it('takes all four players in turn in doubles', () => {
    expect(listServers(new MatchDriver('padel'), playGames, '0101')).toBe('A1 B1 A2 B2 A1');
  });

  it('follows the partner whom a pair chooses', () => {
    const driver = playGames(new MatchDriver('padel'), '0').recordActions(createServeAction(1, 1));
    expect(listServers(driver, playGames, '10')).toBe('B2 A2 B1');
  });

  it('gives one serve and then two each in a tie-break', () => {
    expect(listServers(playToTiebreak(new MatchDriver('padel')), playRallies, '0101010')).toBe(
      'A1 B1 B1 A2 A2 B2 B2 A1',
    );
  });

  it('gives two serves each in a Fast4 tie-break, and the deciding point to the last server', () => {
    const driver = playGames(new MatchDriver('tennis', { rules: FAST4 }), '010101');
    expect(listServers(driver, playRallies, '01010101')).toBe('A1 A1 B1 B1 A1 A1 B1 B1 B1');
  });

  it('rotates by turn in Americano', () => {
    const driver = new MatchDriver('padel', { rules: { americanoPoints: 24, americanoServesPerTurn: 2 } });
    expect(listServers(driver, playRallies, '000000')).toBe('A1 A1 B1 B1 A2 A2 B2');
  });

  it('gives the next set to the side that received first in the tie-break', () => {
    const driver = playRallies(playToTiebreak(new MatchDriver('tennis')), TIEBREAK_7_5);
    expect([driver.state.completedSets[0].games, getServerName(driver)]).toEqual([[7, 6], 'B1']);
  });

  it('continues from a server corrected during a tie-break', () => {
    const driver = playRallies(playToTiebreak(new MatchDriver('padel')), '010').recordActions(
      createServeAction(1, 0),
    );
    expect(listServers(driver, playRallies, '1')).toBe('B1 B1');
  });
});

describe('Undo', () => {
  it('restores the score, the server and the court in a tie-break', () => {
    const driver = playRallies(playToTiebreak(new MatchDriver('tennis')), '0');
    driver.undoEvent();
    expect([driver.state.points, getCurrentServe(driver)]).toMatchObject([
      [0, 0],
      { sideIndex: 0, court: 'right' },
    ]);
  });

  it('reopens a finished tie-break with its server', () => {
    const driver = playRallies(playToTiebreak(new MatchDriver('tennis')), TIEBREAK_7_5);
    driver.undoEvent();
    expect([driver.state.games, driver.state.points, getServerName(driver)]).toEqual([[6, 6], [6, 5], 'A1']);
  });
});

describe('service court', () => {
  it('is the left after an odd number of points', () => {
    expect(getCurrentServe(playRallies(new MatchDriver('tennis'), '010')).court).toBe('left');
  });

  it('is chosen by the receiver at a deciding point', () => {
    const driver = playRallies(new MatchDriver('tennis', { rules: { deuceRule: 'noAd' } }), '010101');
    expect(getCurrentServe(driver).court).toBe('receiversChoice');
  });
});

describe('faults', () => {
  const createSecondServe = () => new MatchDriver('tennis').recordActions({ type: 'fault' });

  it('refuses a second fault that awards no point', () => {
    expect(createSecondServe().tryAction({ type: 'fault' })?.key).toBe('tennis.rejection.secondFault');
  });

  it('returns to the first serve after the point', () => {
    expect(playRallies(createSecondServe(), '0').state.isSecondServe).toBe(false);
  });

  it('returns to the first serve when a let replays the point', () => {
    expect(createSecondServe().recordActions({ type: 'let' }).state.isSecondServe).toBe(false);
  });
});
