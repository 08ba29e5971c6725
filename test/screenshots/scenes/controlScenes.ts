import { SECOND_MS } from '../../../src/domain/core/durations';
import type { MatchSide } from '../../../src/domain/match/match';
import { clickButtons, findVisible } from '../../browser/previewBrowser';
import { createBasket } from '../../support/createBasket';
import { MatchDriver } from '../../support/MatchDriver';
import { createControlScene, type Scene } from '../scene';

function playBasketball(sides: MatchSide[]) {
  const driver = new MatchDriver('basketball', { sides });
  const plays = [
    { type: 'clock_start' },
    createBasket(0, 2),
    createBasket(1, 3),
    { type: 'period_end' },
    { type: 'period_start' },
    createBasket(0, 3),
    { type: 'foul', sideIndex: 1 },
    createBasket(0, 1),
    createBasket(1, 3),
  ];
  for (const action of plays) driver.advanceTime(17 * SECOND_MS).recordActions(action);
  driver.advanceTime(2 * SECOND_MS).undoEvent();
  driver.advanceTime(9 * SECOND_MS).correctEvent({ kind: 'replace', seq: 6, action: createBasket(0, 2) });
  return driver;
}

const startVolleyball = (sides: MatchSide[]) => new MatchDriver('volleyball', { sides });

function extendScene(scene: Scene, open: NonNullable<Scene['open']>): Scene {
  return { ...scene, open: (page, language) => scene.open!(page, language).then(() => open(page, language)) };
}

export const scenes: Scene[] = [
  createControlScene('control-locked', playBasketball, 'lock-button', 'score-button-0-2'),
  createControlScene('control-menu', startVolleyball, 'more-button'),
  createControlScene('control-connect-tv', playBasketball, 'tv-button'),
  createControlScene('control-adjust-clock', playBasketball, 'adjust-clock-button'),
  createControlScene('control-set-score', startVolleyball, 'more-button', 'menu-set-score'),
  createControlScene(
    'control-end-match',
    playBasketball,
    'more-button',
    'menu-end-match',
    'end-reason-forfeit',
  ),
  extendScene(createControlScene('control-recent-events', playBasketball), (page) =>
    findVisible(page, 'undo-button').click({ delay: 900 }),
  ),
  extendScene(createControlScene('control-save-error', playBasketball), async (page) => {
    await page.evaluate(
      'Storage.prototype.setItem = () => { throw new Error("simulated full disk"); }; undefined',
    );
    await clickButtons(page, 'score-button-0-2');
  }),
  createControlScene('log', playBasketball, 'log-button'),
  createControlScene('log-empty', startVolleyball, 'log-button'),
  createControlScene('log-event-details', playBasketball, 'log-button', 'log-entry-8'),
  createControlScene(
    'log-correction',
    playBasketball,
    'log-button',
    'log-entry-8',
    'correct-event-button',
    'correction-side-1',
  ),
  createControlScene('log-undo-event', playBasketball, 'log-button', 'log-entry-8', 'undo-event-button'),
  createControlScene('log-missed-event', playBasketball, 'log-button', 'add-missed-event-button'),
];
