import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Page } from 'playwright-core';
import type { Language } from '../../src/translations/translator';
import type { Emulation, PreviewBrowser } from '../browser/previewBrowser';
import type { Scene } from './scene';

export const SCENE_SIZES = {
  screen: ['360x640', '390x844', '820x1180'],
  board: ['1920x1080', '1024x768', '844x390', '390x844'],
  tv: ['1440x880'],
};

const SCENE_DIRECTORY = resolve('test/screenshots/scenes');
/** Long enough for a dialog's transition, and for a layout after a resize. */
const SETTLE_MS = 300;

export function listScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('Scenes.ts'))
    .flatMap((fileName) => module.require(`${SCENE_DIRECTORY}/${fileName}`).scenes);
}

/** Opens the keyboard for the lowest field of the top screen or dialog, if it has one. */
async function focusLastField(page: Page) {
  const field = page.locator(':is(input, textarea):visible:not([aria-hidden=true] *)').last();
  if ((await field.count()) === 0) return;
  await page.evaluate('document.activeElement.blur()');
  await page.getByTestId('emulated-keyboard').waitFor({ state: 'hidden' });
  await field.focus();
  await page.waitForTimeout(SETTLE_MS);
}

/** Opens `scene`, calls `inspect` at each of `sizes`, and returns the problems that it and the console report. */
export async function visitScene(
  browser: PreviewBrowser,
  scene: Scene,
  language: Language,
  sizes: string[],
  inspect: (page: Page, size: string) => Promise<string[]>,
  emulation: Emulation = {},
): Promise<string[]> {
  const { nowMs, ...seed } = scene.prepare?.(language) ?? {};
  const { page, errors } = await browser.openPage({
    language,
    seed,
    nowMs,
    showsTv: scene.kind === 'tv',
    reducedMotion: 'reduce',
    ...emulation,
  });
  const problems: string[] = [];
  try {
    await scene.open?.(page, language);
    await page.addStyleTag({ content: '[data-testid=fullscreen-hint] { display: none }' });
    for (const size of sizes) {
      const [width, height] = size.split('x').map(Number);
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(SETTLE_MS);
      if (emulation.showsKeyboard) await focusLastField(page);
      problems.push(...(await inspect(page, size)).map((problem) => `${size}: ${problem}`));
    }
  } catch (error) {
    problems.push(String(error));
  }
  await page.context().close();
  return [...problems, ...errors];
}
