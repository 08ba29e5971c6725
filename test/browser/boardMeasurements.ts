import type { Page } from 'playwright-core';
import { PLAIN_CAP_HEIGHT } from '../../src/boards/parts/textMetrics';
import type { Language } from '../../src/translations/translator';
import { listScenes } from '../screenshots/visitScene';
import type { PreviewBrowser } from './previewBrowser';

export const FULL_HD = { width: 1920, height: 1080 };

/** Opens the screenshot scene `sceneName` at `viewport`. A scene's steps need an upright window, so a landscape one is set afterwards. */
export async function openScene(
  browser: PreviewBrowser,
  sceneName: string,
  language: Language,
  viewport = FULL_HD,
): Promise<Page> {
  const scene = listScenes().find(({ name }) => name === sceneName)!;
  const { nowMs, ...seed } = scene.prepare!(language);
  const isUpright = viewport.height > viewport.width;
  const { page } = await browser.openPage({
    language,
    seed,
    nowMs,
    reducedMotion: 'reduce',
    ...(isUpright && { viewport }),
  });
  await scene.open!(page, language);
  await page.setViewportSize(viewport);
  if (scene.kind === 'board') {
    await page.waitForFunction(
      `document.querySelector('[data-testid=fullscreen-board]')?.offsetWidth === ${viewport.width}`,
    );
  } else {
    await page.getByTestId('preview-board').waitFor();
  }
  return page;
}

/** `expression` for the first `element` with `testId` on the fullscreen board, or else on the preview. */
function evaluateOnBoard<Result>(page: Page, testId: string, expression: string): Promise<Result> {
  return page.evaluate(`{
    const board = document.querySelector('[data-testid=fullscreen-board]') ?? document;
    const element = board.querySelector('[data-testid=${testId}]');
    ${expression};
  }`);
}

export function measureFontSize(page: Page, testId: string): Promise<number> {
  return evaluateOnBoard(page, testId, 'parseFloat(getComputedStyle(element).fontSize)');
}

export async function measureDigitHeight(page: Page, testId: string): Promise<number> {
  const fontFamily = await evaluateOnBoard<string>(page, testId, 'getComputedStyle(element).fontFamily');
  return (await measureFontSize(page, testId)) * (fontFamily.includes('DSEG') ? 1 : PLAIN_CAP_HEIGHT);
}

/** The box of the text itself, without its element's padding. */
export function measureTextBox(page: Page, testId: string): Promise<DOMRect> {
  return evaluateOnBoard(
    page,
    testId,
    'const range = document.createRange(); range.selectNodeContents(element); range.getBoundingClientRect().toJSON()',
  );
}
