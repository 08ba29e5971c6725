import { screen } from '@testing-library/react-native';
import { COMPETITION_BOARD_IDS } from '../../src/domain/core/boardIds';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchApp, pressButtons, typeText } from '../support/appHarness';
import { CompetitionDriver } from '../support/CompetitionDriver';
import { openCompetition, pasteNames, readTexts, reopenCompetition } from '../support/competitionHarness';

async function openSetup(boardId: string, seed = {}) {
  const device = await launchApp(new FakeDevice(), seed);
  await pressButtons('competitions-button', 'new-competition-button', `new-${boardId}-button`);
  return device;
}

it.each(COMPETITION_BOARD_IDS)('starts the %s board from the picker without typing', async (boardId) => {
  await launchApp();
  await pressButtons('new-match-button', `sport-${boardId}`, 'start-match-button', 'fullscreen-button');
  expect(screen.getByTestId('fullscreen-board')).toBeOnTheScreen();
});

it('includes a typed name that was not added yet', async () => {
  await openSetup('leaderboard');
  await pasteNames(['Maya', 'Class 7']);
  typeText('participant-name-input', 'Noa');
  await pressButtons('start-match-button');
  expect(readTexts('row-name')).toEqual(['Maya', 'Class 7', 'Noa']);
});

it('refuses a name that is already in the list', async () => {
  await openSetup('league');
  await pasteNames(['Lions']);
  typeText('participant-name-input', 'lions');
  await pressButtons('add-participant-button');
  expect(screen.getByText('That name is already in the list.')).toBeOnTheScreen();
});

it('stays on the form and marks a rule that is out of range', async () => {
  await openSetup('league');
  typeText('rule-groupCount', '3');
  await pressButtons('start-match-button');
  expect(screen.getByTestId('rule-groupCount-error')).toBeOnTheScreen();
});

it('plays a manual draw as it was arranged', async () => {
  await openSetup('knockout');
  await pressButtons('draw-method-manual', 'draw-slot-1', 'draw-slot-2', 'start-match-button', 'tab-bracket');
  expect(readTexts('bracket-name')).toEqual(['Team 1', 'Team 2', 'Team 4', 'Team 3']);
});

it('keeps working after a saved team is deleted', async () => {
  const team = {
    id: 'lions',
    name: 'Lions',
    colorPrimary: '#DC2626',
    colorSecondary: '#FFFFFF',
    createdAt: 0,
    updatedAt: 0,
  };
  const device = await openSetup('league', { records: { 'team:lions': team } });
  await pressButtons('saved-participants-button', 'saved-participant-lions', 'confirm-button');
  typeText('participant-name-input', 'Hawks');
  await pressButtons('start-match-button');
  await device.storage.removeItems(['team:lions']);
  await reopenCompetition(device);
  await pressButtons('play-next-button');
  expect(readTexts('board-score-0', 'preview-board')).toEqual(['0']);
});

it('ranks again when the tie-breaks are reordered', async () => {
  await openCompetition(new CompetitionDriver('league', 4).enterScore(0, 2, 20, 19).enterScore(1, 3, 18, 10));
  await pressButtons('edit-competition-button', 'edit-points-button', 'tie-break-scored-up');
  await pressButtons('save-competition-button', 'tab-table');
  expect(readTexts('row-name').slice(0, 2)).toEqual(['Team 1', 'Team 2']);
});

it('offers no way to remove a participant once play has started', async () => {
  await openCompetition(new CompetitionDriver('league', 4).playFixtures(1));
  await pressButtons('edit-competition-button');
  expect(screen.queryByTestId('participant-0-remove')).toBeNull();
});

it('deletes a competition after a question', async () => {
  const device = await openCompetition(new CompetitionDriver('league', 4));
  await pressButtons('edit-competition-button', 'delete-competition-button', 'confirm-button');
  expect(screen.getByTestId('no-competitions')).toBeOnTheScreen();
  expect(await device.storage.getAllKeys()).not.toContain('competition:league-1');
});

it('brings the picker to exactly 37 boards', async () => {
  await launchApp();
  await pressButtons('new-match-button');
  expect(new Set(screen.getAllByTestId(/^sport-/).map((tile) => tile.props.testID)).size).toBe(37);
});
