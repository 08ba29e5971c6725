import { clickButtons, findVisible } from '../../browser/previewBrowser';
import { createPng } from '../../support/createPng';
import { endMatch } from '../../support/savedTeams';
import { createClub, playClubMatch } from '../clubSeed';
import type { Scene } from '../scene';

const PASTED_ROSTERS = {
  en: 'Lions roster\n#21 Tal Amir\nShir Golan, 30\n1000 Ben Ari',
  he: 'סגל האריות\n21 טל אמיר\nשיר גולן, 30\n1000 בן ארי',
};

function prepareClub(language) {
  const matches = [playClubMatch(language).session, endMatch(playClubMatch(language, 3, 2))];
  return { records: createClub(language).records, matches };
}

function createScene(name: string, ...buttonIds: string[]): Scene {
  return { name, prepare: prepareClub, open: (page) => clickButtons(page, ...buttonIds) };
}

function createEmptyScene(name: string, ...buttonIds: string[]): Scene {
  return { name, open: (page) => clickButtons(page, 'teams-button', ...buttonIds) };
}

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
  createScene('player-credit-keypad', 'resume-button', 'score-button-1-2', 'credit-digit-2'),
];
