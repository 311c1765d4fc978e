import { z } from 'zod';
import type { StoredValue } from './value-store';

/** Declares a preference that is off by default. */
export function defineFlag(key: string): StoredValue<boolean> {
  return { store: 'preferences', key, schema: z.boolean(), defaultValue: false };
}

export const IS_ONBOARDED = defineFlag('isOnboarded');
export const ARE_TAGS_ON = defineFlag('areTagsOn');
export const IS_BAROMETER_ON = defineFlag('isBarometerOn');
export const IS_HEALTH_DATA_ON = defineFlag('isHealthDataOn');
export const IS_PERIOD_LOG_ON = defineFlag('isPeriodLogOn');
