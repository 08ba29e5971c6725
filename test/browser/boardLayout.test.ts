import { measureTextBox, openScene } from './boardMeasurements';
import { findVisible, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

describe.each([
  ['competition-league-board', 'board-row-name', 'board-row-result'],
  ['competition-leaderboard-board', 'board-row-name', 'board-row-result'],
  ['competition-knockout-large-board', 'board-fixture-name', 'board-fixture-score'],
  ['competition-knockout-empty-board', 'bracket-bye', 'bracket-undecided'],
  ['race-board', 'board-rank-3', 'board-score-3'],
])('%s', (sceneName, firstTestId, laterTestId) => {
  test.each([
    ['left', 'en'],
    ['right', 'he'],
  ] as const)('reads from the %s in %s', async (expectedEdge, language) => {
    const page = await openScene(browser, sceneName, language);
    const [first, later] = [await measureTextBox(page, firstTestId), await measureTextBox(page, laterTestId)];
    expect(first.x < later.x ? 'left' : 'right').toBe(expectedEdge);
    await page.context().close();
  });
});

test.each([
  ['en', '4–0'],
  ['he', '0–4'],
] as const)("a fixture's score has each number beside its side in %s", async (language, expectedText) => {
  const page = await openScene(browser, 'competition-knockout-large-board', language);
  expect(await findVisible(page, 'board-fixture-score').textContent()).toBe(expectedText);
  await page.context().close();
});

test('a name on two lines stays clear of the serve marker', async () => {
  const page = await openScene(browser, 'tennis-long-names-board', 'he', { width: 390, height: 844 });
  const name = await measureTextBox(page, 'board-name-0');
  expect(name.right).toBeLessThanOrEqual((await measureTextBox(page, 'board-marker-0')).left);
  await page.context().close();
});

test('both "+1" labels stay level at set point', async () => {
  const page = await openScene(browser, 'tennis-control', 'en', { width: 390, height: 844 });
  const [home, away] = await Promise.all(
    [0, 1].map((sideIndex) => page.getByTestId(`score-button-${sideIndex}-1`).getByText('+1').boundingBox()),
  );
  expect(home!.y).toBe(away!.y);
  await page.context().close();
});
