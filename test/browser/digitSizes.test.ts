import type { SportId } from '../../src/domain/core/boardIds';
import { SPORTS } from '../../src/domain/sports/catalog';
import type { BoardLayout } from '../../src/domain/sports/sportDef';
import { MatchDriver } from '../support/MatchDriver';
import { FULL_HD, measureDigitHeight, measureFontSize, measureTextBox, openScene } from './boardMeasurements';
import { clickButtons, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

/** The least height of each main number at 16:9, as a fraction of the board's height. */
const MIN_HEIGHTS: Partial<Record<BoardLayout, Record<string, number>>> = {
  timedPeriods: { 'board-score-0': 0.44, 'board-clock': 0.22 },
  americanFootball: { 'board-score-0': 0.44, 'board-clock': 0.22 },
  rallySets: { 'board-score-0': 0.44 },
  tennis: { 'board-score-0': 0.3 },
  darts: { 'board-score-0': 0.3 },
  snooker: { 'board-score-0': 0.44 },
  petanque: { 'board-score-0': 0.44 },
  backgammon: { 'board-score-0': 0.44 },
  baseball: { 'board-score-0': 0.3 },
  cricket: { 'board-score-0': 0.3 },
  chessClock: { 'board-score-0': 0.3 },
  judo: { 'board-score-0-ippon': 0.3, 'board-clock': 0.22 },
  race: { 'board-clock': 0.22 },
  intervalTimer: { 'board-clock': 0.44 },
};

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

async function openBoard(sportId: SportId, viewport: typeof FULL_HD) {
  const { page } = await browser.openPage({
    viewport,
    seed: { matches: [new MatchDriver(sportId).session] },
    reducedMotion: 'reduce',
  });
  await clickButtons(page, 'resume-button', 'fullscreen-button');
  await page.getByTestId('fullscreen-board').waitFor();
  return page;
}

test.each(Object.entries(MIN_HEIGHTS))(
  'the main numbers of the %s board can be read across a hall',
  async (layout, minHeights) => {
    const page = await openBoard(SPORTS.find((sport) => sport.boardLayout === layout)!.id, FULL_HD);
    for (const [testId, minHeight] of Object.entries(minHeights)) {
      expect((await measureDigitHeight(page, testId)) / FULL_HD.height).toBeGreaterThanOrEqual(minHeight);
    }
    await page.context().close();
  },
);

test.each([FULL_HD, { width: 1024, height: 768 }])(
  'a crop of 5%% from each edge at $width x $height leaves every digit whole',
  async (viewport) => {
    const page = await openBoard('basketball', viewport);
    for (const testId of ['board-score-0', 'board-score-1', 'board-clock']) {
      const box = await measureTextBox(page, testId);
      const digitTop = box.y + (box.height - (await measureDigitHeight(page, testId))) / 2;
      expect(Math.min(box.x, viewport.width - box.x - box.width)).toBeGreaterThanOrEqual(
        viewport.width * 0.05,
      );
      expect(Math.round(Math.min(digitTop, viewport.height - box.y - box.height))).toBeGreaterThanOrEqual(
        Math.floor(viewport.height * 0.05),
      );
    }
    await page.context().close();
  },
);

test.each([
  ['darts-three-board', 'en', 'board-score-2', 0.3],
  ['darts-three-board', 'en', 'board-score-0', 0.3],
  ['darts-five-board', 'en', 'board-score-3', 0.3],
  ['darts-eight-board', 'en', 'board-score-0', 0.3],
  ['darts-eight-board', 'en', 'board-score-7', 0.12],
  ['darts-five-board', 'he', 'board-average-0', 0.05],
  ['futsal-board', 'en', 'board-fouls-1', 0.08],
  ['futsal-board', 'he', 'board-suspension-1-0', 0.08],
  ['futsal-board', 'he', 'board-red-cards-1', 0.08],
  ['handball-crowded-board', 'en', 'board-suspension-1-2', 0.08],
  ['iceHockey-board', 'en', 'board-suspension-1-1', 0.08],
  ['competition-knockout-empty-board', 'en', 'bracket-name', 0.08],
  ['race-board', 'en', 'board-score-3', 0.08],
] as const)(
  'on %s in %s, the font size of %s is at least %d of the height',
  async (sceneName, language, testId, minSize) => {
    const page = await openScene(browser, sceneName, language);
    expect((await measureFontSize(page, testId)) / FULL_HD.height).toBeGreaterThanOrEqual(minSize);
    await page.context().close();
  },
);

test.each([
  ['tennis-control', 'board-heading-games'],
  ['tennis-control', 'board-heading-set-1'],
  ['darts-control', 'board-average-0'],
  ['darts-three-control', 'board-average-0'],
  ['darts-eight-control', 'board-average-0'],
])('in the Hebrew preview of %s on a small phone, %s is at least 10 points', async (sceneName, testId) => {
  const page = await openScene(browser, sceneName, 'he', { width: 360, height: 640 });
  expect(await measureFontSize(page, testId)).toBeGreaterThanOrEqual(10);
  await page.context().close();
});

test('a two-digit score has the size of the three-digit score beside it', async () => {
  const page = await openScene(browser, 'darts-sets-board', 'en');
  expect(await measureDigitHeight(page, 'board-score-0')).toBe(
    await measureDigitHeight(page, 'board-score-1'),
  );
  await page.context().close();
});
