import type { Pool } from 'pg';
import type { Ping } from '../src/domain/core/ping';

const QUERY_TIMEOUT_MS = 3_000;

/** Resolves once the ping is committed. Identical pings share one row. */
export async function storePing(pool: Pool, ping: Ping): Promise<void> {
  const query = {
    name: 'store-ping',
    text: `INSERT INTO pings (install_id, app_version, event, sport_id) VALUES ($1, $2, $3, $4)
      ON CONFLICT (install_id, app_version, event, sport_id) DO UPDATE SET ping_count = pings.ping_count + 1`,
    values: [ping.installId, ping.appVersion, ping.event, ping.sportId],
    query_timeout: QUERY_TIMEOUT_MS,
  };
  await pool.query(query);
}
