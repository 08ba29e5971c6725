import { MatchDriver } from '../../test/support/MatchDriver';
import { TRANSLATORS } from '../translations/translator';
import { createLeadChart } from './leadChart';

const createChart = (driver) => createLeadChart(driver.session, TRANSLATORS.en);

test('draws the home lead above the axis and the away lead below it', () => {
  const driver = new MatchDriver('basketball').recordActions(
    { type: 'score', sideIndex: 0, value: 2 },
    { type: 'score', sideIndex: 1, value: 3 },
  );
  expect(createChart(driver).bars).toEqual([
    { sideIndex: 0, x: 0, y: 0, width: 0.5, height: 0.5 },
    { sideIndex: 1, x: 0.5, y: 0.5, width: 0.5, height: 0.25 },
  ]);
});

test('samples a long match down to 200 bars that end on the final lead', () => {
  const driver = new MatchDriver('basketball').recordActions(
    ...Array(800).fill({ type: 'score', sideIndex: 0, value: 1 }),
  );
  const { bars } = createChart(driver);
  expect([bars.length, bars.at(-1).height]).toEqual([200, 0.5]);
});

test('is absent for a board without sides', () => {
  expect(createChart(new MatchDriver('countdown'))).toBeNull();
});
