import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { LOCAL_DATABASE_URL } from '../../dev/localDatabase';
import { describeError } from '../../server/errors';

const MAINTENANCE_URL = process.env.DATABASE_URL || LOCAL_DATABASE_URL;

async function runQuery(databaseUrl: string, sql: string) {
  const client = new Client(databaseUrl);
  await client.connect().catch((error) => {
    throw new Error(
      `Server tests need PostgreSQL at DATABASE_URL (see docs/server.md): ${describeError(error)}`,
    );
  });
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const name = `scorebeam_test_${randomUUID().replaceAll('-', '')}`;
  await runQuery(MAINTENANCE_URL, `CREATE DATABASE ${name}`);
  const url = new URL(MAINTENANCE_URL);
  url.pathname = name;

  return {
    url: url.href,
    query: (sql: string) => runQuery(url.href, sql),
    async getStoredPingCount(): Promise<number> {
      const [row] = await runQuery(
        url.href,
        'SELECT coalesce(sum(ping_count), 0)::integer AS total FROM pings',
      );
      return row.total;
    },
    async startOutage() {
      await runQuery(MAINTENANCE_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runQuery(
        MAINTENANCE_URL,
        `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
      );
    },
    endOutage: () => runQuery(MAINTENANCE_URL, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
    drop: () => runQuery(MAINTENANCE_URL, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;
