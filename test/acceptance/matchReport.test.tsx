import { screen, within } from '@testing-library/react-native';
import { getSport } from '../../src/domain/sports/catalog';
import { FakeDevice } from '../fakes/FakeDevice';
import {
  launchApp,
  pressButtons,
  readBoardScores,
  readStoredMatches,
  relaunchApp,
  typeText,
} from '../support/appHarness';
import { createSides, MatchDriver, START_EPOCH_MS } from '../support/MatchDriver';
import { createCreditedMatch, DANA, endMatch, recordCredited } from '../support/savedTeams';

/** Lions 5, Hawks 2. Its three baskets are 30 seconds apart. */
function playMatch() {
  const driver = recordCredited(createCreditedMatch(), DANA, { type: 'score', value: 2 });
  driver.advanceTime(30_000).recordActions({ type: 'score', sideIndex: 1, value: 2 }).advanceTime(30_000);
  return endMatch(recordCredited(driver, DANA, { type: 'score', value: 3 }));
}

async function openReport(session = playMatch()) {
  const device = await launchApp(new FakeDevice(), { matches: [session] });
  await pressButtons(`match-card-${session.match.id}`);
  return { device, matchId: session.match.id };
}

async function alignVideo(minutes: string, seconds: string) {
  typeText('video-position-minutes', minutes);
  typeText('video-position-seconds', seconds);
  await pressButtons('confirm-button');
}

test('opens on Retry after storage could not be read', async () => {
  const session = playMatch();
  const { storage } = await launchApp(new FakeDevice(), { matches: [session] });
  storage.shouldFailRead = true;
  await pressButtons(`match-card-${session.match.id}`);
  storage.shouldFailRead = false;
  await pressButtons('retry-loading-button');
  expect(screen.getByTestId('report-score')).toHaveTextContent('5 – 2');
});

test('shows the final score, the period scores and the lead chart', async () => {
  await openReport();
  expect(screen.getByTestId('report-score')).toHaveTextContent('5 – 2');
  expect(screen.getByLabelText('Hawks, Q1, 2')).toBeOnTheScreen();
  expect(screen.getByTestId('lead-chart')).toHaveTextContent(/biggest lead 3/);
});

test('lists what each player was credited with', async () => {
  await openReport();
  await pressButtons('report-tab-players');
  expect(screen.getByLabelText('#7 Dana Levi, Points, 5')).toBeOnTheScreen();
});

test('shows the rules of the match after their preset was changed', async () => {
  const rules = { ...getSport('tennis').defaultRules, setsToWin: 2 };
  const preset = { id: 'club', sportId: 'tennis', name: 'Club', rules, createdAt: START_EPOCH_MS };
  const device = await launchApp(new FakeDevice(), { records: { 'preset:club': preset } });
  await pressButtons('new-match-button', 'sport-tennis', 'preset-club', 'start-match-button');
  await pressButtons('more-button', 'menu-end-match', 'confirm-button', 'play-again-button');
  await pressButtons(
    'preset-club',
    'edit-rules-button',
    'rule-setsToWin-increase',
    'save-preset-button',
    'confirm-button',
  );
  expect(JSON.parse(device.storage.items.get('preset:club')).data.rules.setsToWin).toBe(3);

  await relaunchApp(device);
  const [{ match }] = await readStoredMatches(device);
  await pressButtons(`match-card-${match.id}`, 'report-tab-rules');
  expect(screen.getAllByTestId('report-rule')[0]).toHaveTextContent('Sets to win2');
});

test('lists a race in finishing order', async () => {
  const driver = new MatchDriver('race', { sides: createSides(4, ['Ann', 'Ben', 'Cat', 'Dan']) });
  driver.recordActions({ type: 'clock_start' });
  for (const sideIndex of [2, 0, 3, 1]) driver.advanceTime(10_000).recordActions({ type: 'lap', sideIndex });
  await openReport(endMatch(driver));
  expect(screen.getByTestId('report-score')).toHaveTextContent(/Cat.*Ann.*Dan.*and 1 more/);
});

test('names a board without sides in place of a score', async () => {
  await openReport(endMatch(new MatchDriver('countdown')));
  expect(within(screen.getByTestId('report-score')).getByText('Countdown')).toBeOnTheScreen();
});

test('Play again offers the same teams', async () => {
  const { device } = await openReport();
  await pressButtons('play-again-button', 'start-match-button');
  const [, rematch] = await readStoredMatches(device);
  expect(rematch.match.sides.map((side) => side.teamSnapshot.name)).toEqual(['Lions', 'Hawks']);
});

test('reopening returns to Control with the score', async () => {
  await openReport();
  await pressButtons('report-reopen-button', 'confirm-button');
  expect(readBoardScores()).toEqual(['5', '2']);
});

test('deleting removes the match only after confirmation', async () => {
  const { device } = await openReport();
  await pressButtons('report-delete-button', 'cancel-button');
  expect(await readStoredMatches(device)).toHaveLength(1);
  await pressButtons('report-delete-button', 'confirm-button');
  expect(await readStoredMatches(device)).toHaveLength(0);
});

describe('video alignment', () => {
  test('gives every event its position, and keeps it after a relaunch', async () => {
    const { device, matchId } = await openReport();
    await pressButtons('video-button');
    await alignVideo('2', '5');
    await relaunchApp(device);
    await pressButtons(`match-card-${matchId}`, 'report-tab-log');
    expect([1, 2, 3].map((seq) => screen.getByTestId(`log-video-${seq}`).props.children)).toEqual([
      '2:05',
      '2:35',
      '3:05',
    ]);
  });

  test('can start from an event of the log', async () => {
    await openReport();
    await pressButtons('report-tab-log', 'log-entry-3', 'video-here-button');
    await alignVideo('10', '0');
    expect(screen.getByTestId('log-video-1')).toHaveTextContent('9:00');
  });

  test('explains an invalid position and stays open', async () => {
    await openReport();
    await pressButtons('video-button');
    await alignVideo('2', '75');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter minutes, and seconds from 0 to 59.');
  });

  test('can be removed', async () => {
    const session = playMatch();
    await openReport({ ...session, match: { ...session.match, videoStartEpochMs: START_EPOCH_MS } });
    await pressButtons('video-button', 'video-remove-button', 'report-tab-log');
    expect(screen.queryByTestId('log-video-1')).toBeNull();
  });
});
