import type { Page } from 'playwright-core';
import { createMatchFile } from '../../src/fileFormats/matchFile';
import { createSides } from '../support/MatchDriver';
import { playBasketballGame } from '../support/playBasketballGame';
import { downloadFile, pickFile } from './browserFiles';
import { clickButtons, findVisible, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

const TEAMS = {
  en: 'Lions,Hawks,Otters,Foxes,Stars,Rovers,Kites,Bears,Sharks,Pioneers,Comets,Wolves'.split(','),
  he: 'אריות,נצים,לוטרות,שועלים,כוכבים,נוודים,דיות,דובים,כרישים,חלוצים,שביטים,זאבים'.split(','),
};
const GROUP_FIXTURE_COUNT = 18;
const KNOCKOUT_FIXTURE_COUNT = 7;
/** The last foul is 39:36 after the tip-off, which is at 2:30 in the video. */
const LAST_FOUL_POSITION = '42:06';

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

async function createTournament(page: Page, teams: string[]) {
  await clickButtons(page, 'competitions-button', 'new-competition-button');
  await clickButtons(page, 'new-league-button');
  await clickButtons(page, 'paste-participants-button');
  await findVisible(page, 'name-list-input').fill(teams.join('\n'));
  await clickButtons(page, 'confirm-button', 'rule-groupCount-increase', 'rule-groupCount-increase');
  await clickButtons(page, 'rule-qualifierCount-8', 'schedule-switch');
  await findVisible(page, 'start-time-input').fill('9:00');
  await clickButtons(page, 'start-match-button');
}

async function enterHomeWins(page: Page, fixtureCount: number) {
  for (let index = 0; index < fixtureCount; index++) {
    await clickButtons(page, 'enter-next-button');
    await findVisible(page, 'result-score-0').and(page.locator(':focus')).fill('2');
    await findVisible(page, 'result-score-1').fill('1');
    await clickButtons(page, 'confirm-button');
  }
}

async function readTvTexts(page: Page, testId: string) {
  const elements = findVisible(page, 'external-board').getByTestId(testId);
  await elements.first().waitFor();
  return elements.allTextContents();
}

describe.each(['en', 'he'] as const)('from a fresh install in %s', (language) => {
  const teams = TEAMS[language];
  let page: Page;
  let errors: string[];

  async function launchApp(showsTv = false) {
    ({ page, errors } = await browser.openPage({ language, showsTv, reducedMotion: 'reduce' }));
  }

  async function closeApp() {
    await page.context().close();
    expect(errors).toEqual([]);
  }

  afterEach(closeApp);

  test('twelve teams on two courts go from groups to a champion, with standings on the TV', async () => {
    await launchApp(true);
    await createTournament(page, teams);
    await clickButtons(page, 'play-next-button', 'score-button-0-1');
    expect(await readTvTexts(page, 'board-score-0')).toEqual(['1']);
    await clickButtons(page, 'more-button', 'menu-end-match', 'confirm-button', 'report-competition-button');
    expect(await readTvTexts(page, 'board-row-result')).toContain('3');

    await enterHomeWins(page, GROUP_FIXTURE_COUNT - 1);
    // The first page holds the top half of the quarter-finals.
    expect(await readTvTexts(page, 'bracket-name')).toHaveLength(4);

    await enterHomeWins(page, KNOCKOUT_FIXTURE_COUNT);
    const champion = await findVisible(page, 'winner-name').textContent();
    expect(teams).toContain(champion);
    expect(await findVisible(page, 'external-board').textContent()).toContain(champion);
  });

  test('a call in a received match is found in the video, and moves to a new phone with everything else', async () => {
    const { match, events } = playBasketballGame(createSides(2, teams), language).session;
    const call = events.findLast(({ type }) => type === 'foul');
    await launchApp();
    await pickFile(page, 'import-button', await createMatchFile({ match, events, crests: new Map() }));
    await clickButtons(page, 'footer-video-button');
    await findVisible(page, 'video-position-minutes').fill('2');
    await findVisible(page, 'video-position-seconds').fill('30');
    await clickButtons(page, 'confirm-button', 'log-filter-foul', `log-entry-${call.seq}`);
    expect(await findVisible(page, 'video-position-notice').textContent()).toContain(LAST_FOUL_POSITION);

    await page.reload();
    await createTournament(page, teams);
    await enterHomeWins(page, 1);
    const expectedNextFixture = await findVisible(page, 'next-step-card').textContent();
    await clickButtons(page, 'back-button', 'back-button', 'settings-button');
    const backup = await downloadFile(page, 'share-backup-button');
    await closeApp();

    await launchApp();
    await pickFile(page, 'import-button', backup);
    await clickButtons(page, 'confirm-button', 'ok-button');
    await page.getByTestId(/^match-card-/).click();
    await clickButtons(page, 'report-tab-log', 'log-filter-foul');
    expect(await findVisible(page, `log-video-${call.seq}`).textContent()).toContain(LAST_FOUL_POSITION);
    await clickButtons(page, 'back-button', 'competitions-button');
    await page.getByTestId(/^competition-card-/).click();
    expect(await findVisible(page, 'next-step-card').textContent()).toBe(expectedNextFixture);
  });
});
