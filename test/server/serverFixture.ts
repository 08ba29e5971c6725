import { readConfiguration } from '../../server/configuration';
import { startServer, type RunningServer } from '../../server/startServer';
import type { Ping } from '../../src/domain/core/ping';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export const APP_OPEN_PING = {
  installId: '7b1f6a0e-5c1d-4f5e-9a53-0d6c1c2f8e11',
  appVersion: '1.0.0',
  event: 'app_open',
  sportId: null,
} satisfies Ping;

export const BOARD_USED_PING = {
  ...APP_OPEN_PING,
  event: 'board_used',
  sportId: 'basketball',
} satisfies Ping;

/** Posts `body`, as JSON unless it is a string, and returns the status. */
export async function postPing(serverUrl: string, body: unknown, headers = {}) {
  const response = await fetch(`${serverUrl}/v1/ping`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}

/** Gives each test of the calling file an empty database, and stops the servers that the test starts. */
export function setUpServerFixture() {
  const servers: RunningServer[] = [];
  const fixture = {
    database: undefined as unknown as TestDatabase,
    /** Starts a server in this process and returns its URL. */
    async startServer(environment = {}) {
      const server = await startServer(
        readConfiguration({
          DATABASE_URL: fixture.database.url,
          HOST: '127.0.0.1',
          PORT: '0',
          ...environment,
        }),
      );
      servers.push(server);
      return `http://127.0.0.1:${server.port}`;
    },
  };

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    fixture.database = await createTestDatabase();
  });

  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.stop()));
    await fixture.database?.drop();
    jest.restoreAllMocks();
  });

  return fixture;
}
