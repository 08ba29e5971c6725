import { screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { SPORTS } from '../../src/domain/sports/catalog';
import { FakeDevice } from '../fakes/FakeDevice';
import { pressButtons, readRenderedTexts, relaunchApp, resumeMatch } from '../support/appHarness';
import { createStepsArbitrary, playRandomMatch, PROPERTY_SEED } from '../support/randomMatch';

const [steps] = fc.sample(createStepsArbitrary(12, 12), { seed: PROPERTY_SEED, numRuns: 1 });
const readBoard = () => readRenderedTexts(within(screen.getByTestId('external-board')));

test.each(SPORTS.map((sport) => [sport.id, sport] as const))(
  '%s shows the same board after a force-quit',
  async (_, sport) => {
    const device = new FakeDevice();
    device.connectDisplay();
    await resumeMatch(playRandomMatch(sport, { presetPick: 0, steps }), device);
    await pressButtons('undo-button');
    const boardBefore = readBoard();

    await relaunchApp(device);
    await pressButtons('resume-button');

    expect(boardBefore).not.toEqual([]);
    expect(readBoard()).toEqual(boardBefore);
  },
);
