import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { Banner, Button, ListRow, ListSection, useToast } from '../../ui';
import { PaywallLayout } from './PaywallLayout';
import { ProFeatureList } from './ProFeatureList';

export function ActiveSubscription({ status }: { status: string }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices().adapters;
  const navigation = useRootNavigation();
  const showToast = useToast();
  const store = t(`billing.stores.${billing.store}`);

  function openManagement(): void {
    billing.openSubscriptionManagement().catch(() => showToast({ message: t('billing.manage.failed', { store }) }));
  }

  return (
    <PaywallLayout footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <Banner role="status" tone="accent" icon={CircleCheck} title={t('billing.activeTitle')} message={status} />
      <ProFeatureList />
      <ListSection footer={t('billing.manage.footer')}>
        <ListRow
          title={t('billing.manage.title')}
          subtitle={t('billing.manage.subtitle', { store })}
          onPress={openManagement}
        />
      </ListSection>
    </PaywallLayout>
  );
}
