import { DAYS_PER_WEEK } from '@pressure-log/core/summary';
import type { ProductSubscriptionAndroid, ProductSubscriptionIOS } from 'react-native-iap';
import type { Plan, TrialLength } from '../interfaces/billing';

const UNITS_BY_ISO_DESIGNATOR: Record<string, TrialLength['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

export type StoreOffer = Omit<Plan, 'id'> & { offerToken?: string };

/** Parses the ISO 8601 durations that Play uses, such as P3D, P1M and P4W2D. */
function parseBillingPeriod(duration: string): TrialLength | null {
  const [, weekCount, dayCount] = /^P(\d+)W(\d+)D$/.exec(duration) ?? [];
  if (weekCount !== undefined) return { unit: 'day', count: Number(weekCount) * DAYS_PER_WEEK + Number(dayCount) };
  const [, count, designator = ''] = /^P(\d+)([DWMY])$/.exec(duration) ?? [];
  const unit = UNITS_BY_ISO_DESIGNATOR[designator];
  return unit === undefined ? null : { unit, count: Number(count) };
}

export function selectAppStoreOffer(
  product: ProductSubscriptionIOS,
  { isEligibleForTrial }: { isEligibleForTrial: boolean },
): StoreOffer {
  const { period, periodCount } =
    product.subscriptionOffers?.find(
      ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
    ) ?? {};
  const trial =
    isEligibleForTrial && period && period.unit !== 'unknown'
      ? { unit: period.unit, count: period.value * (periodCount ?? 1) }
      : null;
  return { formattedPrice: product.displayPrice, trial };
}

/** Returns the free-trial offer, or else the base plan. Play lists only the offers that the user is eligible for. */
export function selectPlayOffer(product: ProductSubscriptionAndroid): StoreOffer | null {
  const offers = product.subscriptionOffers.flatMap(({ offerTokenAndroid, pricingPhasesAndroid }): StoreOffer[] => {
    const [firstPhase, secondPhase, thirdPhase] = pricingPhasesAndroid?.pricingPhaseList ?? [];
    if (!offerTokenAndroid || firstPhase === undefined || thirdPhase !== undefined) return [];
    const offer = { offerToken: offerTokenAndroid, formattedPrice: (secondPhase ?? firstPhase).formattedPrice };
    if (secondPhase === undefined) return [{ ...offer, trial: null }];
    // The Paywall cannot state the terms of a discounted phase, so such an offer is not sold.
    const trial = firstPhase.priceAmountMicros === '0' ? parseBillingPeriod(firstPhase.billingPeriod) : null;
    return trial === null ? [] : [{ ...offer, trial }];
  });
  return offers.find(({ trial }) => trial !== null) ?? offers[0] ?? null;
}
