import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { findUnlinkedEmail } from '../../sync/stored-session';
import { ListRow } from '../../ui';
import { useSyncSummary } from './use-sync-summary';

export function AccountSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const summary = useSyncSummary();
  const unlinkedEmail = useStore(useServices().session.state, findUnlinkedEmail);
  return (
    <ListRow
      testID="settings-account"
      icon={CircleUser}
      title={t('account.title')}
      subtitle={unlinkedEmail === null ? summary : t('account.status.signInAgain')}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
