import { act, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { PAGE_DURATION_MS } from '../../src/boards/competitions/CompetitionBoard';
import { createRange } from '../../src/domain/core/arrays';
import { advanceTime, pressButtons, resizeWindow, typeText } from '../support/appHarness';
import { CompetitionDriver } from '../support/CompetitionDriver';
import { openCompetition, readTexts, saveScores } from '../support/competitionHarness';

const TV = { width: 1920, height: 1080 };

async function showOnTv(driver: CompetitionDriver) {
  const device = await openCompetition(driver);
  act(() => device.connectDisplay(TV));
  return device;
}

/** The texts with `testId` on each of the TV's next `pageCount` pages. */
async function readTvPages(driver: CompetitionDriver, testId: string, pageCount: number) {
  const device = await showOnTv(driver);
  const pages: string[][] = [];
  while (pages.length < pageCount) {
    pages.push(readTexts(testId, 'external-board'));
    await advanceTime(device, PAGE_DURATION_MS);
  }
  return pages;
}

describe('the TV', () => {
  it('shows a new result in the standings', async () => {
    await showOnTv(new CompetitionDriver('league', ['Lions', 'Hawks']));
    await pressButtons('enter-next-button');
    await saveScores('0', '2');
    expect(readTexts('board-row-name', 'external-board')).toEqual(['Hawks', 'Lions']);
  });

  it('shows the champion as soon as the final is decided', async () => {
    const device = await showOnTv(new CompetitionDriver('knockout', ['Lions', 'Hawks']));
    await advanceTime(device, PAGE_DURATION_MS);
    await pressButtons('enter-next-button');
    await saveScores('0', '2');
    expect(screen.getByTestId('external-board')).toHaveTextContent(/champion/i);
  });

  it('pages through a table of 16 teams', async () => {
    const pages = await readTvPages(new CompetitionDriver('league', 16), 'board-row-name', 3);
    expect(pages.flat()).toEqual(createRange(16).map((index) => `Team ${index + 1}`));
  });

  it('draws the names of a table of 16 teams at 8% of its height', async () => {
    await showOnTv(new CompetitionDriver('league', 16));
    const [name] = within(screen.getByTestId('external-board')).getAllByTestId('board-row-name');
    expect(Math.round(StyleSheet.flatten(name.props.style).fontSize)).toBe(Math.round(TV.height * 0.08));
  });

  it('cycles through the groups', async () => {
    const league = new CompetitionDriver('league', 12, { format: { groupCount: 3 } });
    const pages = await readTvPages(league, 'board-subtitle', 4);
    expect(pages.flat()).toEqual(['Group A', 'Group B', 'Group C', 'Group A']);
  });

  it('follows the table with the schedule', async () => {
    const schedule = { courtCount: 2, slotMinutes: 20, startEpochMs: 0 };
    const pages = await readTvPages(new CompetitionDriver('league', 4, { schedule }), 'board-subtitle', 2);
    expect(pages).toEqual([[], ['Schedule']]);
  });

  it('pages through the sections of a large bracket', async () => {
    const pages = await readTvPages(new CompetitionDriver('knockout', 32), 'bracket-name', 8);
    expect(new Set(pages.flat()).size).toBe(32);
  });

  it('shows all three byes of five entrants over its pages', async () => {
    const pages = await readTvPages(new CompetitionDriver('knockout', 5), 'bracket-bye', 2);
    expect(pages.flat()).toEqual(Array(3).fill('Bye'));
  });

  it('lists a round of 64 as fixtures, without its byes', async () => {
    const pages = await readTvPages(new CompetitionDriver('knockout', 34), 'board-fixture-name', 2);
    expect(pages).toEqual(Array(2).fill(['Team 32', 'Team 33', 'Team 31', 'Team 34']));
  });

  it('tells a bye from an undecided opponent', async () => {
    await showOnTv(new CompetitionDriver('knockout', 3));
    expect(readTexts('bracket-bye', 'external-board')).toEqual(['Bye']);
    expect(readTexts('bracket-undecided', 'external-board')).toEqual(['To be decided']);
  });

  it('announces the champion', async () => {
    await showOnTv(new CompetitionDriver('knockout', 4).playFixtures());
    expect(readTexts('board-champion', 'external-board')).toEqual(['Champion']);
  });

  it('switches from a live match to the standings on request', async () => {
    await showOnTv(new CompetitionDriver('league', 2));
    await pressButtons('play-next-button', 'back-button', 'show-on-tv-button');
    expect(readTexts('board-row-name', 'external-board')).toEqual(['Team 1', 'Team 2']);
  });
});

it('keeps a typed score while the phone is turned and turned back', async () => {
  await openCompetition(new CompetitionDriver('league', 2));
  await pressButtons('enter-next-button');
  typeText('result-score-0', '7');
  await resizeWindow(844, 390);
  expect(screen.getByTestId('fullscreen-board')).toBeOnTheScreen();
  await resizeWindow(390, 844);
  expect(screen.getByTestId('result-score-0')).toHaveDisplayValue('7');
});

describe('a large competition', () => {
  it('opens a bracket of 128 with one section rendered', async () => {
    await openCompetition(new CompetitionDriver('knockout', 128));
    await pressButtons('tab-bracket');
    expect(screen.getAllByTestId('bracket-section')).toHaveLength(1);
  });

  it('opens a sheet of 100 rounds with a screenful rendered', async () => {
    await openCompetition(new CompetitionDriver('sheet', 2).enterRounds(...Array(100).fill([1, 2])));
    expect(screen.getAllByTestId(/^sheet-round-/).length).toBeLessThan(20);
  });
});

it.each(['league', 'knockout', 'leaderboard', 'sheet'] as const)(
  'shares a %s as an image, text and CSV',
  async (kind) => {
    const device = await openCompetition(new CompetitionDriver(kind, ['Lions', 'Hawks']));
    await pressButtons('share-competition-button');
    for (const format of ['image', 'text', 'csv']) {
      await pressButtons(`share-${format}-button`);
      await advanceTime(device, 100);
    }
    expect(device.sharedFiles.map((file) => file.mimeType)).toEqual(['image/png', 'text/csv']);
    expect(device.sharedTexts).toEqual([expect.stringContaining('Hawks')]);
  },
);
