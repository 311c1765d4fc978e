import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { StartupError } from '../config';
import type { Logger } from '../logger';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MS = 3000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const CONNECTION_FAILURE_CAUSES: Record<string, string> = {
  ECONNREFUSED: 'no server is listening at that address. Start PostgreSQL',
  ENOTFOUND: 'the host name is unknown. Correct the host',
  '28P01': 'the user name or password was rejected. Correct them',
  '3D000': 'the database does not exist. Create it',
};

/** Describes a failure to connect, without the password of `databaseUrl`. */
export function createConnectionError(error: unknown, databaseUrl: string): StartupError {
  const { code = '', message } = error as NodeJS.ErrnoException;
  const address = URL.canParse(databaseUrl) ? new URL(databaseUrl).host : 'DATABASE_URL';
  return new StartupError(
    `Cannot use PostgreSQL at ${address}: ${CONNECTION_FAILURE_CAUSES[code] ?? `${message}. Check the server`}, ` +
      'or set DATABASE_URL to postgres://user:password@host:port/database.',
  );
}

/** Connects and applies pending migrations. Processes that start together migrate one after another. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners a lost connection is an unhandled event, which terminates the process.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  let lockClient: pg.PoolClient;
  try {
    lockClient = await pool.connect();
  } catch (error) {
    throw createConnectionError(error, databaseUrl);
  }
  const database = drizzle(pool, { casing: 'snake_case' });
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(database, { migrationsFolder: fileURLToPath(new URL('./migrations', import.meta.url)) });
    await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => (_level, message) => logger.debug(message)) });
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
  return database;
}
