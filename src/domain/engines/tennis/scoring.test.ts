import { createSides, MatchDriver } from '../../../../test/support/MatchDriver';
import { playGames, playToTiebreak } from '../../../../test/support/playGames';
import { playRallies, setScore } from '../../../../test/support/playRallies';
import { getPlayerLines } from '../../match/playerCredit';
import { getSport } from '../../sports/catalog';
import { createPointAction } from './actions';
import { tennisRulesSchema, type TennisRules } from './rules';
import { getPointTexts, getStake } from './state';

const DEUCE = '010101';
const FAST4 = { gamesPerSet: 4, tiebreakAtGames: 3, tiebreakPoints: 5, hasShortTiebreak: true };

const getCall = ({ state, session }: MatchDriver) =>
  getPointTexts(state, session.rules as TennisRules).join('-');
const getStakes = ({ state, session }: MatchDriver) =>
  [0, 1].map((sideIndex) => getStake(state, sideIndex, session.rules as TennisRules));
const createFinalSetMatch = (rules: Partial<TennisRules>, games: number[]) =>
  setScore(new MatchDriver('tennis', { rules }), [[6, 0], [0, 6], games]);

describe('games', () => {
  it('calls 15, 30, 40, deuce and advantage', () => {
    const driver = new MatchDriver('tennis');
    const calls = [...'000111100'].map((winner) => getCall(playRallies(driver, winner)));
    expect(calls.join(' ')).toBe('15-0 30-0 40-0 40-15 40-30 40-40 40-AD 40-40 AD-40');
  });

  it.each([
    ['noAd', 1],
    ['goldenPoint', 1],
    ['silverPoint', 2],
    ['starPoint', 3],
  ])('decides a %s game with one point at deuce %i', (deuceRule, deuceNumber) => {
    const driver = playRallies(
      new MatchDriver('padel', { rules: { deuceRule } }),
      DEUCE + '01'.repeat(deuceNumber - 1),
    );
    expect([getCall(driver), playRallies(driver, '1').state.games]).toEqual(['40-40', [0, 1]]);
  });

  it('never decides an advantage game with one point', () => {
    expect(getCall(playRallies(new MatchDriver('tennis'), `${DEUCE}${'01'.repeat(20)}1`))).toBe('40-AD');
  });
});

describe('sets', () => {
  it('plays on from 6-5', () => {
    expect(playGames(new MatchDriver('tennis'), '01010101010').state.games).toEqual([6, 5]);
  });

  it('ends at 7-5', () => {
    expect(playGames(new MatchDriver('tennis'), '010101010100').state.completedSets).toEqual([
      { games: [7, 5] },
    ]);
  });

  it('needs a two-point lead in the tie-break', () => {
    expect(getCall(playRallies(playToTiebreak(new MatchDriver('tennis')), `${'01'.repeat(6)}0`))).toBe('7-6');
  });

  it('reports the tie-break points beside the games', () => {
    const driver = playRallies(playToTiebreak(new MatchDriver('tennis')), `${'01'.repeat(5)}00`);
    expect(driver.outcome.periods[0].scoreTexts).toEqual(['7 (7)', '6 (5)']);
  });

  it('plays on from 6-6 without tie-breaks', () => {
    const driver = playToTiebreak(new MatchDriver('tennis', { rules: { tiebreakAtGames: 0 } }));
    expect(playGames(driver, '0').state.games).toEqual([7, 6]);
  });

  it('decides a Fast4 tie-break with one point at 4-4', () => {
    const driver = playRallies(playGames(new MatchDriver('tennis', { rules: FAST4 }), '010101'), '010101011');
    expect(driver.state.completedSets).toEqual([{ games: [3, 4], tiebreak: [4, 5] }]);
  });

  it('refuses a tie-break that would come before the set can be won', () => {
    const result = tennisRulesSchema.safeParse({ ...getSport('tennis').defaultRules, tiebreakAtGames: 4 });
    expect(result.error?.issues.map((issue) => issue.path)).toEqual([['tiebreakAtGames']]);
  });
});

describe('the final set', () => {
  it('needs a two-game lead as an advantage set', () => {
    const driver = playGames(createFinalSetMatch({ finalSet: 'advantage' }, [6, 6]), '0100');
    expect(driver.state.completedSets[2]).toEqual({ games: [9, 7] });
  });

  it('plays its own tie-break at its own score', () => {
    const driver = createFinalSetMatch({ finalSet: 'tiebreak', finalSetTiebreakAtGames: 12 }, [12, 12]);
    expect(playRallies(driver, '1'.repeat(10)).state.completedSets[2]).toEqual({
      games: [12, 13],
      tiebreak: [0, 10],
    });
  });

  it('is recorded as 1-0 after a match tie-break', () => {
    const driver = playRallies(createFinalSetMatch({ finalSet: 'matchTiebreak' }, [0, 0]), '0'.repeat(10));
    expect(driver.state.completedSets[2]).toEqual({ games: [1, 0], tiebreak: [10, 0] });
  });

  it('refuses a point once the match is decided', () => {
    expect(createFinalSetMatch({}, [6, 0]).tryAction(createPointAction(1))?.key).toBe(
      'tennis.rejection.matchDecided',
    );
  });
});

describe('break, set and match point', () => {
  it('gives break point to the receiver', () => {
    expect(getStakes(playRallies(new MatchDriver('tennis'), '111'))).toEqual([null, 'breakPoint']);
  });

  it('announces nothing when the server is one point from an ordinary game', () => {
    expect(getStakes(playRallies(new MatchDriver('tennis'), '000'))).toEqual([null, null]);
  });

  it('gives set point in a tie-break', () => {
    expect(getStakes(playRallies(playToTiebreak(new MatchDriver('tennis')), '111111'))).toEqual([
      null,
      'setPoint',
    ]);
  });

  it('gives match point and break point together at a deciding point', () => {
    const driver = new MatchDriver('tennis', { rules: { deuceRule: 'noAd' } });
    expect(
      getStakes(
        setScore(
          driver,
          [
            [6, 0],
            [5, 0],
          ],
          { gamePoints: [3, 3], server: [0] },
        ),
      ),
    ).toEqual(['matchPoint', 'breakPoint']);
  });
});

describe('Americano', () => {
  const createAmericano = () => new MatchDriver('padel', { rules: { americanoPoints: 24 } });

  it('ends at the total, with points as the result', () => {
    const driver = playRallies(createAmericano(), '001'.repeat(8));
    expect(driver.outcome).toMatchObject({ scores: [16, 8], winnerSideIndex: 0 });
  });

  it('can end in a draw', () => {
    expect(playRallies(createAmericano(), '01'.repeat(12)).outcome).toMatchObject({
      isDecided: true,
      winnerSideIndex: null,
    });
  });
});

it('credits a saved player with points, aces, games and breaks of serve', () => {
  const sides = createSides(2).map((side) => ({ ...side, playerId: `player-${side.sideIndex}` }));
  const driver = new MatchDriver('tennis', { sides }).recordActions(createPointAction(0, 'ace'));
  playRallies(driver, '0'.repeat(7));
  expect(getPlayerLines(driver.session)[0].tallies).toEqual({ points: 8, aces: 1, games: 2, serveBreaks: 1 });
});
