import type { SportId } from '../../../src/domain/core/boardIds';
import type { MatchSide } from '../../../src/domain/match/match';
import type { Language } from '../../../src/translations/translator';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { playRallies, setScore } from '../../support/playRallies';
import { createBoardScene, createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';
import { PAIR_NAMES } from '../pairNames';

const TIMEOUT = { type: 'timeout', sideIndex: 1 };

const createDoubles = (sportId: SportId, language: Language) =>
  new MatchDriver(sportId, { sides: createSides(2, PAIR_NAMES[language]), rules: { playerCount: 2 } });

const playVolleyball = (sides: MatchSide[]) =>
  playRallies(
    setScore(
      new MatchDriver('volleyball', { sides }),
      [
        [25, 21],
        [23, 25],
        [27, 25],
        [23, 22],
      ],
      { usedTimeouts: [1, 2] },
    ),
    '0',
  );

const playPickleball = (_sides: MatchSide[], language: Language) =>
  playRallies(createDoubles('pickleball', language), '000011100');

export const scenes: Scene[] = [
  ...createMatchScenes('volleyball', playVolleyball),
  ...createMatchScenes('beachVolleyball-timeout', (sides) =>
    playRallies(new MatchDriver('beachVolleyball', { sides }), '0110100111001')
      .recordActions(TIMEOUT)
      .advanceTime(6000),
  ),
  ...createMatchScenes('catchball-result', (sides) =>
    setScore(new MatchDriver('catchball', { sides }), [
      [25, 21],
      [23, 25],
      [13, 15],
    ]),
  ),
  createBoardScene('footvolley-long-names-board', (_sides, language) => {
    const driver = new MatchDriver('footvolley', {
      sides: createSides(2, LONG_NAMES[language]),
      rules: { setsToWin: 5 },
    });
    return setScore(driver, [...Array(4).fill([18, 16]), ...Array(4).fill([20, 22]), [101, 100]]);
  }),
  ...createMatchScenes('badminton-doubles', (_sides, language) =>
    playRallies(
      setScore(createDoubles('badminton', language), [
        [21, 17],
        [13, 14],
      ]),
      '1',
    ),
  ),
  createControlScene('tableTennis-toss-control', (sides) => new MatchDriver('tableTennis', { sides })),
  createControlScene('squash-control', (sides) =>
    playRallies(
      setScore(new MatchDriver('squash', { sides }), [
        [11, 7],
        [8, 9],
      ]),
      '1',
    ),
  ),
  ...createMatchScenes('pickleball', playPickleball),
  createControlScene('pickleball-serve-dialog', playPickleball, 'serve-button'),
];
