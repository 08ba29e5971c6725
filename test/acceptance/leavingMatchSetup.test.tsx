import { screen } from '@testing-library/react-native';
import { launchApp, pressButtons, typeText } from '../support/appHarness';

async function openMatchSetup() {
  await launchApp();
  await pressButtons('new-match-button', 'sport-basketball');
}

async function enterHomeName() {
  await pressButtons('side-0');
  typeText('side-name-input', 'Lions');
  await pressButtons('confirm-button');
}

test('an untouched set-up closes at once', async () => {
  await openMatchSetup();
  await pressButtons('back-button');
  expect(screen.getByTestId('sport-basketball')).toBeOnTheScreen();
});

test('leaving with an entered name asks first', async () => {
  await openMatchSetup();
  await enterHomeName();
  await pressButtons('back-button');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving with edited rules asks first', async () => {
  await openMatchSetup();
  await pressButtons('edit-rules-button', 'rule-periodCount-increase', 'apply-rules-button', 'back-button');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('Start opens Control without the question', async () => {
  await openMatchSetup();
  await enterHomeName();
  await pressButtons('start-match-button');
  expect(screen.getByTestId('score-button-0-2')).toBeOnTheScreen();
});
