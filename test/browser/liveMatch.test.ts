import type { Page } from 'playwright-core';
import { createSides, MatchDriver } from '../support/MatchDriver';
import { clickButtons, findVisible, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

function readTvScores(page: Page) {
  return page
    .getByTestId('external-board')
    .getByTestId(/^board-score-/)
    .allTextContents();
}

async function getLeftEdge(page: Page, testId: string) {
  return (await findVisible(page, testId).boundingBox())!.x;
}

test('a match is played with the TV, through a reload, to its report', async () => {
  const { page, errors } = await browser.openPage({ showsTv: true });
  await clickButtons(
    page,
    'new-match-button',
    'sport-basketball',
    'start-match-button',
    'clock-toggle-button',
    'score-button-0-2',
    'score-button-1-3',
  );
  expect(await readTvScores(page)).toEqual(['2', '3']);

  await page.reload();
  await clickButtons(page, 'resume-button', 'score-button-0-2');
  expect(await readTvScores(page)).toEqual(['4', '3']);

  await clickButtons(page, 'more-button', 'menu-end-match', 'confirm-button');
  expect(await findVisible(page, 'report-score').textContent()).toMatch(/4\D+3/);
  expect(errors).toEqual([]);
});

test('Hebrew mirrors the layout and keeps the home side on the left', async () => {
  const { session } = new MatchDriver('basketball', { sides: createSides(2, ['אריות', 'נצים']) });
  const { page } = await browser.openPage({ language: 'he', seed: { matches: [session] } });
  await clickButtons(page, 'resume-button');

  expect(await getLeftEdge(page, 'back-button')).toBeGreaterThan(
    await getLeftEdge(page, 'fullscreen-button'),
  );
  expect(await getLeftEdge(page, 'board-score-0')).toBeLessThan(await getLeftEdge(page, 'board-score-1'));
  expect(await getLeftEdge(page, 'score-button-0-2')).toBeLessThan(
    await getLeftEdge(page, 'score-button-1-2'),
  );
});

test('a long press on the fullscreen board returns to Control', async () => {
  const { page } = await browser.openPage({ seed: { matches: [new MatchDriver('basketball').session] } });
  await clickButtons(page, 'resume-button', 'fullscreen-button');
  await page.getByTestId('fullscreen-board').waitFor();

  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.getByTestId('preview-board').waitFor();

  expect(await page.getByTestId('fullscreen-board').count()).toBe(0);
});
