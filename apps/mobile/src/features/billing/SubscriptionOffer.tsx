import type { PlanId } from '@pressure-log/core/billing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useIsOnline } from '../../services/hooks';
import { Button, Text } from '../../ui';
import { ClosableScreen } from './ClosableScreen';
import { formatPlanPrice } from './format-plan-price';
import { LegalLinks } from './LegalLinks';
import { OutcomeBanner } from './OutcomeBanner';
import { PlanPicker } from './PlanPicker';
import { PlansPlaceholder } from './PlansPlaceholder';
import { ProFeatureList } from './ProFeatureList';
import { buyPlan, restoreSubscription } from './purchases';

export function SubscriptionOffer({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isOnline = useIsOnline();
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  // Prices and trial eligibility change at the store, so no earlier answer is shown.
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => services.adapters.billing.fetchPlans(),
    gcTime: 0,
  });
  const action = useMutation({
    mutationFn: (target: PlanId | 'restore') =>
      target === 'restore' ? restoreSubscription(services) : buyPlan(services, target),
  });
  const plans = isOnline ? (plansQuery.data ?? []) : [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  // A second purchase could charge the user for both plans.
  const isAwaitingActivation = action.data === 'pending' || action.data === 'unconfirmed';

  return (
    <ClosableScreen
      title={t('billing.title')}
      testID="paywall"
      onClose={onClose}
      footer={
        <>
          {action.data && action.data !== 'activated' && <OutcomeBanner outcome={action.data} />}
          {selectedPlan && !isAwaitingActivation && (
            <>
              <Text variant="label" align="center">
                {formatPlanPrice(t, selectedPlan)}
              </Text>
              <Button
                testID="paywall-subscribe"
                label={t(selectedPlan.trial === null ? 'billing.subscribe' : 'billing.startTrial')}
                disabled={action.isPending}
                isBusy={action.isPending && action.variables !== 'restore'}
                onPress={() => action.mutate(selectedPlan.id)}
              />
            </>
          )}
          <Button
            testID="paywall-restore"
            variant="plain"
            label={t('billing.restore')}
            disabled={action.isPending || !isOnline}
            isBusy={action.isPending && action.variables === 'restore'}
            onPress={() => action.mutate('restore')}
          />
        </>
      }
    >
      <Text variant="footnote" color="secondaryText">
        {t('billing.introduction')}
      </Text>
      <ProFeatureList />
      {selectedPlan ? (
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          disabled={action.isPending}
          onSelect={setSelectedPlanId}
        />
      ) : (
        <PlansPlaceholder isLoading={plansQuery.isFetching} onRetry={() => void plansQuery.refetch()} />
      )}
      <LegalLinks />
    </ClosableScreen>
  );
}
