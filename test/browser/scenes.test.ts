import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';
import type { Language } from '../../src/translations/translator';
import { listScenes, visitScene } from '../screenshots/visitScene';
import { auditPage } from './auditPage';
import { startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

/** The sizes at which content is most likely to be cut. `npm run screenshots` audits every size in both languages. */
const TIGHTEST_SIZES = { screen: ['360x640'], board: ['1024x768', '390x844'], tv: ['1440x880'] };
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-tab-name',
  'label',
  'nested-interactive',
];

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

async function findAccessibilityProblems(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  return page.evaluate(`axe.run({ exclude: ['[aria-hidden=true]'] }, { runOnly: ${JSON.stringify(AXE_RULES)}, resultTypes: ['violations'] })
    .then(({ violations }) => violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.slice(-120))))`);
}

const LANGUAGES: Language[] = ['en', 'he'];

test.concurrent.each(listScenes().map((scene, index) => [scene.name, LANGUAGES[index % 2], scene] as const))(
  '%s (%s) fits its window, with large, legible and named controls',
  async (_, language, scene) => {
    const problems = await visitScene(
      browser,
      scene,
      language,
      TIGHTEST_SIZES[scene.kind ?? 'screen'],
      async (page) => [
        ...(await auditPage(page)),
        ...((scene.kind ?? 'screen') === 'screen' ? await findAccessibilityProblems(page) : []),
      ],
    );
    expect(problems).toEqual([]);
  },
);
