import { listScenes, visitScene } from '../screenshots/visitScene';
import { startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

function readSwipeHints(size: string) {
  const scene = listScenes().find(({ name }) => name === 'report-race')!;
  return visitScene(browser, scene, 'en', [size], (page) => page.getByText(/^Swipe/).allTextContents());
}

test('a table with hidden columns says that it scrolls', async () => {
  expect(await readSwipeHints('360x640')).toEqual(['360x640: Swipe sideways for more']);
});

test('a table that fits has no hint', async () => {
  expect(await readSwipeHints('820x1180')).toEqual([]);
});
