import type { Pool } from 'pg';

interface UsageRow {
  name: string;
  installCount: string;
  pingCount: string;
}

const COUNT_COLUMNS = `count(DISTINCT install_id) AS "installCount", sum(ping_count) AS "pingCount"`;

function formatTable(headings: [string, string, string], rows: UsageRow[]): string {
  const lines = [headings, ...rows.map((row) => [row.name, row.installCount, row.pingCount] as const)];
  return lines
    .map(
      ([name, installCount, pingCount]) =>
        name.padEnd(18) + installCount.padStart(10) + pingCount.padStart(10),
    )
    .join('\n');
}

/** Installs and opens, in total and by version, then the boards from most to least used. */
export async function createReport(pool: Pool): Promise<string> {
  const totals = await pool.query<{ installCount: string; openCount: string }>(
    `SELECT count(DISTINCT install_id) AS "installCount",
      coalesce(sum(ping_count) FILTER (WHERE event = 'app_open'), 0) AS "openCount" FROM pings`,
  );
  const versions = await pool.query<UsageRow>(
    `SELECT app_version AS name, ${COUNT_COLUMNS} FROM pings WHERE event = 'app_open'
      GROUP BY app_version ORDER BY string_to_array(app_version, '.')::integer[] DESC`,
  );
  const boards = await pool.query<UsageRow>(
    `SELECT sport_id AS name, ${COUNT_COLUMNS} FROM pings WHERE event = 'board_used'
      GROUP BY sport_id ORDER BY "pingCount" DESC, sport_id`,
  );
  return [
    `Installs: ${totals.rows[0]?.installCount}\nOpens: ${totals.rows[0]?.openCount}`,
    formatTable(['Version', 'Installs', 'Opens'], versions.rows),
    formatTable(['Board', 'Installs', 'Uses'], boards.rows),
  ].join('\n\n');
}
