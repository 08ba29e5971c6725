import type { Page } from 'playwright-core';
import type { Language } from '../../src/translations/translator';
import { listScenes, visitScene } from '../screenshots/visitScene';
import { auditPage } from './auditPage';
import {
  clickButtons,
  findVisible,
  startPreviewBrowser,
  type Emulation,
  type PreviewBrowser,
} from './previewBrowser';

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

function auditScene(sceneName: string, language: Language, emulation: Emulation) {
  const scene = listScenes().find(({ name }) => name === sceneName)!;
  return visitScene(browser, scene, language, ['360x640'], auditPage, emulation);
}

function readFontSize(page: Page, text: string) {
  return page.getByText(text).evaluate((element) => getComputedStyle(element).fontSize);
}

describe('the emulation', () => {
  test('doubles body text', async () => {
    const { page } = await browser.openPage({ fontScale: 2 });
    expect(await readFontSize(page, 'Pick a sport')).toBe('28px');
  });

  test("keeps to the header's maxFontSizeMultiplier", async () => {
    const { page } = await browser.openPage({ fontScale: 2 });
    expect(await readFontSize(page, 'Scorebeam')).toBe('26px');
  });

  test('shows the keyboard for a focused field', async () => {
    const { page } = await browser.openPage({ showsKeyboard: true });
    await clickButtons(page, 'new-match-button', 'board-search');
    expect(await findVisible(page, 'emulated-keyboard').boundingBox()).toMatchObject({ y: 554, height: 290 });
  });
});

test.concurrent.each<[string, Language]>([
  ['home', 'en'],
  ['home-banners', 'he'],
  ['picker', 'en'],
  ['rules-error', 'en'],
  ['report-log', 'en'],
  ['control-end-match', 'en'],
  ['americanFootball-play', 'he'],
  ['competition-league-schedule', 'en'],
  ['competition-setup-draw', 'en'],
  ['settings', 'he'],
])('%s (%s) fits a small phone at twice the font size', async (sceneName, language) => {
  expect(await auditScene(sceneName, language, { fontScale: 2 })).toEqual([]);
});

test.concurrent.each<[string, Language]>([
  ['rules-error', 'he'],
  ['team-editor-player', 'en'],
  ['team-editor-paste', 'he'],
  ['control-set-score', 'he'],
  ['report-video', 'en'],
])(
  '%s (%s) keeps its field and buttons above the keyboard at twice the font size',
  async (sceneName, language) => {
    expect(await auditScene(sceneName, language, { fontScale: 2, showsKeyboard: true })).toEqual([]);
  },
);
