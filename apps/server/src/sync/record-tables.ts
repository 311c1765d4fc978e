/** Maps records to rows. Each record type has a table, and an ID is in at most one of them per account. */
import { SETTINGS_ID } from '@pressure-log/core/settings';
import type { SyncRecord } from '@pressure-log/core/sync';
import { and, between, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/connection';
import { entries, locations, settings, tombstones } from '../database/schema/records';

export interface VersionedRecord {
  record: SyncRecord;
  version: number;
}

type RecordTable = typeof entries | typeof locations | typeof settings | typeof tombstones;

interface RecordQuery {
  /** The condition must restrict the rows to one account. */
  createCondition: (table: RecordTable) => SQL;
  limit: number;
}

/** Returns the matching records of all types, in version order. */
async function selectRecords(
  transaction: Transaction,
  { createCondition, limit }: RecordQuery,
): Promise<VersionedRecord[]> {
  async function selectFromTable<T extends RecordTable>(
    table: T,
    toRecord: (row: T['$inferSelect']) => SyncRecord,
  ): Promise<VersionedRecord[]> {
    const rows = await transaction
      .select()
      .from<RecordTable>(table)
      .where(createCondition(table))
      .orderBy(table.version)
      .limit(limit);
    return rows.map((row) => ({ record: toRecord(row), version: row.version }));
  }

  const records = [
    await selectFromTable(entries, ({ id, fields, fieldTimestamps }) => ({
      type: 'entry',
      id,
      fields,
      fieldTimestamps,
    })),
    await selectFromTable(tombstones, ({ id }) => ({ type: 'tombstone', id })),
    await selectFromTable(locations, ({ accountId, version, id, fieldTimestamps, lat, lon, createdAt, ...fields }) => ({
      type: 'location',
      id,
      fields: { ...fields, cell: { lat, lon }, createdAt: createdAt.getTime() },
      fieldTimestamps,
    })),
    await selectFromTable(settings, ({ accountId, version, fieldTimestamps, ...fields }) => ({
      type: 'settings',
      id: SETTINGS_ID,
      fields,
      fieldTimestamps,
    })),
  ];
  return records
    .flat()
    .sort((first, second) => first.version - second.version)
    .slice(0, limit);
}

export async function findRecords(
  transaction: Transaction,
  accountId: string,
  ids: string[],
): Promise<VersionedRecord[]> {
  if (ids.length === 0) return [];
  return selectRecords(transaction, {
    createCondition(table) {
      const id = 'id' in table ? table.id : sql`${SETTINGS_ID}::uuid`;
      // This operator uses no index. With `=`, the planner underestimates a large account and scans all of its rows.
      const operator = table === entries || table === tombstones ? sql`is not distinct from` : sql`=`;
      return sql`${id} = any(${sql.param(ids)}::uuid[]) and ${table.accountId} ${operator} ${accountId}`;
    },
    limit: ids.length,
  });
}

/** Returns the first `limit` records whose version is in (`afterVersion`, `maxVersion`]. */
export async function listChangedRecords(
  transaction: Transaction,
  accountId: string,
  { afterVersion, maxVersion, limit }: { afterVersion: number; maxVersion: number; limit: number },
): Promise<VersionedRecord[]> {
  const records: VersionedRecord[] = [];
  // The planner may sort a whole range before it applies the limit, so the range grows only while the page is short.
  for (let rangeSize = limit, startVersion = afterVersion + 1; startVersion <= maxVersion; rangeSize *= 2) {
    const endVersion = Math.min(startVersion + rangeSize - 1, maxVersion);
    const createCondition = (table: RecordTable): SQL =>
      sql`${table.accountId} = ${accountId} and ${between(table.version, startVersion, endVersion)}`;
    records.push(...(await selectRecords(transaction, { createCondition, limit: limit - records.length })));
    if (records.length === limit) break;
    startVersion = endVersion + 1;
  }
  return records;
}

/** Inserts or replaces records with distinct IDs. A tombstone removes the row of the record that it replaces. */
export async function writeRecords(
  transaction: Transaction,
  accountId: string,
  changes: VersionedRecord[],
): Promise<void> {
  const entryRows: (typeof entries.$inferInsert)[] = [];
  const tombstoneRows: (typeof tombstones.$inferInsert)[] = [];
  for (const { record, version } of changes) {
    if (record.type === 'tombstone') {
      tombstoneRows.push({ accountId, version, id: record.id });
      continue;
    }
    const syncColumns = { accountId, version, fieldTimestamps: record.fieldTimestamps };
    if (record.type === 'entry') {
      entryRows.push({ ...syncColumns, id: record.id, fields: record.fields });
    } else if (record.type === 'location') {
      const { cell, createdAt, ...fields } = record.fields;
      const row = { ...syncColumns, ...fields, ...cell, id: record.id, createdAt: new Date(createdAt) };
      await transaction
        .insert(locations)
        .values(row)
        .onConflictDoUpdate({ target: [locations.accountId, locations.id], set: row });
    } else {
      const row = { ...syncColumns, ...record.fields };
      await transaction.insert(settings).values(row).onConflictDoUpdate({ target: settings.accountId, set: row });
    }
  }

  if (entryRows.length > 0) {
    // One JSON parameter, because building a statement with a parameter per value takes a quarter of a page's CPU time.
    await transaction.execute(sql`
      insert into ${entries} (account_id, id, version, fields, field_timestamps)
      select * from jsonb_to_recordset(${JSON.stringify(entryRows)})
        as ("accountId" uuid, id uuid, version bigint, fields jsonb, "fieldTimestamps" jsonb)
      on conflict (id, account_id) do update
        set version = excluded.version, fields = excluded.fields, field_timestamps = excluded.field_timestamps`);
  }
  if (tombstoneRows.length > 0) {
    await transaction.insert(tombstones).values(tombstoneRows);
    const deletedIds = tombstoneRows.map((row) => row.id);
    for (const table of [entries, locations]) {
      await transaction.delete(table).where(and(eq(table.accountId, accountId), inArray(table.id, deletedIds)));
    }
  }
}
