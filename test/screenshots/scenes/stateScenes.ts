import type { Page } from 'playwright-core';
import { READ_FAULT_KEY } from '../../../dev/standIns/browserStorage';
import { createRange } from '../../../src/domain/core/arrays';
import { pickFile } from '../../browser/browserFiles';
import { clickButtons, findVisible } from '../../browser/previewBrowser';
import { createCompetitionSeed, CompetitionDriver } from '../../support/CompetitionDriver';
import { endMatch } from '../../support/savedTeams';
import { createClub, playClubMatch } from '../clubSeed';
import type { Scene } from '../scene';

type ReadFault = 'stall' | 'fail';

/** More than launch loads, so that a screen which needs every match reads the storage. */
const MATCH_COUNT = 21;

const league = new CompetitionDriver('league', 4);

function prepareClub(language) {
  const records = { ...createClub(language).records, ...createCompetitionSeed(league).records };
  return {
    records,
    matches: createRange(MATCH_COUNT).map((daysAgo) => endMatch(playClubMatch(language, daysAgo))),
  };
}

function setReadFault(page: Page, fault: ReadFault) {
  return page.evaluate(`sessionStorage.setItem('${READ_FAULT_KEY}', '${fault}')`);
}

/** `state-<name>-loading` and `state-<name>-read-failure`: storage stalls or fails before `open`. */
function createReadScenes(name: string, open: (page: Page) => Promise<unknown>): Scene[] {
  const createScene = (suffix: string, fault: ReadFault): Scene => ({
    name: `state-${name}-${suffix}`,
    prepare: prepareClub,
    async open(page) {
      await setReadFault(page, fault);
      await open(page);
      if (fault === 'stall') await findVisible(page, 'loading-state').waitFor();
    },
  });
  return [createScene('loading', 'stall'), createScene('read-failure', 'fail')];
}

const TEAM_EDITOR = ['teams-button', 'team-card-team0'];

export const scenes: Scene[] = [
  ...createReadScenes('history', async (page) => {
    await clickButtons(page, 'history-button');
    await findVisible(page, 'history-search').fill('2026');
  }),
  ...createReadScenes('report', (page) =>
    page
      .getByTestId(/^match-card-/)
      .first()
      .click(),
  ),
  ...createReadScenes('player-stats', (page) => clickButtons(page, 'teams-button', 'player-stats-button')),
  ...createReadScenes('competitions', (page) => clickButtons(page, 'competitions-button')),
  {
    name: 'state-save-failure',
    prepare: prepareClub,
    async open(page) {
      await page.evaluate(
        'Storage.prototype.setItem = () => { throw new Error("simulated full disk"); }; undefined',
      );
      await clickButtons(page, 'settings-button', 'sound-switch');
      await findVisible(page, 'save-error').waitFor();
    },
  },
  { name: 'state-unreadable-record', prepare: () => ({ records: { 'team:damaged': { name: 7 } } }) },
  {
    name: 'state-crest-refused',
    prepare: prepareClub,
    async open(page) {
      await clickButtons(page, ...TEAM_EDITOR);
      // The preview's picker reports a file that is no image as a refusal.
      await pickFile(page, 'pick-crest-button', Buffer.from('no image'));
      await findVisible(page, 'crest-note').waitFor();
    },
  },
  {
    name: 'state-dialog-discard',
    prepare: prepareClub,
    async open(page) {
      await clickButtons(page, ...TEAM_EDITOR, 'player-row-0');
      await findVisible(page, 'player-number-input').fill('44');
      await clickButtons(page, 'dialog-close-button');
    },
  },
  {
    name: 'state-recovery',
    async open(page) {
      await setReadFault(page, 'fail');
      await page.reload();
      await findVisible(page, 'recovery-screen').waitFor();
    },
  },
  { name: 'state-idle-tv', kind: 'tv' },
];
