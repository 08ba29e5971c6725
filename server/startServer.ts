import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServerApp } from './app';
import type { Configuration } from './configuration';
import { connectToDatabase } from './database';
import { migrateDatabase } from './migrations';

const REQUEST_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Refuses new connections, finishes open requests, then closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(configuration: Configuration): Promise<RunningServer> {
  const pool = await connectToDatabase(configuration.databaseUrl);
  await migrateDatabase(pool);

  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, createServerApp(pool, configuration));
  await once(server.listen(configuration.port, configuration.host), 'listening');

  async function stop(): Promise<void> {
    // `close` waits for keep-alive connections, also after their last response.
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleCheck);
    clearTimeout(deadline);
    await pool.end();
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
