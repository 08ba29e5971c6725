import { screen } from '@testing-library/react-native';
import { PING_QUEUE_KEY } from '../../src/usageStats/pingQueue';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeStatsClient } from '../fakes/FakeStatsClient';
import { launchApp, pressButtons, readBoardScores, startNewMatch } from '../support/appHarness';

it('sends nothing and empties the queue once statistics are switched off', async () => {
  const statsClient = new FakeStatsClient('timeOut');
  const device = await launchApp(new FakeDevice({ statsClient }));
  expect(device.storage.items.has(PING_QUEUE_KEY)).toBe(true);

  await pressButtons('settings-button', 'usageStatsOn-switch', 'back-button');
  await pressButtons('new-match-button', 'sport-basketball', 'start-match-button');

  expect(screen.getByTestId('preview-board')).toBeOnTheScreen();
  expect(statsClient.calls).toMatchObject([{ ping: { event: 'app_open' }, signal: { aborted: true } }]);
  expect(device.storage.items.has(PING_QUEUE_KEY)).toBe(false);
});

it('keeps scoring while the statistics server does not answer', async () => {
  await startNewMatch(
    'basketball',
    undefined,
    new FakeDevice({ statsClient: new FakeStatsClient('timeOut') }),
  );

  await pressButtons('score-button-0-2');

  expect(readBoardScores()).toEqual(['2', '0']);
});
