import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { Banner, Button, ListRow, ListSection } from '../../ui';
import { ClosableScreen } from './ClosableScreen';
import { LegalLinks } from './LegalLinks';
import { ProFeatureList } from './ProFeatureList';
import { useSubscriptionManagement } from './use-subscription-management';

export function ActiveSubscription({ status, onClose }: { status: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices().adapters;
  const openManagement = useSubscriptionManagement();
  const store = t(`billing.stores.${billing.store}`);

  return (
    <ClosableScreen
      title={t('billing.title')}
      testID="paywall"
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Banner role="status" tone="accent" icon={CircleCheck} title={t('billing.activeTitle')} message={status} />
      <ProFeatureList />
      <ListSection footer={t('billing.manage.footer')}>
        <ListRow
          title={t('billing.manage.title')}
          subtitle={t('billing.manage.subtitle', { store })}
          onPress={openManagement}
        />
      </ListSection>
      <LegalLinks />
    </ClosableScreen>
  );
}
