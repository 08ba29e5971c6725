import { getPreset, TimedMatchDriver } from '../../../../test/support/TimedMatchDriver';
import { getBonus } from './fouls';

const AWAY_FOUL = { type: 'foul', sideIndex: 1 };

function getHomeBonus({ state, context }: TimedMatchDriver) {
  return getBonus(state, 0, context.rules);
}

it.each([
  ['basketball', 3, null],
  ['basketball', 4, 'bonus'],
  ['basketball3x3', 5, null],
  ['basketball3x3', 6, 'bonus'],
  ['basketball3x3', 9, 'doubleBonus'],
  ['futsal', 4, null],
  ['futsal', 5, 'bonus'],
] as const)('in %s, %i team fouls give the opponent %s', (sportId, foulCount, expected) => {
  expect(getHomeBonus(new TimedMatchDriver(sportId).repeatAction(foulCount, AWAY_FOUL))).toBe(expected);
});

it('clears team fouls in the next quarter', () => {
  const driver = new TimedMatchDriver('basketball').repeatAction(4, AWAY_FOUL).skipPeriods(1);
  expect(driver.state.sides[1].foulCount).toBe(0);
});

it('keeps team fouls through a half when they are counted by half', () => {
  const driver = new TimedMatchDriver('basketball', { foulScope: 'half' })
    .recordActions(AWAY_FOUL)
    .skipPeriods(1);
  expect([driver.state.sides[1].foulCount, driver.skipPeriods(1).state.sides[1].foulCount]).toEqual([1, 0]);
});

it('continues the fourth quarter’s count in overtime', () => {
  const driver = new TimedMatchDriver('basketball').skipPeriods(3).repeatAction(4, AWAY_FOUL).skipPeriods(1);
  expect(getHomeBonus(driver)).toBe('bonus');
});

it('starts a new count with a lower limit in NBA overtime', () => {
  const driver = new TimedMatchDriver('basketball', getPreset('basketball', 'nba')).skipPeriods(3);
  driver.repeatAction(4, AWAY_FOUL).skipPeriods(1);
  expect([getHomeBonus(driver), getHomeBonus(driver.repeatAction(3, AWAY_FOUL))]).toEqual([null, 'bonus']);
});
