import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { subscribeToForeground } from '../../services/foreground';
import type { SessionState } from '../../sync/account-session';
import { startSyncScheduler } from '../../sync/sync-scheduler';
import { useToast } from '../../ui';

/** Returns a change that a sync brought from the account, and that the user did not make on this phone. */
function findRemoteChange(
  current: SessionState,
  previous: SessionState,
): 'deleted' | 'consentOn' | 'consentOff' | null {
  if (current.syncStatus !== 'syncing') return null;
  if (current.accountId === null && previous.accountId !== null) return 'deleted';
  if (current.isConsentPending || current.consentGiven === previous.consentGiven) return null;
  return current.consentGiven ? 'consentOn' : 'consentOff';
}

export function useAutomaticSync(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { session, adapters } = useServices();
  useEffect(
    () => startSyncScheduler({ session, network: adapters.network, subscribeToForeground }),
    [session, adapters],
  );
  useEffect(
    () =>
      session.state.subscribe((current, previous) => {
        const change = findRemoteChange(current, previous);
        if (change !== null) showToast({ message: t(`account.remoteChange.${change}`) });
      }),
    [session, showToast, t],
  );
}
