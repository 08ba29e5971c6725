import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { APP_OPEN_PING, postPing, setUpServerFixture } from '../test/server/serverFixture';
import { spawnScript, startServerProcess } from '../test/server/serverProcess';

const fixture = setUpServerFixture();

it('exits with a message when DATABASE_URL is not set', async () => {
  const { result } = spawnScript('server/main.ts', { DATABASE_URL: undefined });

  expect(await result).toEqual({ exitCode: 1, output: expect.stringMatching(/^DATABASE_URL is not set/) });
});

it('exits with a message when DATABASE_URL names no database', async () => {
  const url = new URL(fixture.database.url);
  url.pathname += '_missing';

  const { result } = spawnScript('server/main.ts', { DATABASE_URL: url.href });

  expect(await result).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Cannot connect to PostgreSQL at DATABASE_URL: .*_missing/),
  });
});

it('keeps the stored pings when it starts again', async () => {
  await postPing(await fixture.startServer(), APP_OPEN_PING);

  await fixture.startServer();

  expect(await fixture.database.getStoredPingCount()).toBe(1);
});

it('logs nothing about requests', async () => {
  const server = await startServerProcess({ DATABASE_URL: fixture.database.url, TRUSTED_PROXY_COUNT: '1' });

  await postPing(server.url, APP_OPEN_PING, { 'X-Forwarded-For': '192.0.2.1:4711' });
  await postPing(server.url, '{"teamName": Lions}');
  await postPing(server.url, 'x'.repeat(2000));

  expect((await server.stop()).output).toMatch(/^Statistics server listening on port \d+\n$/);
});

it('finishes an open request after SIGTERM, then exits', async () => {
  const server = await startServerProcess({ DATABASE_URL: fixture.database.url });
  const openRequest = request(`${server.url}/v1/ping`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(openRequest, 'continue');

  const result = server.stop();
  await delay(300);
  const [response] = await once(openRequest.end(JSON.stringify(APP_OPEN_PING)), 'response');

  expect(response.statusCode).toBe(204);
  expect((await result).exitCode).toBe(0);
});
