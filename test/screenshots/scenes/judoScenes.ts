import type { MatchSide } from '../../../src/domain/match/match';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { createMatchScenes, LONG_NAMES, type Scene } from '../scene';

const createShido = (sideIndex: number) => ({ type: 'foul', sideIndex, detail: { penalty: 'shido' } });

function startBout(sides: MatchSide[]) {
  return new MatchDriver('judo', { sides }).recordActions(
    { type: 'clock_start' },
    createShido(0),
    createShido(1),
    createShido(1),
  );
}

export const scenes: Scene[] = [
  ...createMatchScenes('judo', (sides) =>
    startBout(sides)
      .recordActions({ type: 'score', sideIndex: 0, value: 10 }, { type: 'score', sideIndex: 1, value: 1 })
      .advanceTime(95_000)
      .recordActions({ type: 'hold_start', sideIndex: 1 })
      .advanceTime(12_000)
      .recordActions({ type: 'clock_stop' }),
  ),
  ...createMatchScenes('judo-golden-score', (_sides, language) =>
    startBout(createSides(2, LONG_NAMES[language]))
      .advanceTime(240_000)
      .recordActions({ type: 'period_start' })
      .advanceTime(83_000)
      .recordActions(createShido(1)),
  ),
];
