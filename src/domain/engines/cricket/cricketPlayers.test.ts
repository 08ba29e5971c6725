import { recordDeliveries } from '../../../../test/support/cricketNotation';
import { MatchDriver } from '../../../../test/support/MatchDriver';
import { DANA, OMAR, recordCredited } from '../../../../test/support/savedTeams';
import { getPlayerRequest } from './cricketPlayers';

const scoreRuns = (driver, player, value) => recordCredited(driver, player, { type: 'score', value });
const getRequest = ({ state, session }) => getPlayerRequest(state, session.rules);

/** Two balls into the first over, with Omar on strike and Dana at the other end. */
function createPartnership() {
  return scoreRuns(scoreRuns(new MatchDriver('cricket'), DANA, 1), OMAR, 2);
}

describe('the strike', () => {
  test('stays after even runs', () => {
    expect(createPartnership().state.players.strikerId).toBe('omar');
  });

  test.each(['1', '3', '0b1', '0wd2'])('changes after the odd runs of %s', (token) => {
    expect(recordDeliveries(createPartnership(), token).state.players.strikerId).toBe('dana');
  });

  test('stays after a wide without a run', () => {
    expect(recordDeliveries(createPartnership(), '0wd1').state.players.strikerId).toBe('omar');
  });

  test('changes after the over', () => {
    expect(recordDeliveries(createPartnership(), '0 0 0 0').state.players.strikerId).toBe('dana');
  });

  test('stays after a single off the last ball of the over', () => {
    expect(recordDeliveries(createPartnership(), '0 0 0 1').state.players.strikerId).toBe('omar');
  });

  test('follows the credit where that disagrees', () => {
    expect(scoreRuns(createPartnership(), DANA, 4).state.players).toEqual({
      strikerId: 'dana',
      nonStrikerId: 'omar',
    });
  });

  test('goes to a new batter after a catch', () => {
    const driver = createPartnership().recordActions({
      type: 'wicket',
      value: 0,
      detail: { dismissal: 'caught' },
    });
    expect(driver.state.players).toEqual({ nonStrikerId: 'dana' });
  });

  test('is unknown after a run out', () => {
    expect(recordDeliveries(createPartnership(), '0W').state.players).toEqual({});
  });
});

describe('the bowler', () => {
  test('is requested from the fielding side before an over', () => {
    const driver = recordDeliveries(new MatchDriver('cricket'), '0 0 0 0 0 0');
    expect(getRequest(driver).action).toEqual({ type: 'bowler', sideIndex: 1 });
  });

  test('is not requested once a wide has opened the over', () => {
    expect(getRequest(recordDeliveries(new MatchDriver('cricket'), '0 0 0 0 0 0 0wd1'))).toBeNull();
  });

  test('is not requested after the last over', () => {
    const driver = new MatchDriver('cricket', { rules: { overCount: 1, powerplayOverCount: 0 } });
    expect(getRequest(recordDeliveries(driver, '0 0 0 0 0 0'))).toBeNull();
  });

  test.each([
    [20, 4],
    [50, 10],
    [8, 2],
  ])('of a %i-over innings may bowl %i', (overCount, max) => {
    expect(getRequest(new MatchDriver('cricket', { rules: { overCount } })).quota.max).toBe(max);
  });

  test('may bowl half the overs where two bowlers must share them', () => {
    expect(getRequest(new MatchDriver('cricket', { rules: { minBowlerCount: 2 } })).quota.max).toBe(10);
  });

  test('has no limit under rules from before that rule', () => {
    expect(
      getRequest(new MatchDriver('cricket', { rules: { minBowlerCount: undefined } })).quota,
    ).toBeUndefined();
  });

  test('cannot come from the batting side', () => {
    expect(new MatchDriver('cricket').tryAction({ type: 'bowler', sideIndex: 0 })).not.toBeNull();
  });
});
