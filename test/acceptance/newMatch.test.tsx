import { screen } from '@testing-library/react-native';
import { launchApp, pressButtons, readStoredMatches } from '../support/appHarness';

test('Start opens Control with default sides and player credit off', async () => {
  const device = await launchApp();
  await pressButtons('new-match-button', 'sport-volleyball', 'start-match-button');
  const [{ match }] = await readStoredMatches(device);
  expect(screen.getByTestId('undo-button')).toBeOnTheScreen();
  expect(match).toMatchObject({
    playerCreditOn: false,
    sides: [{ teamSnapshot: { name: 'Home' } }, { teamSnapshot: { name: 'Away' } }],
  });
});
