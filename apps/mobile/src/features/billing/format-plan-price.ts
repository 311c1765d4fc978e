import type { TFunction } from 'i18next';
import type { Plan } from '../../interfaces/billing';

/** Returns the trial and the price after it, as in "14 days free, then $29.99 a year". */
export function formatPlanPrice(t: TFunction, { id, formattedPrice, trial }: Plan): string {
  const price = t(`billing.plans.${id}.price`, { price: formattedPrice });
  if (trial === null) return price;
  return t('billing.trialThenPrice', { trial: t(`billing.trial.${trial.unit}`, { count: trial.count }), price });
}
