/** What a tier gets. Safety features have no property here, so nothing can lock them. */
export interface TierLimits {
  forecastDays: number;
  graphHistoryDays: number;
  /** Null means no limit. */
  diaryHistoryDays: number | null;
  /** Includes the current location. */
  locationCount: number;
  hasEntryPressureContext: boolean;
  hasCustomAlertRule: boolean;
  hasDetailedCounts: boolean;
  hasMonthlyReview: boolean;
  hasExport: boolean;
  hasWidgetGraph: boolean;
}

export const TIER_LIMITS: Record<'free' | 'pro', TierLimits> = {
  free: {
    forecastDays: 2,
    graphHistoryDays: 7,
    diaryHistoryDays: 30,
    locationCount: 1,
    hasEntryPressureContext: false,
    hasCustomAlertRule: false,
    hasDetailedCounts: false,
    hasMonthlyReview: false,
    hasExport: false,
    hasWidgetGraph: false,
  },
  pro: {
    forecastDays: 10,
    graphHistoryDays: 90,
    diaryHistoryDays: null,
    locationCount: 5,
    hasEntryPressureContext: true,
    hasCustomAlertRule: true,
    hasDetailedCounts: true,
    hasMonthlyReview: true,
    hasExport: true,
    hasWidgetGraph: true,
  },
};

export function isProActive(proExpiresAt: number | null, now: number): boolean {
  return proExpiresAt !== null && proExpiresAt > now;
}

export function getTierLimits({ isPro }: { isPro: boolean }): TierLimits {
  return isPro ? TIER_LIMITS.pro : TIER_LIMITS.free;
}
