import { CompetitionDriver, createCompetitionSeed } from '../support/CompetitionDriver';
import { clickButtons, findVisible, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

/** Scrolls down until `lastTestId` exists, and returns the highest number of `itemTestId` elements on the way. */
async function countWhileScrolling(
  driver: CompetitionDriver,
  tabTestId: string,
  itemTestId: RegExp,
  lastTestId: string | RegExp,
) {
  const { page } = await browser.openPage({ seed: createCompetitionSeed(driver) });
  await clickButtons(page, 'competitions-button', `competition-card-${driver.competition.id}`, tabTestId);
  let highestCount = 0;
  while ((await page.getByTestId(lastTestId).count()) === 0) {
    await findVisible(page, 'competition-list').evaluate((list) => void (list.scrollTop += 600));
    await page.waitForTimeout(100);
    highestCount = Math.max(highestCount, await page.getByTestId(itemTestId).count());
  }
  return highestCount;
}

test('a bracket of 128 scrolls to its final without rendering all 127 matches at once', async () => {
  const knockout = new CompetitionDriver('knockout', 128);
  expect(await countWhileScrolling(knockout, 'tab-bracket', /^fixture-/, /^fixture-k6-/)).toBeLessThan(100);
});

test('a sheet of 100 rounds scrolls to its first round without rendering all at once', async () => {
  const sheet = new CompetitionDriver('sheet', 4).enterRounds(...Array(100).fill([1, 2, 3, 4]));
  expect(await countWhileScrolling(sheet, 'tab-rounds', /^sheet-round-/, 'sheet-round-0')).toBeLessThan(80);
});

describe.each(['en', 'he'] as const)('a bracket of three rounds on a phone (%s)', (language) => {
  async function openBracket() {
    const driver = new CompetitionDriver('knockout', 8);
    const { page } = await browser.openPage({ language, seed: createCompetitionSeed(driver) });
    await clickButtons(
      page,
      'competitions-button',
      `competition-card-${driver.competition.id}`,
      'tab-bracket',
    );
    return page;
  }

  test('starts without an arrow to earlier rounds', async () => {
    const page = await openBracket();
    await findVisible(page, 'bracket-later-button').waitFor();
    expect(await page.getByTestId('bracket-earlier-button').count()).toBe(0);
  });

  test('shows the whole final after one press of the arrow', async () => {
    const page = await openBracket();
    await clickButtons(page, 'bracket-later-button');
    await page.getByTestId('bracket-later-button').waitFor({ state: 'detached' });
    const { x, width } = (await page.getByTestId(/^fixture-k2-/).boundingBox())!;
    expect(x).toBeGreaterThan(0);
    expect(x + width).toBeLessThan(page.viewportSize()!.width);
  });
});
