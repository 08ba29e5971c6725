import { Pool } from 'pg';
import { describeError } from './errors';

const TIMEOUT_MS = 3_000;

/** Resolves once the database has answered. The pool replaces lost connections by itself. */
export async function connectToDatabase(databaseUrl: string): Promise<Pool> {
  const pool = new Pool({ connectionString: databaseUrl, connectionTimeoutMillis: TIMEOUT_MS });
  // Without a listener, losing an idle connection would end the process.
  pool.on('error', (error) => console.error(`Lost a database connection: ${describeError(error)}`));
  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (error) {
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${describeError(error)}`);
  }
}
