import { randomUUID } from 'node:crypto';
import { APP_OPEN_PING, BOARD_USED_PING, postPing, setUpServerFixture } from '../test/server/serverFixture';
import { spawnScript } from '../test/server/serverProcess';

const fixture = setUpServerFixture();

const runReport = () => spawnScript('server/printReport.ts', { DATABASE_URL: fixture.database.url }).result;

it('prints installs, opens and the boards used', async () => {
  const serverUrl = await fixture.startServer();
  const secondInstall = { installId: randomUUID(), appVersion: '1.10.0' };
  for (const ping of [
    APP_OPEN_PING,
    APP_OPEN_PING,
    BOARD_USED_PING,
    { ...BOARD_USED_PING, sportId: 'tennis' },
    { ...APP_OPEN_PING, ...secondInstall },
    { ...BOARD_USED_PING, ...secondInstall, sportId: 'tennis' },
  ]) {
    await postPing(serverUrl, ping);
  }

  const { output } = await runReport();

  expect(output.split(/\n+/).map((line) => line.replace(/ +/g, ' '))).toEqual([
    'Installs: 2',
    'Opens: 3',
    'Version Installs Opens',
    '1.10.0 1 1',
    '1.0.0 1 2',
    'Board Installs Uses',
    'tennis 2 2',
    'basketball 1 1',
    '',
  ]);
});

it('prints zeros before the first ping', async () => {
  await fixture.startServer();

  expect((await runReport()).output).toMatch(/^Installs: 0\nOpens: 0\n/);
});

it('explains that the server has never run on the database', async () => {
  expect(await runReport()).toEqual({ exitCode: 1, output: expect.stringContaining('has no pings table') });
});
