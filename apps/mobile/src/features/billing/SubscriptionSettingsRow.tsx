import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui';
import { useSubscriptionStatus } from './use-subscription-status';

export function SubscriptionSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const status = useSubscriptionStatus();
  return (
    <ListRow
      testID="subscription-row"
      icon={Sparkles}
      title={t('billing.title')}
      subtitle={status ?? t('billing.status.free')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
