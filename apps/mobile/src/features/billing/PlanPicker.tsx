import type { PlanId } from '@pressure-log/core/billing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '../../interfaces/billing';
import { useServices } from '../../services/context';
import { ListSection, RadioRow } from '../../ui';

interface PlanPickerProps {
  plans: readonly Plan[];
  selectedPlan: Plan;
  disabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ plans, selectedPlan, disabled, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useServices().adapters.billing;
  const renewalTerms = t(selectedPlan.trial === null ? 'billing.renewal.paid' : 'billing.renewal.trial', {
    price: t(`billing.plans.${selectedPlan.id}.price`, { price: selectedPlan.formattedPrice }),
    store: t(`billing.stores.${store}`),
  });
  return (
    <ListSection role="radiogroup" title={t('billing.choosePlan')} footer={renewalTerms}>
      {plans.map(({ id, formattedPrice, trial }) => (
        <RadioRow
          key={id}
          testID={`plan-${id}`}
          title={t(`billing.plans.${id}.title`, { price: formattedPrice })}
          subtitle={trial === null ? undefined : t(`billing.trial.${trial.unit}`, { count: trial.count })}
          isSelected={id === selectedPlan.id}
          disabled={disabled}
          onSelect={() => onSelect(id)}
        />
      ))}
    </ListSection>
  );
}
