import { existsSync } from 'node:fs';
import pg from 'pg';
import { z } from 'zod';
import { parseEnvironment } from '../../apps/server/src/config';
import { createConnectionError } from '../../apps/server/src/database/connection';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pressure_log';
const UNKNOWN_DATABASE_CODE = '3D000';

const databaseUrlSchema = z
  .url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected postgres://user:password@host:port/database, with special characters percent-encoded',
  })
  .default(DEFAULT_DATABASE_URL);

/** Loads `.env`, whose values do not override the environment, and returns DATABASE_URL or its default. */
export function loadDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile();
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }), process.env).DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1').catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return executeStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    throw createConnectionError(error, databaseUrl);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}

/** Creates an empty database with a random name on the configured server, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(loadDatabaseUrl(), `pressure_log_test_${crypto.randomUUID().slice(-12)}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
