import type { Page } from 'playwright-core';
import { createRange } from '../../../src/domain/core/arrays';
import { createEndAction } from '../../../src/domain/match/outcome';
import { createMatchFile } from '../../../src/fileFormats/matchFile';
import type { Language } from '../../../src/translations/translator';
import { pickFile } from '../../browser/browserFiles';
import { clickButtons, findVisible } from '../../browser/previewBrowser';
import { recordDeliveries } from '../../support/cricketNotation';
import { createSides, MatchDriver } from '../../support/MatchDriver';
import { playBasketballGame } from '../../support/playBasketballGame';
import { playGames, playToTiebreak } from '../../support/playGames';
import { playRallies } from '../../support/playRallies';
import { createFullSeed, launchSeededStores } from '../../support/transferDevice';
import { LONG_NAMES, TEAM_NAMES, type Scene } from '../scene';

type PlayMatch = (language: Language) => MatchDriver;

const LANE_NAMES = { en: 'Lane', he: 'מסלול' };

const playBasketball: PlayMatch = (language) =>
  playBasketballGame(createSides(2, TEAM_NAMES[language]), language);

const playTennis: PlayMatch = (language) => {
  const driver = playGames(
    new MatchDriver('tennis', { sides: createSides(2, LONG_NAMES[language]) }),
    '0101010100',
  );
  playRallies(playToTiebreak(driver), '010101010111');
  return playGames(driver, '10110111').recordActions(createEndAction());
};

const playCricket: PlayMatch = (language) => {
  const driver = new MatchDriver('cricket', {
    sides: createSides(2, TEAM_NAMES[language]),
    rules: { overCount: 5 },
  });
  const repeatOver = (over: string) => Array(5).fill(over).join(' ');
  return recordDeliveries(
    driver,
    `${repeatOver('6 4 0W 6 4 2')} | ${repeatOver('6 6 4 0W 4 1')}`,
  ).recordActions(createEndAction());
};

const playRace: PlayMatch = (language) => {
  const sides = createSides(
    10,
    createRange(10).map((index) => `${LANE_NAMES[language]} ${index + 1}`),
  );
  const driver = new MatchDriver('race', { sides, rules: { lapCount: 4 } }).recordActions({
    type: 'clock_start',
  });
  for (let lapIndex = 0; lapIndex < 4; lapIndex++) {
    driver.advanceTime(61_000);
    for (const sideIndex of [3, 4, 1, 5, 2, 9, 0, 7, 6, 8])
      driver.advanceTime(370 + 230 * lapIndex).recordActions({ type: 'lap', sideIndex });
  }
  return driver.recordActions(createEndAction());
};

const playCountdown: PlayMatch = () =>
  new MatchDriver('countdown')
    .recordActions({ type: 'clock_start' })
    .advanceTime(3_600_000)
    .recordActions(createEndAction());

function createReportScene(name: string, playMatch: PlayMatch, ...buttonIds: string[]): Scene {
  return {
    name: `report-${name}`,
    prepare(language) {
      const { session, nowMs } = playMatch(language);
      return { matches: [session], nowMs };
    },
    async open(page) {
      await page.getByTestId(/^match-card-/).click();
      await clickButtons(page, ...buttonIds);
    },
  };
}

function createImportScene(
  name: string,
  createFile: (language: Language) => Promise<Uint8Array>,
  testId: string,
): Scene {
  return {
    name: `report-${name}`,
    async open(page: Page, language) {
      await pickFile(page, 'import-button', await createFile(language));
      await findVisible(page, testId).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  createReportScene('summary', playBasketball),
  createReportScene('players', playBasketball, 'report-tab-players'),
  createReportScene('log', playBasketball, 'report-tab-log'),
  createReportScene('rules', playBasketball, 'report-tab-rules'),
  createReportScene('video', playBasketball, 'video-button', 'confirm-button'),
  createReportScene('long-names', playTennis),
  createReportScene('race', playRace),
  createReportScene('countdown', playCountdown),
  createReportScene('share', playBasketball, 'share-button'),
  createReportScene('share-cricket', playCricket, 'share-button'),
  createReportScene('share-race', playRace, 'share-button'),
  createImportScene(
    'imported',
    (language) => createMatchFile({ ...playCricket(language).session, crests: new Map() }),
    'read-only-notice',
  ),
  createImportScene('refused', async () => Buffer.from('not a match file'), 'import-result-dialog'),
  createImportScene(
    'restore',
    async () => (await launchSeededStores(createFullSeed())).createBackupBytes(),
    'restore-dialog',
  ),
];
