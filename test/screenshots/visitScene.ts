import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Page } from 'playwright-core';
import type { Language } from '../../src/translations/translator';
import type { PreviewBrowser } from '../browser/previewBrowser';
import type { Scene } from './scene';

export const SCENE_SIZES = {
  screen: ['360x640', '390x844', '820x1180'],
  board: ['1920x1080', '1024x768', '844x390', '390x844'],
};

const SCENE_DIRECTORY = resolve('test/screenshots/scenes');
/** Long enough for a dialog's transition, and for a layout after a resize. */
const SETTLE_MS = 300;

export function listScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('Scenes.ts'))
    .flatMap((fileName) => module.require(`${SCENE_DIRECTORY}/${fileName}`).scenes);
}

/** Opens `scene`, calls `inspect` at each of `sizes`, and returns the problems that it and the console report. */
export async function visitScene(
  browser: PreviewBrowser,
  scene: Scene,
  language: Language,
  sizes: string[],
  inspect: (page: Page, size: string) => Promise<string[]>,
): Promise<string[]> {
  const { nowMs, ...seed } = scene.prepare?.(language) ?? {};
  const { page, errors } = await browser.openPage({ language, seed, nowMs, reducedMotion: 'reduce' });
  const problems: string[] = [];
  try {
    await scene.open?.(page, language);
    await page.addStyleTag({ content: '[data-testid=fullscreen-hint] { display: none }' });
    for (const size of sizes) {
      const [width, height] = size.split('x').map(Number);
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(SETTLE_MS);
      problems.push(...(await inspect(page, size)).map((problem) => `${size}: ${problem}`));
    }
  } catch (error) {
    problems.push(String(error));
  }
  await page.context().close();
  return [...problems, ...errors];
}
