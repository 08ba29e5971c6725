import { DAY_MS } from '../../../src/domain/core/durations';
import { abandonMatch } from '../../../src/domain/match/lifecycle';
import { getSport } from '../../../src/domain/sports/catalog';
import { clickButtons, findVisible } from '../../browser/previewBrowser';
import { createSides, MatchDriver, START_EPOCH_MS } from '../../support/MatchDriver';
import { createTeamSides, endMatch } from '../../support/savedTeams';
import { createClub, playClubMatch } from '../clubSeed';
import type { Scene } from '../scene';

function prepareClub(language) {
  const { teams, records } = createClub(language);
  const live = playClubMatch(language).recordActions({ type: 'clock_start' }).advanceTime(138_000);
  const abandoned = new MatchDriver(
    'volleyball',
    { sides: createTeamSides(teams[2], teams[3]) },
    START_EPOCH_MS - 2 * DAY_MS,
  );
  const darts = new MatchDriver('darts', { sides: createSides(5) }, START_EPOCH_MS - 9 * DAY_MS);
  const rules = { ...getSport('basketball').defaultRules, periodDurationMs: 480_000 };
  const preset = { id: 'club', sportId: 'basketball', name: teams[0].name, rules, createdAt: 0 };
  return {
    nowMs: live.nowMs,
    records: { ...records, 'preset:club': preset },
    matches: [
      live.session,
      endMatch(playClubMatch(language, 1)),
      abandonMatch(abandoned.session, abandoned.environment),
      endMatch(darts),
    ],
  };
}

function prepareBanners(language) {
  const sides = createTeamSides(...createClub(language).teams.slice(2));
  const drivers = [
    new MatchDriver('cricket', { sides }),
    new MatchDriver('chess'),
    new MatchDriver('race'),
    new MatchDriver('countdown'),
  ];
  return { matches: drivers.map((driver) => driver.session) };
}

function createScene(name: string, buttonIds: string[], continueOpening?: Scene['open']): Scene {
  return {
    name,
    prepare: prepareClub,
    async open(page, language) {
      await clickButtons(page, ...buttonIds);
      await continueOpening?.(page, language);
    },
  };
}

const BASKETBALL = ['new-match-button', 'sport-basketball'];
const RULES_EDITOR = [...BASKETBALL, 'preset-club', 'edit-rules-button'];
const openMatchMenu = (page) =>
  page
    .getByTestId(/^match-menu-/)
    .nth(1)
    .click();

export const scenes: Scene[] = [
  { name: 'home-empty' },
  createScene('home', []),
  { name: 'home-banners', prepare: prepareBanners },
  createScene('history', ['history-button']),
  createScene('history-no-results', ['history-button'], (page) =>
    findVisible(page, 'history-search').fill('zz'),
  ),
  createScene('history-menu', ['history-button'], openMatchMenu),
  createScene('history-delete', ['history-button'], (page) =>
    openMatchMenu(page).then(() => clickButtons(page, 'delete-match-button')),
  ),
  createScene('picker', ['new-match-button']),
  createScene('picker-no-results', ['new-match-button'], (page) =>
    findVisible(page, 'board-search').fill('zzz'),
  ),
  createScene('setup-teams', [...BASKETBALL, 'side-0', 'saved-side-team0', 'side-1', 'saved-side-team2']),
  createScene('setup-lanes', ['new-match-button', 'sport-race']),
  createScene('setup-timer', ['new-match-button', 'sport-roundTimer']),
  createScene('setup-side-saved', [...BASKETBALL, 'side-0']),
  createScene('setup-side-typed', [...BASKETBALL, 'side-0', 'side-tab-typed'], (page) =>
    findVisible(page, 'side-name-input').fill('7B'),
  ),
  createScene('rules-error', RULES_EDITOR, (page) => findVisible(page, 'rule-periodCount').fill('11')),
  createScene('rules-table', ['new-match-button', 'sport-chess', 'preset-classical', 'edit-rules-button']),
  createScene('rules-list', [
    'new-match-button',
    'sport-countdown',
    'edit-rules-button',
    'rule-signalReadingsMs-add',
  ]),
  createScene('rules-choice', [...RULES_EDITOR, 'rule-scoreTypes-0-kind']),
  createScene('rules-save-preset', [...RULES_EDITOR, 'save-preset-button']),
  createScene('rules-rename-preset', [...RULES_EDITOR, 'rename-preset-button']),
  createScene('rules-delete-preset', [...RULES_EDITOR, 'delete-preset-button']),
  createScene('setup-discard', [...BASKETBALL, 'preset-club', 'back-button']),
  createScene('rules-discard', [...RULES_EDITOR, 'rule-periodCount-increase', 'back-button']),
];
