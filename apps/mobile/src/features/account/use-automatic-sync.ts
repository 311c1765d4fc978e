import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { subscribeToForeground } from '../../services/foreground';
import type { SessionState } from '../../sync/account-session';
import { startSyncScheduler } from '../../sync/sync-scheduler';
import { useConfirmation, useReportWriteFailure, useToast } from '../../ui';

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
  const requestConfirmation = useConfirmation();
  const reportWriteFailure = useReportWriteFailure();
  const { session, adapters } = useServices();
  useEffect(
    () => startSyncScheduler({ session, network: adapters.network, subscribeToForeground }),
    [session, adapters],
  );
  useEffect(() => {
    async function requestConsent(): Promise<void> {
      if (await requestConfirmation(t('account.consent.afterReinstall', { returnObjects: true }))) {
        await session.setConsent(true);
      }
    }
    return session.state.subscribe((current, previous) => {
      if (current.isConsentUnconfirmed && !previous.isConsentUnconfirmed) reportWriteFailure(requestConsent());
      const change = findRemoteChange(current, previous);
      if (change !== null) showToast({ message: t(`account.remoteChange.${change}`) });
    });
  }, [session, requestConfirmation, reportWriteFailure, showToast, t]);
}
