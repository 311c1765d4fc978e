import { MAX_SYNC_RECORD_COUNT } from '@pressure-log/core/sync';
import { lockAccount } from '../accounts';
import type { AccountMergeHandler } from '../feature';
import { listChangedRecords } from './record-tables';
import { storeRecords } from './store-records';

export const moveRecords: AccountMergeHandler = async (transaction, { mergedAccountId, survivingAccountId }) => {
  const { syncVersion: maxVersion } = await lockAccount(transaction, mergedAccountId);
  for (let afterVersion = 0; afterVersion < maxVersion;) {
    const page = await listChangedRecords(transaction, mergedAccountId, {
      afterVersion,
      maxVersion,
      limit: MAX_SYNC_RECORD_COUNT,
    });
    // The merged account's phone uploads those of its tombstones that apply to the surviving account.
    const records = page.flatMap(({ record }) => (record.type === 'tombstone' ? [] : record));
    // No limit applies: the server may hold the only copy of a record.
    await storeRecords(transaction, await lockAccount(transaction, survivingAccountId), records, {});
    afterVersion = page.at(-1)?.version ?? maxVersion;
  }
};
