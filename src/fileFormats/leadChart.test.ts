import { MatchDriver } from '../../test/support/MatchDriver';
import { TRANSLATORS } from '../translations/translator';
import { createLeadChart } from './leadChart';

const createChart = (driver) => createLeadChart(driver.session, TRANSLATORS.en);

test('draws the home lead above the axis and the away lead below it', () => {
  const driver = new MatchDriver('basketball').recordActions(
    { type: 'score', sideIndex: 0, value: 2 },
    { type: 'score', sideIndex: 1, value: 3 },
  );
  expect(createChart(driver).sidePaths).toEqual([
    'M0 50V0.0H500.0V50.0H1000.0V50Z',
    'M0 50V50.0H500.0V75.0H1000.0V50Z',
  ]);
});

test('is absent for a board without sides', () => {
  expect(createChart(new MatchDriver('countdown'))).toBeNull();
});
