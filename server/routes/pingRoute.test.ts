import { Client } from 'pg';
import {
  APP_OPEN_PING,
  BOARD_USED_PING,
  postPing,
  setUpServerFixture,
} from '../../test/server/serverFixture';

const fixture = setUpServerFixture();

describe('a valid ping', () => {
  it('is answered with 204', async () => {
    expect(await postPing(await fixture.startServer(), APP_OPEN_PING)).toBe(204);
  });

  it('is stored as its four fields and a count, and nothing else', async () => {
    await postPing(await fixture.startServer(), BOARD_USED_PING);

    expect(await fixture.database.query('SELECT * FROM pings')).toEqual([
      {
        install_id: BOARD_USED_PING.installId,
        app_version: '1.0.0',
        event: 'board_used',
        sport_id: 'basketball',
        ping_count: '1',
      },
    ]);
  });

  it('is counted in one row with identical pings that reach two servers at once', async () => {
    const serverUrls = await Promise.all([fixture.startServer(), fixture.startServer()]);

    await Promise.all(
      Array.from({ length: 40 }, (_, index) => postPing(serverUrls[index % 2], APP_OPEN_PING)),
    );

    expect(await fixture.database.query('SELECT ping_count FROM pings')).toEqual([{ ping_count: '40' }]);
  });
});

describe('an invalid ping', () => {
  it.each([
    ['an extra field', { ...APP_OPEN_PING, teamName: 'Lions' }],
    ['a missing field', { ...APP_OPEN_PING, appVersion: undefined }],
    ['text as installId', { ...APP_OPEN_PING, installId: 'Dana' }],
    ['text after appVersion', { ...APP_OPEN_PING, appVersion: '1.0.0 Lions' }],
    ['an unknown event', { ...APP_OPEN_PING, event: 'match_won' }],
    ['an unknown sportId', { ...BOARD_USED_PING, sportId: 'Lions 58 Hawks 54' }],
    ['board_used without a sport', { ...BOARD_USED_PING, sportId: null }],
    ['app_open with a sport', { ...APP_OPEN_PING, sportId: 'tennis' }],
    ['an array', [APP_OPEN_PING]],
    ['truncated JSON', '{"installId":'],
    ['an empty body', ''],
  ])('with %s is refused with 400', async (_description, body) => {
    expect(await postPing(await fixture.startServer(), body)).toBe(400);
    expect(await fixture.database.getStoredPingCount()).toBe(0);
  });

  it('with another content type is refused with 400', async () => {
    expect(await postPing(await fixture.startServer(), APP_OPEN_PING, { 'Content-Type': 'text/plain' })).toBe(
      400,
    );
  });

  it.each([
    [1024, 204],
    [1025, 413],
  ])('is recognised by size: %i bytes get %i', async (byteCount, expectedStatus) => {
    const body = JSON.stringify(APP_OPEN_PING).padEnd(byteCount);

    expect(await postPing(await fixture.startServer(), body)).toBe(expectedStatus);
  });
});

describe('the rate limit', () => {
  const postFrom = (serverUrl, address) => postPing(serverUrl, APP_OPEN_PING, { 'X-Forwarded-For': address });

  it('answers 429 past the limit', async () => {
    const serverUrl = await fixture.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await postPing(serverUrl, APP_OPEN_PING);

    expect(await postPing(serverUrl, APP_OPEN_PING)).toBe(429);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const serverUrl = await fixture.startServer({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' });
    await postFrom(serverUrl, '192.0.2.1');

    expect(await postFrom(serverUrl, '192.0.2.2')).toBe(204);
    expect(await postFrom(serverUrl, '192.0.2.1')).toBe(429);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const serverUrl = await fixture.startServer({ RATE_LIMIT_PER_MINUTE: '1' });
    await postFrom(serverUrl, '192.0.2.1');

    expect(await postFrom(serverUrl, '192.0.2.2')).toBe(429);
  });
});

describe('a database outage', () => {
  it('is answered with 503', async () => {
    const serverUrl = await fixture.startServer();
    await fixture.database.startOutage();

    expect(await postPing(serverUrl, APP_OPEN_PING)).toBe(503);
  });

  it('is answered with 503 when the database stops responding', async () => {
    const serverUrl = await fixture.startServer();
    const lockHolder = new Client(fixture.database.url);
    await lockHolder.connect();
    await lockHolder.query('BEGIN; LOCK TABLE pings');

    const status = await postPing(serverUrl, APP_OPEN_PING);
    await lockHolder.end();

    expect(status).toBe(503);
  });

  it('needs no restart when it ends', async () => {
    const serverUrl = await fixture.startServer();
    await fixture.database.startOutage();
    await postPing(serverUrl, APP_OPEN_PING);

    await fixture.database.endOutage();

    expect(await postPing(serverUrl, APP_OPEN_PING)).toBe(204);
  });
});
