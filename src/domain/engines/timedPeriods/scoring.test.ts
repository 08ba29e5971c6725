import { getPreset, TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { getPlayerLines } from '../../match/playerCredit';
import { isPlayerOut } from './playerCredit';

const PLAYER = { playerId: 'player-7', playerSnapshot: { name: 'Dana', number: 7 } };

describe('scores', () => {
  it('count before the clock is first started', () => {
    expect(new TimedMatchDriver('basketball').addScore(0, 2).addScore(1, 3).outcome.scores).toEqual([2, 3]);
  });

  it('are refused with a value that the sport does not have', () => {
    expect(
      new TimedMatchDriver('basketball').getRejectionReason({ type: 'score', sideIndex: 0, value: 4 }),
    ).toBe('notInRules');
  });

  it('are refused for a side that does not exist', () => {
    expect(
      new TimedMatchDriver('basketball').getRejectionReason({ type: 'score', sideIndex: 2, value: 2 }),
    ).toBe('noSide');
  });

  it('go to an earlier period when they are added there', () => {
    const driver = new TimedMatchDriver('basketball').skipPeriods(1);
    driver.correctEvent({ kind: 'insertBefore', seq: 1, action: { type: 'score', sideIndex: 1, value: 3 } });
    expect(driver.outcome.periods.map(({ scores }) => scores)).toEqual([
      [0, 3],
      [0, 0],
    ]);
  });
});

describe('rugby conversion', () => {
  const CONVERSION = { type: 'score', sideIndex: 0, value: 2 };

  it('follows a try', () => {
    expect(new TimedMatchDriver('rugby').addScore(0, 5).recordActions(CONVERSION).outcome.scores).toEqual([
      7, 0,
    ]);
  });

  it('is allowed once', () => {
    expect(
      new TimedMatchDriver('rugby').addScore(0, 5).recordActions(CONVERSION).getRejectionReason(CONVERSION),
    ).toBe('noConversion');
  });

  it('does not follow a penalty try', () => {
    expect(new TimedMatchDriver('rugby').addScore(0, 7).getRejectionReason(CONVERSION)).toBe('noConversion');
  });

  it('does not follow the other side’s try', () => {
    expect(new TimedMatchDriver('rugby').addScore(1, 5).getRejectionReason(CONVERSION)).toBe('noConversion');
  });

  it('is told apart from a penalty of the same value in rugby league', () => {
    const driver = new TimedMatchDriver('rugby', getPreset('rugby', 'league')).addScore(0, 2, 'penaltyGoal');
    expect(driver.outcome.scores).toEqual([2, 0]);
  });
});

describe('possession marker', () => {
  const HOME_POSSESSION = { type: 'possession', sideIndex: 0 };

  it('alternates the centre pass after a goal, whoever scored', () => {
    const driver = new TimedMatchDriver('netball').recordActions(HOME_POSSESSION).addScore(1);
    expect([driver.state.possessionSideIndex, driver.addScore(1).state.possessionSideIndex]).toEqual([1, 0]);
  });

  it('alternates the centre pass at a new quarter', () => {
    expect(
      new TimedMatchDriver('netball').recordActions(HOME_POSSESSION).skipPeriods(1).state.possessionSideIndex,
    ).toBe(1);
  });

  it('leaves the basketball arrow unchanged by a basket', () => {
    expect(
      new TimedMatchDriver('basketball').recordActions(HOME_POSSESSION).addScore(0, 2).state
        .possessionSideIndex,
    ).toBe(0);
  });
});

describe('player credit', () => {
  it('tallies points, the kind of score and fouls', () => {
    const driver = new TimedMatchDriver('basketball').recordActions(
      { type: 'score', sideIndex: 0, value: 3, ...PLAYER },
      { type: 'foul', sideIndex: 0, ...PLAYER },
    );
    expect(getPlayerLines(driver.session)[0].tallies).toEqual({ points: 3, threePointer: 1, fouls: 1 });
  });

  it('tallies a water polo exclusion as a personal foul', () => {
    const driver = new TimedMatchDriver('waterPolo').addPenalty(0, 'exclusion', 7);
    expect(getPlayerLines(driver.session)[0].tallies).toEqual({ fouls: 1, exclusion: 1 });
  });

  it('tallies one red card for a second yellow followed by the red', () => {
    const driver = new TimedMatchDriver('football')
      .addPenalty(0, 'yellowCard', 7)
      .addPenalty(0, 'yellowCard', 7);
    expect(getPlayerLines(driver.addPenalty(0, 'redCard', 7).session)[0].tallies).toEqual({
      yellowCard: 2,
      redCard: 1,
    });
  });

  it.each([
    ['basketball', { fouls: 4 }, false],
    ['basketball', { fouls: 5 }, true],
    ['basketball3x3', { fouls: 9 }, false],
    ['handball', { suspension: 2 }, false],
    ['handball', { suspension: 3 }, true],
    ['waterPolo', { fouls: 3 }, true],
    ['football', { redCard: 1 }, true],
  ] as const)('in %s, with %j, the player being out is %s', (sportId, tallies, expected) => {
    expect(isPlayerOut(tallies, new TimedMatchDriver(sportId).context.rules)).toBe(expected);
  });
});
