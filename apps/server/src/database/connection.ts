import { fileURLToPath } from 'node:url';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import pg from 'pg';
import { StartupError } from '../config';
import type { Logger } from '../logger';

const MAX_CONNECTION_COUNT = 20;
/** Also bounds the wait for a free connection of the pool. */
const CONNECTION_TIMEOUT_MS = 3000;
const LOCK_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const CONNECTION_FAILURE_CAUSES: Record<string, string> = {
  ECONNREFUSED: 'no server is listening at that address. Start PostgreSQL',
  ENOTFOUND: 'the host name is unknown. Correct the host',
  ERR_INVALID_URL: 'it is not a valid URL. Percent-encode special characters in the password',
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

/** Processes that start together migrate one after another. The connection is outside the pool and its timeouts. */
async function applyMigrations(databaseUrl: string, pool: pg.Pool, logger: Logger): Promise<void> {
  let client: pg.Client;
  try {
    client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    await client.connect();
  } catch (error) {
    throw createConnectionError(error, databaseUrl);
  }
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: fileURLToPath(new URL('./migrations', import.meta.url)) });
    await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => (_level, message) => logger.debug(message)) });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

/** Replaces Drizzle's checkout of a transaction's connection, which never releases one whose BEGIN has failed. */
function createDatabase(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const database = drizzle(pool, options);
  const clientDatabases = new WeakMap<pg.PoolClient, NodePgDatabase>();
  pool.on('connect', (client) => clientDatabases.set(client, drizzle(client, options)));
  database.transaction = async (action, config) => {
    const client = await pool.connect();
    try {
      const result = await clientDatabases.get(client)!.transaction(action, config);
      client.release();
      return result;
    } catch (error) {
      // After a failed query the transaction may still be open, so the connection is destroyed.
      client.release(error instanceof DrizzleQueryError);
      throw error;
    }
  };
  return database;
}

/** Connects and applies pending migrations. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the row locks of a process that disappeared without closing its connections.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    // Frees a connection whose server disappeared, and therefore cannot enforce the timeouts above.
    query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners a lost connection is an unhandled event, which terminates the process.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const database = createDatabase(pool);
  await applyMigrations(databaseUrl, pool, logger);
  return database;
}
