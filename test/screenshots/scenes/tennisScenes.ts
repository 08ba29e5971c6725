import { createSides, MatchDriver } from '../../support/MatchDriver';
import { playGames, playToTiebreak } from '../../support/playGames';
import { playRallies, setScore } from '../../support/playRallies';
import { PAIR_NAMES } from '../pairNames';
import { createBoardScene, createControlScene, createMatchScenes, LONG_NAMES, type Scene } from '../scene';

export const scenes: Scene[] = [
  ...createMatchScenes('tennis', (sides) =>
    playRallies(
      setScore(
        new MatchDriver('tennis', { sides }),
        [
          [4, 6],
          [5, 3],
        ],
        { gamePoints: [2, 1] },
      ),
      '0',
    ),
  ),
  createControlScene('tennis-toss-control', (sides) => new MatchDriver('tennis', { sides })),
  createControlScene(
    'tennis-set-score-dialog',
    (sides) => playGames(new MatchDriver('tennis', { sides }), '011'),
    'more-button',
    'menu-set-score',
  ),
  createBoardScene('tennis-long-names-board', (_sides, language) => {
    const rules = { setsToWin: 3, finalSet: 'advantage' };
    const driver = new MatchDriver('tennis', { sides: createSides(2, LONG_NAMES[language]), rules });
    playRallies(playToTiebreak(driver), `${'01'.repeat(10)}00`);
    setScore(driver, [
      [7, 6],
      [3, 6],
      [6, 4],
      [5, 7],
      [12, 12],
    ]);
    return playGames(driver, '0').advanceTime(7000);
  }),
  createBoardScene('tennis-result-board', (sides) => {
    const driver = new MatchDriver('tennis', { sides, rules: { finalSet: 'matchTiebreak' } });
    playRallies(playToTiebreak(driver), `${'01'.repeat(5)}00`);
    return playRallies(playGames(driver, '00111111'), `${'01'.repeat(8)}11`);
  }),
  ...createMatchScenes('padel-star-point', (_sides, language) =>
    playRallies(
      playGames(new MatchDriver('padel', { sides: createSides(2, PAIR_NAMES[language]) }), '0110'),
      '01'.repeat(5),
    ),
  ),
];
