import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../../../dev/server/database';
import { createLogger } from '../logger';
import { openDatabase } from './connection';

it('releases a connection that is lost before its transaction begins', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  const database = await openDatabase(databaseUrl, createLogger('silent', process.stderr));
  const runTransaction = () => database.transaction((transaction) => transaction.execute(sql`select 1`));

  database.$client.once('acquire', (client) => client.connection.stream.destroy());
  await expect(runTransaction()).rejects.toThrow('begin');
  expect(database.$client.totalCount - database.$client.idleCount).toBe(0);
  expect((await runTransaction()).rowCount).toBe(1);
  await database.$client.end();
});
