import { readConfiguration } from './configuration';
import { connectToDatabase } from './database';
import { exitWithError } from './errors';
import { createReport } from './report';

async function printReport(): Promise<void> {
  const pool = await connectToDatabase(readConfiguration(process.env).databaseUrl);
  const { rows } = await pool.query<{ tableName: string | null }>(
    `SELECT to_regclass('pings') AS "tableName"`,
  );
  if (!rows[0]?.tableName) {
    throw new Error(
      'The database at DATABASE_URL has no pings table. The server creates it when it first starts.',
    );
  }
  console.log(await createReport(pool));
  await pool.end();
}

printReport().catch(exitWithError);
