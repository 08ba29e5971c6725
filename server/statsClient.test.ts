import { once } from 'node:events';
import { createServer } from 'node:http';
import { createStatsClient } from '../src/adapters/native/statsClient';
import { APP_OPEN_PING, BOARD_USED_PING, setUpServerFixture } from '../test/server/serverFixture';

const fixture = setUpServerFixture();

const sendPing = (serverUrl, ping = APP_OPEN_PING) =>
  createStatsClient(serverUrl).sendPing(ping, new AbortController().signal);

describe('the phone’s client with the real server', () => {
  it('delivers a ping to the database', async () => {
    expect(await sendPing(await fixture.startServer(), BOARD_USED_PING)).toBe('accepted');
    expect(await fixture.database.query('SELECT sport_id FROM pings')).toEqual([{ sport_id: 'basketball' }]);
  });

  it('accepts an address with a trailing slash', async () => {
    expect(await sendPing(`${await fixture.startServer()}/`)).toBe('accepted');
  });

  it('reports an invalid ping as rejected', async () => {
    expect(await sendPing(await fixture.startServer(), { ...APP_OPEN_PING, appVersion: 'beta' })).toBe(
      'rejected',
    );
  });

  it('reports a rate-limited ping as failed', async () => {
    const serverUrl = await fixture.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await sendPing(serverUrl);

    expect(await sendPing(serverUrl)).toBe('failed');
  });

  it('reports a ping during a database outage as failed', async () => {
    const serverUrl = await fixture.startServer();
    await fixture.database.startOutage();

    expect(await sendPing(serverUrl)).toBe('failed');
  });
});

describe('the phone’s client on a faulty network', () => {
  let server;

  async function startFaultyServer(handleRequest) {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
  }

  afterEach(() => server.close().closeAllConnections());

  it('does not take a Wi-Fi login page for the server', async () => {
    expect(await sendPing(await startFaultyServer((_request, response) => response.end('Log in')))).toBe(
      'failed',
    );
  });

  it('reports a dropped connection as failed', async () => {
    expect(await sendPing(await startFaultyServer((request) => request.destroy()))).toBe('failed');
  });

  it('gives up after its timeout', async () => {
    const client = createStatsClient(await startFaultyServer(() => {}), 50);

    expect(await client.sendPing(APP_OPEN_PING, new AbortController().signal)).toBe('failed');
  });

  it('closes the connection when its signal aborts', async () => {
    const controller = new AbortController();
    const client = createStatsClient(await startFaultyServer(() => {}), 600_000);
    const result = client.sendPing(APP_OPEN_PING, controller.signal);
    const [, response] = await once(server, 'request');

    controller.abort();

    await once(response, 'close');
    expect(await result).toBe('failed');
  });
});
