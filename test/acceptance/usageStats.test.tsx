import { screen } from '@testing-library/react-native';
import { createStatsClient } from '../../src/adapters/native/statsClient';
import { PING_QUEUE_KEY } from '../../src/usageStats/pingQueue';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeStatsClient } from '../fakes/FakeStatsClient';
import { launchApp, pressButtons, readBoardScores, startNewMatch } from '../support/appHarness';
import { pressToShareFile, pressToShareText } from '../support/waitForTransfer';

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

describe('a full match with every export', () => {
  const { fetch, XMLHttpRequest, WebSocket } = globalThis;

  afterEach(() => Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket }));

  it('makes no request but the two pings', async () => {
    const network = {
      fetch: jest.fn(async () => ({ status: 204 })),
      XMLHttpRequest: jest.fn(),
      WebSocket: jest.fn(),
    };
    Object.assign(globalThis, network);
    const statsClient = createStatsClient('https://stats.example.com');

    const device = await startNewMatch('basketball', undefined, new FakeDevice({ statsClient }));
    await pressButtons('clock-toggle-button', 'score-button-0-3', 'score-button-1-2', 'undo-button');
    await pressButtons('more-button', 'menu-end-match', 'confirm-button', 'share-button');
    await pressToShareText(device);
    for (const format of ['image', 'pdf', 'csv', 'matchFile']) {
      await pressToShareFile(device, `share-${format}-button`);
    }

    const sender = { installId: expect.any(String), appVersion: '1.0.0' };
    expect(network.fetch.mock.calls.map(([url, { body }]) => [url, JSON.parse(body)])).toEqual([
      ['https://stats.example.com/v1/ping', { ...sender, event: 'app_open', sportId: null }],
      ['https://stats.example.com/v1/ping', { ...sender, event: 'board_used', sportId: 'basketball' }],
    ]);
    expect(network.XMLHttpRequest).not.toHaveBeenCalled();
    expect(network.WebSocket).not.toHaveBeenCalled();
    // The system's web view renders the PDF, and would fetch any address in it.
    expect(device.printedHtml).toEqual([
      expect.not.stringMatching(/(src|href)="(?!data:)|url\((?!["']?data:)|@import/),
    ]);
  });
});
