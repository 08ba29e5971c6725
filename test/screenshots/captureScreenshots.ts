import { parseArgs } from 'node:util';
import type { Language } from '../../src/translations/translator';
import { auditPage } from '../browser/auditPage';
import buildPreview from '../browser/buildPreview';
import { startPreviewBrowser } from '../browser/previewBrowser';
import { listScenes, SCENE_SIZES, visitScene } from './visitScene';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en,he' },
    size: { type: 'string' },
    'font-scale': { type: 'string' },
    keyboard: { type: 'boolean' },
    jobs: { type: 'string', default: '2' },
  },
});

const emulation = { fontScale: Number(options['font-scale'] ?? 1), showsKeyboard: options.keyboard };
const fileSuffix = `${options['font-scale'] ? `-font${options['font-scale']}` : ''}${options.keyboard ? '-keyboard' : ''}`;

/**
 * Usage: `npm run screenshots -- [NAME_PATTERN] [--language he] [--size 360x640,1920x1080] [--font-scale 2]
 * [--keyboard] [--jobs 2]`.
 */
async function captureScreenshots() {
  const namePattern = new RegExp(positionals[0] ?? '');
  const languages = options.language.split(',') as Language[];
  const visits = listScenes()
    .filter((scene) => namePattern.test(scene.name))
    .flatMap((scene) => languages.map((language) => ({ scene, language })));
  buildPreview();
  const browser = await startPreviewBrowser();

  async function runVisits() {
    for (let visit = visits.shift(); visit; visit = visits.shift()) {
      const { scene, language } = visit;
      const sizes = SCENE_SIZES[scene.kind ?? 'screen'].filter(
        (size) => options.size?.split(',').includes(size) ?? true,
      );
      if (sizes.length === 0) continue;
      const problems = await visitScene(
        browser,
        scene,
        language,
        sizes,
        async (page, size) => {
          await page.screenshot({ path: `screenshots/${scene.name}-${language}-${size}${fileSuffix}.png` });
          return auditPage(page);
        },
        emulation,
      );
      console.log([`${scene.name} (${language})`, ...problems].join('\n  '));
      if (problems.length > 0) process.exitCode = 1;
    }
  }

  await Promise.all(Array.from({ length: Number(options.jobs) }, runVisits));
  await browser.close();
}

void captureScreenshots();
