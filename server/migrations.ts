import type { Pool } from 'pg';

/** Append only: a migration's version is its position, counted from 1. */
const MIGRATIONS = [
  `CREATE TABLE pings (
    install_id uuid NOT NULL,
    app_version text NOT NULL,
    event text NOT NULL,
    sport_id text,
    ping_count bigint NOT NULL DEFAULT 1,
    UNIQUE NULLS NOT DISTINCT (install_id, app_version, event, sport_id)
  )`,
];

/** Applies the pending migrations in one transaction. A lock makes servers that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query(`SELECT pg_advisory_xact_lock(hashtext('schema_migrations'))`);
    await client.query('CREATE TABLE IF NOT EXISTS schema_migrations (version integer PRIMARY KEY)');
    const { rows: appliedMigrations } = await client.query('SELECT version FROM schema_migrations');
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < appliedMigrations.length) continue;
      await client.query(migration);
      await client.query('INSERT INTO schema_migrations VALUES ($1)', [index + 1]);
    }
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back a transaction that failed.
    client.release(true);
  }
}
