import { createMatchFile } from '../../src/fileFormats/matchFile';
import { LONG_NAMES } from '../screenshots/scene';
import { createPng } from '../support/createPng';
import { createSides } from '../support/MatchDriver';
import { playBasketballGame } from '../support/playBasketballGame';
import { downloadFile, pickFile } from './browserFiles';
import { clickButtons, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

const MARKUP_NAME = '<b>A&B</b>';

let browser: PreviewBrowser;
beforeAll(async () => {
  browser = await startPreviewBrowser();
});
afterAll(() => browser.close());

/** Imports a game with a crest, a long name and a name of markup, and opens Share. */
async function openShare(language) {
  const sides = createSides(2, [MARKUP_NAME, LONG_NAMES[language][1]]);
  sides[0].teamSnapshot.crestFileName = 'crest.png';
  const { match, events } = playBasketballGame(sides, language).session;
  const { page } = await browser.openPage({ language });
  await pickFile(
    page,
    'import-button',
    await createMatchFile({ match, events, crests: new Map([['crest.png', createPng('#DC2626', 128)]]) }),
  );
  await clickButtons(page, 'share-button');
  return page;
}

describe.each(['en', 'he'])('the PDF in %s', (language) => {
  let page;
  beforeAll(async () => {
    page = await openShare(language);
    await page.setContent((await downloadFile(page, 'share-pdf-button')).toString());
  });

  test('shows a name of markup as text', async () => {
    expect(await page.locator('.side').first().innerText()).toBe(MARKUP_NAME);
  });

  test('draws the crest', async () => {
    expect(await page.locator('.side img').evaluate((image) => image.naturalWidth)).toBe(128);
  });

  test('fits each page of the log on one A4 sheet', async () => {
    await page.addStyleTag({ content: 'body > :not(.logPage) { display: none }' });
    const pdfText = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
    expect(pdfText.match(/\/Type \/Page\b/g)).toHaveLength(await page.locator('.logPage').count());
  });
});
