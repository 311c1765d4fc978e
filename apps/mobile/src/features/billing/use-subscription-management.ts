import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useToast } from '../../ui';

/** Returns the function that opens the store's subscription page, or says how to find it. */
export function useSubscriptionManagement(): () => void {
  const { t } = useTranslation();
  const { billing } = useServices().adapters;
  const showToast = useToast();
  const message = t('billing.manage.failed', { store: t(`billing.stores.${billing.store}`) });
  return () => void billing.openSubscriptionManagement().catch(() => showToast({ message }));
}
