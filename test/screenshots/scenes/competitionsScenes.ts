import type { Page } from 'playwright-core';
import type { Fixture } from '../../../src/domain/competitions/fixture';
import { SHEET_PRESETS } from '../../../src/domain/competitions/presets';
import { createRange } from '../../../src/domain/core/arrays';
import type { Language } from '../../../src/translations/translator';
import { clickButtons, findVisible } from '../../browser/previewBrowser';
import { CompetitionDriver, createCompetitionSeed } from '../../support/CompetitionDriver';
import { START_EPOCH_MS } from '../../support/MatchDriver';
import { LONG_NAMES, type Scene } from '../scene';

const TEAMS = {
  en: 'Lions,Hawks,Harbour United,Desert Foxes,North Stars,Valley Rovers,Red Kites,Old Town,Sharks,Pioneers,Comets,Wolves',
  he: 'אריות,נצים,הפועל הנמל,שועלי המדבר,כוכבי הצפון,מכבי העמק,דיות,העיר העתיקה,כרישים,חלוצים,שביטים,זאבים',
};
const PLAYERS = { en: 'Maya,Daniel,Noa,Oliver,Priya,Sam,Tom', he: 'מאיה,דניאל,נועה,אורי,שירה,סמי,תום' };
const TITLES = {
  en: { league: 'Winter League', knockout: 'City Cup', leaderboard: 'Sprint Day', sheet: 'Friday Yaniv' },
  he: { league: 'ליגת החורף', knockout: 'גביע העיר', leaderboard: 'יום ריצות', sheet: 'יניב של שישי' },
};
const SCHEDULE = { courtCount: 2, slotMinutes: 20, startEpochMs: START_EPOCH_MS };

type CreateDriver = (language: Language) => CompetitionDriver;

function getVariedScores({ slots }: Fixture): [number, number] {
  const [home, away] = slots.map(Number);
  return [(home * 7 + away * 3 + 2) % 5, (home + away * 5) % 4];
}

function getDecisiveScores(fixture: Fixture): [number, number] {
  const [home, away] = getVariedScores(fixture);
  return [home === away ? home + 1 : home, away];
}

function createDriver(
  kind: keyof typeof TITLES.en,
  language: Language,
  participantCount: number,
  overrides = {},
) {
  const names = (kind === 'league' || kind === 'knockout' ? TEAMS : PLAYERS)[language].split(',');
  const participants = createRange(participantCount).map((index) =>
    participantCount > names.length ? `${names[index % names.length]} ${index + 1}` : names[index],
  );
  return new CompetitionDriver(kind, participants, { name: TITLES[language][kind], ...overrides });
}

const createEmptyLeague: CreateDriver = (language) => createDriver('league', language, 5);
const createLeague: CreateDriver = (language) =>
  createDriver('league', language, 12)
    .playFixtures(39, getVariedScores)
    .recordEntry({ type: 'adjustment', participantIndex: 3, points: -1 });
const createFinishedLeague: CreateDriver = (language) =>
  createDriver('league', language, 4, { themeId: 'daylight' }).playFixtures(Infinity, getVariedScores);
const createGroups: CreateDriver = (language) =>
  createDriver('league', language, 12, {
    format: { groupCount: 3, qualifierCount: 8 },
    schedule: SCHEDULE,
  }).playFixtures(9, getVariedScores);
const createLongNameLeague: CreateDriver = (language) =>
  new CompetitionDriver('league', [...LONG_NAMES[language], ...TEAMS[language].split(',').slice(0, 4)], {
    name: LONG_NAMES[language][1],
    format: { isDoubleRoundRobin: true },
  }).playFixtures(27, (fixture) => [getVariedScores(fixture)[0] * 31, 88]);
const createEmptyKnockout: CreateDriver = (language) => createDriver('knockout', language, 5);
const createKnockout: CreateDriver = (language) =>
  new CompetitionDriver('knockout', [LONG_NAMES[language][0], ...TEAMS[language].split(',').slice(0, 6)], {
    name: TITLES[language].knockout,
    hasThirdPlaceMatch: true,
  }).playFixtures(4, getDecisiveScores);
const createFinishedKnockout: CreateDriver = (language) =>
  createDriver('knockout', language, 8, { hasThirdPlaceMatch: true }).playFixtures(
    Infinity,
    getDecisiveScores,
  );
const createLargeKnockout: CreateDriver = (language) =>
  createDriver('knockout', language, 128).playFixtures(70, getDecisiveScores);
const createEmptyLeaderboard: CreateDriver = (language) => createDriver('leaderboard', language, 4);
const createLeaderboard: CreateDriver = (language) =>
  createDriver('leaderboard', language, 6, {
    rules: { valueKind: 'time', order: 'lowest', aggregate: 'best' },
  }).enterRounds(
    [64_200, 61_850, 63_100, 70_040, 63_100, null],
    [62_900, 62_300, null, 68_770, 65_000, null],
  );
