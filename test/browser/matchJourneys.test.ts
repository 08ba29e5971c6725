import type { Page } from 'playwright-core';
import { START_EPOCH_MS } from '../support/MatchDriver';
import { downloadFile } from './browserFiles';
import { clickButtons, findVisible, startPreviewBrowser, type PreviewBrowser } from './previewBrowser';

const NAMES = {
  en: {
    teams: ['Lions', 'Hawks'],
    pairs: ['Dana / Noa', 'Omer / Eli'],
    players: ['Dana Levi', 'Omer Katz', 'Noa Bar'],
  },
  he: {
    teams: ['אריות', 'נצים'],
    pairs: ['דנה / נועה', 'עומר / אלי'],
    players: ['דנה לוי', 'עומר כץ', 'נועה בר'],
  },
};
const POINTS_PER_GAME = 4;

let browser: PreviewBrowser;
beforeAll(async () => (browser = await startPreviewBrowser()));
afterAll(() => browser.close());

function readBoardTexts(page: Page, testId: RegExp, boardTestId = 'preview-board') {
  return findVisible(page, boardTestId).getByTestId(testId).allTextContents();
}

function readTvScores(page: Page) {
  return readBoardTexts(page, /^board-score-/, 'external-board');
}

async function fillFields(page: Page, texts: Record<string, string>) {
  for (const [testId, text] of Object.entries(texts)) await findVisible(page, testId).fill(text);
}

async function enterSideNames(page: Page, names: string[]) {
  for (const [sideIndex, name] of names.entries()) {
    await clickButtons(page, `side-${sideIndex}`);
    await fillFields(page, { 'side-name-input': name });
    await clickButtons(page, 'confirm-button');
  }
}

async function createTeam(page: Page, name: string, players: string[]) {
  await clickButtons(page, 'new-team-button');
  await fillFields(page, { 'team-name-input': name });
  await clickButtons(page, 'paste-roster-button');
  await fillFields(page, {
    'name-list-input': players.map((player, index) => `${index + 4} ${player}`).join('\n'),
  });
  await clickButtons(page, 'confirm-button', 'save-team-button');
}

async function scorePoints(page: Page, sideIndex: number, pointCount: number) {
  await findVisible(page, `score-button-${sideIndex}-1`).click({ clickCount: pointCount });
}

async function enterVisits(page: Page, ...totals: number[]) {
  for (const total of totals) {
    const digitButtons = [...String(total)].map((digit) => `digit-button-${digit}`);
    await clickButtons(page, ...digitButtons, 'enter-visit-button');
  }
}

async function selectLatestLogEntry(page: Page, sideName: string) {
  await page
    .getByTestId(/^log-title-/)
    .filter({ hasText: sideName })
    .first()
    .click();
}

async function setPageHidden(page: Page, isHidden: boolean) {
  await page.evaluate(`
    Object.defineProperty(document, 'hidden', { value: ${isHidden}, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));`);
}

async function endMatch(page: Page) {
  await clickButtons(page, 'end-match-button');
  return findVisible(page, 'report-result').textContent();
}

