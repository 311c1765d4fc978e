import type { DeviceToken } from '@pressure-log/core/alerts';
import { and, desc, eq, inArray, lte, notInArray } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { deviceTokens } from '../database/schema/push';
import type { AccountMergeHandler } from '../feature';
import type { PushDevice } from './push-sender';

const MAX_DEVICES_PER_ACCOUNT = 10;

/** Moves a token that another account holds, and keeps only the account's most recently registered devices. */
export async function saveDeviceToken(
  database: Database,
  { accountId, sessionId }: { accountId: string; sessionId: string },
  device: DeviceToken,
): Promise<void> {
  const row = { ...device, accountId, sessionId, registeredAt: new Date() };
  await database.insert(deviceTokens).values(row).onConflictDoUpdate({ target: deviceTokens.token, set: row });
  const belongsToAccount = eq(deviceTokens.accountId, accountId);
  const retainedIds = database
    .select({ endpointId: deviceTokens.endpointId })
    .from(deviceTokens)
    .where(belongsToAccount)
    .orderBy(desc(deviceTokens.registeredAt), desc(deviceTokens.endpointId))
    .limit(MAX_DEVICES_PER_ACCOUNT);
  await database.delete(deviceTokens).where(and(belongsToAccount, notInArray(deviceTokens.endpointId, retainedIds)));
}

export function queryDevices(database: Database, accountIds: string[]): Promise<PushDevice[]> {
  return database.select().from(deviceTokens).where(inArray(deviceTokens.accountId, accountIds));
}

export async function deleteInvalidDevice(database: Database, endpointId: number, invalidSince: number): Promise<void> {
  await database
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.endpointId, endpointId), lte(deviceTokens.registeredAt, new Date(invalidSince))));
}

export const mergeDeviceTokens: AccountMergeHandler = async (transaction, { mergedAccountId, survivingAccountId }) => {
  await transaction
    .update(deviceTokens)
    .set({ accountId: survivingAccountId })
    .where(eq(deviceTokens.accountId, mergedAccountId));
};