const createEmptySheet: CreateDriver = (language) => createDriver('sheet', language, 7);
const createSheet: CreateDriver = (language) =>
  createDriver('sheet', language, 4, { rules: SHEET_PRESETS.yaniv }).enterRounds(
    [0, 14, 22, 9],
    [31, 0, 12, 17],
    [19, 36, 0, 24],
    [-50, 8, 41, 0],
    [7, 25, 30, 13],
  );
const createFinishedSheet: CreateDriver = (language) => createSheet(language).enterRounds([12, 0, 99, 20]);

/** The competition's screen, after pressing `buttonIds`. */
function createScene(name: string, create: CreateDriver, ...buttonIds: string[]): Scene {
  return {
    name: `competition-${name}`,
    prepare: (language) => createCompetitionSeed(create(language)),
    open: (page, language) =>
      clickButtons(
        page,
        'competitions-button',
        `competition-card-${create(language).competition.id}`,
        ...buttonIds,
      ),
  };
}

function createBoardScene(name: string, create: CreateDriver): Scene {
  return { ...createScene(`${name}-board`, create, 'fullscreen-button'), kind: 'board' };
}

async function openSetup(page: Page, language: Language, boardId: string, ...buttonIds: string[]) {
  await clickButtons(page, 'competitions-button', 'new-competition-button', `new-${boardId}-button`);
  if (buttonIds.length === 0) return;
  await clickButtons(page, 'paste-participants-button');
  await findVisible(page, 'name-list-input').fill(TEAMS[language].split(',').slice(0, 6).join('\n'));
  await clickButtons(page, 'confirm-button', ...buttonIds);
}

function createSetupScene(name: string, boardId: string, ...buttonIds: string[]): Scene {
  return {
    name: `competition-setup-${name}`,
    open: (page, language) => openSetup(page, language, boardId, ...buttonIds),
  };
}

export const scenes: Scene[] = [
  { name: 'competition-list-empty', open: (page) => clickButtons(page, 'competitions-button') },
  {
    name: 'competition-list',
    prepare: (language) =>
      createCompetitionSeed(
        ...[createLeague, createFinishedKnockout, createLeaderboard, createSheet].map((create) =>
          create(language),
        ),
      ),
    open: (page) => clickButtons(page, 'competitions-button'),
  },
  createSetupScene('league', 'league'),
  createSetupScene('points', 'league', 'edit-points-button', 'tie-break-wins-add', 'schedule-switch'),
  createSetupScene('groups', 'league', 'rule-groupCount-increase', 'rule-qualifierCount-4'),
  createSetupScene('draw', 'knockout', 'draw-method-manual', 'draw-slot-7'),
  createSetupScene('sheet', 'scoreSheet', 'competition-preset-yaniv'),
  createScene('league-empty', createEmptyLeague),
  createScene('league-table', createLeague, 'tab-table'),
  createScene('league-long-names', createLongNameLeague, 'tab-table'),
  createScene('league-finished', createFinishedLeague),
  createScene('league-schedule', createGroups, 'tab-schedule'),
  createScene('league-result', createLongNameLeague, 'enter-next-button', 'confirm-button'),
  createScene('league-share', createLeague, 'share-competition-button'),
  createScene('schedule-share', createGroups, 'share-competition-button', 'share-subject-matches'),
  createScene('league-edit', createLeague, 'edit-competition-button'),
  createScene('knockout-empty', createEmptyKnockout),
  createScene('knockout-bracket', createKnockout, 'tab-bracket'),
  createScene('knockout-large', createLargeKnockout, 'tab-bracket'),
  createScene('knockout-finished', createFinishedKnockout),
  createScene(
    'knockout-correction',
    createFinishedKnockout,
    'tab-bracket',
    'fixture-k0-0-0-7',
    'result-delete-button',
  ),
  createScene('leaderboard-empty', createEmptyLeaderboard),
  createScene('leaderboard', createLeaderboard),
  createScene('sheet-empty', createEmptySheet),
  createScene('sheet-round', createSheet, 'enter-next-button'),
  createScene('sheet-finished', createFinishedSheet),
  createBoardScene('league', createLeague),
  createBoardScene('league-long-names', createLongNameLeague),
  createBoardScene('league-finished', createFinishedLeague),
  createBoardScene('groups', createGroups),
  createBoardScene('knockout-empty', createEmptyKnockout),
  createBoardScene('knockout', createKnockout),
  createBoardScene('knockout-large', createLargeKnockout),
  createBoardScene('knockout-finished', createFinishedKnockout),
  createBoardScene('leaderboard', createLeaderboard),
  createBoardScene('sheet', createSheet),
  createBoardScene('sheet-empty', createEmptySheet),
];
