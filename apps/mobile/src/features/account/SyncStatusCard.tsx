import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { useEntries, useIsOnline } from '../../services/hooks';
import { Banner, Button, Card, Text } from '../../ui';
import { useSyncSummary } from './use-sync-summary';

export function SyncStatusCard(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { consentGiven, isConsentPending, isConsentUnconfirmed, lastSyncedAt, syncStatus } = useStore(session.state);
  const summary = useSyncSummary();
  const isOnline = useIsOnline();
  const pendingEntries = useEntries().filter((entry) => entry.pendingSync);

  if (!consentGiven) {
    const storageStatus = isConsentUnconfirmed ? 'unconfirmed' : 'phoneOnly';
    return (
      <Card testID="sync-status" icon={Smartphone} title={summary}>
        <Text color="secondaryText">
          {t(`account.status.${isConsentPending ? 'withdrawalPending' : storageStatus}Detail`)}
        </Text>
      </Card>
    );
  }

  const waitingCount = pendingEntries.filter((entry) => entry.rejectionCode === undefined).length;
  const isSynced = waitingCount === 0 && lastSyncedAt !== null && syncStatus === 'idle';

  function getTitle(): string {
    if (waitingCount > 0) return t('account.status.waiting', { count: waitingCount });
    if (!isSynced) return t(syncStatus === 'syncing' ? 'account.status.syncing' : 'account.status.notSynced');
    return t(pendingEntries.length > 0 ? 'account.status.partlySynced' : 'account.status.synced');
  }

  return (
    <Card testID="sync-status" icon={isSynced ? CloudCheck : CloudUpload} title={getTitle()}>
      <Text color="secondaryText">{summary}</Text>
      {(!isOnline || syncStatus === 'failed') && (
        <Banner
          role="status"
          icon={CloudOff}
          message={t(isOnline ? 'account.status.failed' : 'account.status.offline')}
        />
      )}
      <Button
        variant="secondary"
        label={t('account.status.syncNow')}
        isBusy={syncStatus === 'syncing'}
        // `syncStatus` reports a failure.
        onPress={() => void session.retrySync().catch(() => {})}
      />
    </Card>
  );
}
