import { clickButtons, findVisible } from '../../browser/previewBrowser';
import { createPng } from '../../support/createPng';
import { recordDeliveries } from '../../support/cricketNotation';
import { MatchDriver } from '../../support/MatchDriver';
import { createTeamSides, endMatch, recordCredited } from '../../support/savedTeams';
import { createClub, playClubMatch } from '../clubSeed';
import type { Scene } from '../scene';

const PASTED_ROSTERS = {
  en: 'Lions roster\n#21 Tal Amir\nShir Golan, 30\n1000 Ben Ari',
  he: 'סגל האריות\n21 טל אמיר\nשיר גולן, 30\n1000 בן ארי',
};

function prepareClub(language) {
  const ended = endMatch(playClubMatch(language, 3, 2));
  const matches = [playClubMatch(language).session, { ...ended, match: { ...ended.match, id: 'ended' } }];
  return { records: createClub(language).records, matches };
}

function createScene(name: string, ...buttonIds: string[]): Scene {
  return { name, prepare: prepareClub, open: (page) => clickButtons(page, ...buttonIds) };
}

function createEmptyScene(name: string, ...buttonIds: string[]): Scene {
  return { name, open: (page) => clickButtons(page, 'teams-button', ...buttonIds) };
}

/** Control for a match of `sportId` whose away side has the roster. */
function createAwayScene(name: string, sportId, playMatch, ...buttonIds: string[]): Scene {
  return {
    name,
    prepare(language) {
      const { teams, roster, records } = createClub(language);
      const driver = new MatchDriver(sportId, {
        sides: createTeamSides(teams[1], teams[0]),
        playerCreditOn: true,
      });
      playMatch(driver, roster);
      return { records, matches: [driver.session] };
    },
    open: (page) => clickButtons(page, 'resume-button', ...buttonIds),
  };
}

function bowlOvers(driver, roster) {
  for (const playerIndex of [0, 1, 0, 1, 0, 2, 0])
    recordDeliveries(
      recordCredited(driver, roster[playerIndex], { type: 'bowler', sideIndex: 1 }),
      '0 1 4 0 2 0',
    );
}

const CREDITED_SETUP = [
  'new-match-button',
  'sport-basketball',
  'side-0',
  'saved-side-team0',
  'player-credit-switch',
  'line-up-0',
  'line-up-player-player1',
];
const ENDED_REPORT = ['match-card-ended', 'report-tab-players'];
const TEAM_EDITOR = ['teams-button', 'team-card-team0'];

export const scenes: Scene[] = [
  createEmptyScene('teams-empty'),
  createEmptyScene('teams-individuals-empty', 'teams-tab-players'),
  createEmptyScene('team-editor-new', 'new-team-button', 'save-team-button'),
  createEmptyScene('player-stats-empty', 'player-stats-button'),
  createScene('teams', 'teams-button'),
  createScene('teams-individuals', 'teams-button', 'teams-tab-players'),
  createScene('team-editor', ...TEAM_EDITOR),
  createScene('team-editor-color', ...TEAM_EDITOR, 'team-colorPrimary-button'),
  createScene('team-editor-player', ...TEAM_EDITOR, 'player-row-0'),
  createScene('team-editor-delete', ...TEAM_EDITOR, 'delete-team-button'),
  {
    name: 'team-editor-paste',
    prepare: prepareClub,
    async open(page, language) {
      await clickButtons(page, ...TEAM_EDITOR, 'paste-roster-button');
      await findVisible(page, 'name-list-input').fill(PASTED_ROSTERS[language]);
    },
  },
  {
    name: 'team-editor-crest',
    prepare: prepareClub,
    async open(page) {
      await clickButtons(page, ...TEAM_EDITOR);
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clickButtons(page, 'pick-crest-button'),
      ]);
      await fileChooser.setFiles({
        name: 'crest.png',
        mimeType: 'image/png',
        buffer: Buffer.from(createPng('#1E3A8A', 128)),
      });
      await findVisible(page, 'remove-crest-button').waitFor();
    },
  },
  createScene('player-stats', 'teams-button', 'player-stats-button'),
  createScene('player-credit', 'resume-button', 'score-button-0-1', 'credit-player-7', 'score-button-0-1'),
  createAwayScene('player-credit-goal', 'football', () => {}, 'score-button-1-1'),
  createAwayScene(
    'player-credit-own-goal',
    'football',
    () => {},
    'score-button-0-1',
    'credit-alternative-button',
  ),
  createAwayScene('player-credit-bowler', 'cricket', bowlOvers),
  createScene('line-up-dialog', ...CREDITED_SETUP),
  createScene('line-up-setup', ...CREDITED_SETUP, 'confirm-button'),
  createScene('line-up-report', ...ENDED_REPORT),
  createScene('line-up-report-dialog', ...ENDED_REPORT, 'line-up-0'),
  {
    name: 'unreadable-data',
    prepare: () => ({ records: { 'match:damaged': {}, 'staleSummary:damaged': true } }),
    open: (page) => clickButtons(page, 'settings-button', 'delete-unreadable-button'),
  },
  createScene('player-credit-keypad', 'resume-button', 'score-button-1-2', 'credit-digit-2'),
];
