import type { Page } from 'playwright-core';
import { PLAIN_CAP_HEIGHT } from '../../src/boards/parts/textMetrics';
import type { SportId } from '../../src/domain/core/boardIds';
import { SPORTS } from '../../src/domain/sports/catalog';
import type { BoardLayout } from '../../src/domain/sports/sportDef';
import { MatchDriver } from '../support/MatchDriver';
import { clickButtons, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

const FULL_HD = { width: 1920, height: 1080 };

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

async function measureDigitHeight(page: Page, testId: string): Promise<number> {
  const [fontSize, fontFamily]: string[] = await page.evaluate(
    `(({ fontSize, fontFamily }) => [fontSize, fontFamily])(getComputedStyle(document.querySelector('[data-testid=fullscreen-board] [data-testid=${testId}]')))`,
  );
  return parseFloat(fontSize) * (fontFamily.includes('DSEG') ? 1 : PLAIN_CAP_HEIGHT);
}

/** The box of the text itself, without its element's padding. */
function measureTextBox(page: Page, testId: string): Promise<DOMRect> {
  return page.evaluate(`{
    const range = document.createRange();
    range.selectNodeContents(document.querySelector('[data-testid=fullscreen-board] [data-testid=${testId}]'));
    range.getBoundingClientRect().toJSON();
  }`);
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
