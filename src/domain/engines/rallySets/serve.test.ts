import { MatchDriver } from '../../../../test/support/MatchDriver';
import { playRallies } from '../../../../test/support/playRallies';
import { createServeAction } from './changeServe';
import type { RallyRules } from './rules';
import type { Serve } from './serve';
import { isTossDue } from './state';

const DOUBLES = { rules: { playerCount: 2 } };

/** "A1" is the first player of side 0, and "B2" the second player of side 1. */
const getPlayerName = ({ playerIndexes }: Serve, sideIndex: number) =>
  `${'AB'[sideIndex]}${playerIndexes[sideIndex] + 1}`;
const getServerName = (serve: Serve) => getPlayerName(serve, serve.sideIndex);
const getPairing = (serve: Serve) => `${getServerName(serve)}>${getPlayerName(serve, 1 - serve.sideIndex)}`;

/** Plays `winners`, and returns `formatServe` of the serve before the first rally and after each one. */
function listServes(driver: MatchDriver, winners: string, formatServe: (serve: Serve) => string | number) {
  const firstServe = driver.state.serve;
  const laterServes = [...winners].map((winner) => playRallies(driver, winner).state.serve);
  return [firstServe, ...laterServes].map(formatServe).join(' ');
}

describe('volleyball', () => {
  it('rotates a team each time that it regains the serve', () => {
    expect(listServes(new MatchDriver('volleyball'), '01101', getServerName)).toBe('A1 A1 B2 B2 A2 B3');
  });

  it('returns to the first server after six rotations', () => {
    expect(getServerName(playRallies(new MatchDriver('volleyball'), '10'.repeat(6)).state.serve)).toBe('A1');
  });

  it('gives the next set to the side that did not serve first', () => {
    const driver = new MatchDriver('volleyball').recordActions(createServeAction(1));
    expect(playRallies(driver, '1'.repeat(25)).state.serve.sideIndex).toBe(0);
  });

  it('keeps the first server of the set when the serve is corrected mid-set', () => {
    const driver = playRallies(new MatchDriver('volleyball'), '0').recordActions(createServeAction(1));
    expect(playRallies(driver, '0'.repeat(24)).state.serve.sideIndex).toBe(1);
  });

  it('calls for a toss before the first and the deciding set only', () => {
    const driver = new MatchDriver('catchball');
    const rules = driver.session.rules as RallyRules;
    const tossesDue = ['', '0'.repeat(25), '1'.repeat(25)].map((winners) =>
      isTossDue(playRallies(driver, winners).state, rules),
    );
    expect(tossesDue).toEqual([true, false, true]);
  });

  it('alternates beach partners, starting with the first of each pair', () => {
    expect(listServes(new MatchDriver('beachVolleyball'), '10101', getServerName)).toBe('A1 B1 A2 B2 A1 B1');
  });
});

describe('badminton', () => {
  it('gives the first serve of a game to the winner of the previous game', () => {
    expect(playRallies(new MatchDriver('badminton'), '0'.repeat(21)).state.serve).toMatchObject({
      sideIndex: 0,
      court: 'right',
    });
  });

  it('serves from the right on an even own score', () => {
    expect(listServes(new MatchDriver('badminton'), '0110', (serve) => serve.court)).toBe(
      'right left left right right',
    );
  });

  it('swaps doubles partners only when they score on their serve', () => {
    expect(listServes(new MatchDriver('badminton', DOUBLES), '010100', getPairing)).toBe(
      'A1>B1 A1>B2 B2>A1 A2>B1 B1>A2 A1>B2 A1>B1',
    );
  });

  it('takes the court from the score when the server is corrected', () => {
    const driver = playRallies(new MatchDriver('badminton'), '100').recordActions(createServeAction(1));
    expect(driver.state.serve.court).toBe('left');
  });
});

describe('table tennis', () => {
  const getSide = (serve: Serve) => serve.sideIndex;

  it('changes the server every two points, whoever wins them', () => {
    expect(listServes(new MatchDriver('tableTennis'), '11111', getSide)).toBe('0 0 1 1 0 0');
  });

  it('changes the server every point from 10-10', () => {
    const driver = playRallies(new MatchDriver('tableTennis'), '01'.repeat(10));
    expect(listServes(driver, '010', getSide)).toBe('0 1 0 1');
  });

  it('passes the doubles serve to the previous receiver', () => {
    const driver = new MatchDriver('tableTennis', { rules: { playerCount: 2, servesPerTurn: 1 } });
    expect(listServes(driver, '0000', getPairing)).toBe('A1>B1 B1>A2 A2>B2 B2>A1 A1>B1');
  });

  it('reverses the doubles order in the next game', () => {
    const driver = new MatchDriver('tableTennis', DOUBLES).recordActions(
      createServeAction(0, { receiverPlayerIndex: 1 }),
    );
    expect(getPairing(playRallies(driver, '0'.repeat(11)).state.serve)).toBe('B2>A1');
  });

  it('swaps the doubles receivers at five in the last possible game', () => {
    const driver = new MatchDriver('tableTennis', { rules: { playerCount: 2, setsToWin: 1 } });
    expect(listServes(playRallies(driver, '0000'), '0', getPairing)).toBe('A2>B2 A2>B1');
  });

  it('corrects the next game too when the server is corrected mid-game', () => {
    const driver = playRallies(new MatchDriver('tableTennis'), '0').recordActions(createServeAction(1));
    expect(playRallies(driver, '0'.repeat(10)).state.serve.sideIndex).toBe(0);
  });
});

describe('squash', () => {
  it('alternates from the box that the new server chose', () => {
    const driver = playRallies(new MatchDriver('squash'), '1').recordActions(
      createServeAction(1, { court: 'left' }),
    );
    expect(listServes(driver, '11', (serve) => serve.court)).toBe('left right left');
  });
});

describe('pickleball', () => {
  it('opens with the second server, then gives each side two', () => {
    const formatServe = (serve: Serve) => `${'AB'[serve.sideIndex]}#${serve.serverNumber}`;
    expect(listServes(new MatchDriver('pickleball'), '100', formatServe)).toBe('A#2 B#1 B#2 A#1');
  });

  it('opens each turn with the player in the right court', () => {
    const formatServe = (serve: Serve) => `${getServerName(serve)}-${serve.court}`;
    expect(listServes(new MatchDriver('pickleball'), '01001', formatServe)).toBe(
      'A1-right A1-left B1-right B2-left A2-right A1-left',
    );
  });

  it('has one server a side in singles', () => {
    const driver = new MatchDriver('pickleball', { rules: { playerCount: 1 } });
    expect(listServes(driver, '010', (serve) => `${serve.sideIndex}-${serve.court}`)).toBe(
      '0-right 0-left 1-right 0-left',
    );
  });
});

it('ignores a player index that the side does not have', () => {
  const driver = new MatchDriver('badminton').recordActions(createServeAction(1, { serverPlayerIndex: 5 }));
  expect(getServerName(driver.state.serve)).toBe('B1');
});
