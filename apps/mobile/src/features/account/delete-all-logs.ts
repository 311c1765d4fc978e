import type { Services } from '../../services/services';
import { attemptSync } from '../../sync/account-session';
import { deleteEntriesInBulk } from '../../sync/bulk-deletion';

/** `queued`: the entries are deleted on this phone, and the next sync deletes them on the server. */
export async function deleteAllLogs({
  diary,
  session,
}: Pick<Services, 'diary' | 'session'>): Promise<'done' | 'queued' | 'needsConnection'> {
  const { consentGiven, isConsentPending, isConsentUnconfirmed } = session.state.getState();
  const hasServerCopy = consentGiven || isConsentPending || isConsentUnconfirmed;
  // The server may hold entries that this phone has yet to pull.
  if (hasServerCopy && !(await attemptSync(session))) return 'needsConnection';
  await deleteEntriesInBulk(
    { diary, session },
    diary.state.getState().entries.map((entry) => entry.id),
  );
  return hasServerCopy && !(await attemptSync(session)) ? 'queued' : 'done';
}
