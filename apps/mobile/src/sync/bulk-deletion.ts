import type { Services } from '../services/services';

/**
 * A device transfer, a restore and an import keep entry IDs. Clearing such a copy before signing in must not delete
 * the originals from the account.
 */
export function deleteEntriesInBulk(
  { diary, session }: Pick<Services, 'diary' | 'session'>,
  entryIds: readonly string[],
): Promise<void> {
  return diary.deleteRecords(entryIds, { isAnonymousOnly: session.state.getState().email === null });
}