describe.each(['en', 'he'] as const)('from a fresh install in %s', (language) => {
  const { teams, pairs, players } = NAMES[language];
  let page: Page;
  let errors: string[];

  async function launchApp(showsTv = false) {
    ({ page, errors } = await browser.openPage({ language, showsTv, reducedMotion: 'reduce' }));
  }

  afterEach(async () => {
    await page.context().close();
    expect(errors).toEqual([]);
  });

  test('basketball on a TV survives a correction, a phone call and a force-quit, to overtime and a PDF', async () => {
    await launchApp(true);
    await page.clock.install({ time: START_EPOCH_MS });
    await clickButtons(page, 'teams-button');
    for (const team of teams) await createTeam(page, team, players);
    await clickButtons(page, 'back-button', 'new-match-button', 'sport-basketball');
    for (const [sideIndex, team] of teams.entries()) {
      await clickButtons(page, `side-${sideIndex}`);
      await findVisible(page, 'side-dialog').getByText(team, { exact: true }).click();
    }
    await clickButtons(page, 'player-credit-switch', 'start-match-button', 'clock-toggle-button');
    await clickButtons(page, 'score-button-0-3', 'credit-player-4', 'score-button-0-2');
    await clickButtons(page, 'credit-player-5');

    await page.clock.fastForward('02:01');
    await clickButtons(page, 'log-button');
    await selectLatestLogEntry(page, teams[0]);
    await clickButtons(page, 'correct-event-button', 'correction-side-1');
    await findVisible(page, 'correction-dialog').getByText(players[2]).click();
    await clickButtons(page, 'confirm-button');
    await clickButtons(page, 'back-button');
    expect(await readTvScores(page)).toEqual(['3', '2']);

    await setPageHidden(page, true);
    await page.clock.fastForward('01:00');
    await setPageHidden(page, false);
    await clickButtons(page, 'adjust-clock-button');
    await clickButtons(page, 'restore-background-reading-button');
    expect(await readBoardTexts(page, /^board-clock$/)).toEqual([expect.stringMatching(/7:\d\d/)]);

    await page.reload();
    await clickButtons(page, 'resume-button', 'score-button-1-1', 'credit-player-4');
    expect(await readTvScores(page)).toEqual(['3', '3']);

    for (let quarterIndex = 0; quarterIndex < 4; quarterIndex++) {
      await page.clock.fastForward('10:00');
      await findVisible(page, 'next-period-button').waitFor();
      await clickButtons(page, 'clock-toggle-button');
    }
    await clickButtons(page, 'score-button-1-2', 'credit-player-6');
    await page.clock.fastForward('05:00');
    expect(await endMatch(page)).toContain(teams[1]);
    expect(await readTvScores(page)).toEqual(['3', '5']);

    await clickButtons(page, 'share-button');
    expect(String(await downloadFile(page, 'share-pdf-button'))).toContain(players[2]);
  });

  test('padel doubles reopens a set that a wrong point had ended', async () => {
    await launchApp();
    await clickButtons(page, 'new-match-button', 'sport-padel');
    await enterSideNames(page, pairs);
    await clickButtons(page, 'start-match-button');
    await scorePoints(page, 0, 6 * POINTS_PER_GAME);
    await scorePoints(page, 1, 1);
    expect(await readBoardTexts(page, /^board-set-0-/)).toEqual(['6', '0']);

    await clickButtons(page, 'log-button');
    await selectLatestLogEntry(page, pairs[0]);
    await clickButtons(page, 'correct-event-button', 'correction-side-1');
    await clickButtons(page, 'confirm-button');
    await clickButtons(page, 'back-button');
    expect(await readBoardTexts(page, /^board-(games|score)-/)).toEqual(['5', '40', '0', '30']);

    await scorePoints(page, 0, 1 + 6 * POINTS_PER_GAME);
    expect(await endMatch(page)).toContain(pairs[0]);
  });

  test('catchball is joined at 12-9 in the second set and played to its result', async () => {
    await launchApp();
    await clickButtons(page, 'new-match-button', 'sport-catchball', 'start-match-button');
    await clickButtons(page, 'more-button');
    await clickButtons(page, 'menu-set-score');
    await fillFields(page, {
      'set-score-set1-0': '25',
      'set-score-set1-1': '20',
      'set-score-set2-0': '12',
      'set-score-set2-1': '9',
    });
    await clickButtons(page, 'confirm-button');
    expect(await readBoardTexts(page, /^board-score-/)).toEqual(['12', '9']);

    const pointButtonBox = await findVisible(page, 'score-button-0-1').boundingBox();
    await clickButtons(page, 'timeout-button-1');
    expect(await findVisible(page, 'score-button-0-1').boundingBox()).toEqual(pointButtonBox);

    await scorePoints(page, 0, 13);
    await endMatch(page);
    expect(await findVisible(page, 'report-score').textContent()).toMatch(/2\D+0/);
  });

  test('a T20 chase ends when the target is passed', async () => {
    await launchApp();
    await clickButtons(page, 'new-match-button', 'sport-cricket');
    await enterSideNames(page, teams);
    await clickButtons(page, 'start-match-button');
    await clickButtons(page, 'score-button-0-6', 'extra-button-wide');
    await clickButtons(page, 'score-button-0-0', 'score-button-0-4', 'end-period-button', 'confirm-button');
    await clickButtons(page, 'start-period-button', 'score-button-1-4', 'wicket-button');
    await clickButtons(page, 'dismissal-button-caught', 'extra-button-noBall', 'score-button-1-1');
    expect(await readBoardTexts(page, /^board-chase$/)).toEqual([expect.stringMatching(/6\D+118/)]);

    await clickButtons(page, 'score-button-1-6');
    expect(await endMatch(page)).toContain(teams[1]);
  });

  test('darts for three rotates the thrower and ends on a checkout', async () => {
    await launchApp();
    await clickButtons(page, 'new-match-button', 'sport-darts', 'add-side-button');
    await enterSideNames(page, players);
    await clickButtons(page, 'preset-oneLeg', 'start-match-button');
    await clickButtons(page, 'score-button-0-20', 'ring-button-treble', 'score-button-0-60');
    await clickButtons(page, 'score-button-0-5', 'entry-mode-button');
    await enterVisits(page, 180, 45, 60, 180, 26, 41);
    expect(await readBoardTexts(page, /^board-score-/)).toEqual(['315', '141', '430']);

    await enterVisits(page, 141);
    expect(await endMatch(page)).toContain(players[1]);
  });

  test('a blitz game is lost on time', async () => {
    await launchApp();
    await page.clock.install({ time: START_EPOCH_MS });
    await clickButtons(page, 'new-match-button', 'sport-chess', 'preset-blitz3');
    await enterSideNames(page, players.slice(0, 2));
    await clickButtons(page, 'start-match-button');
    await clickButtons(page, 'chess-half-1', 'chess-half-0', 'chess-half-1');
    await page.clock.fastForward('03:05');
    expect(await endMatch(page)).toContain(players[1]);
  });
});
