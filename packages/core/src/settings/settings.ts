import { z } from 'zod';
import { PRESSURE_UNITS, type AlertRule } from '../pressure';
import { localTimeSchema, timeZoneSchema } from '../schema';
import type { TierLimits } from '../tiers';

/** The settings record has this ID in every account. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000002';

export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];
export const SENSITIVITY_THRESHOLD_TENTHS: Record<Sensitivity, number> = { low: 60, medium: 40, high: 25 };

export const MIN_CUSTOM_THRESHOLD_TENTHS = 20;
export const MAX_CUSTOM_THRESHOLD_TENTHS = 100;
export const CUSTOM_THRESHOLD_STEP_TENTHS = 5;
export const HEADS_UP_HOURS = [1, 2, 3, 6] as const;

/** The settings that sync, with or without consent. They must therefore never hold health data. */
export const settingsSchema = z.strictObject({
  unit: z.enum(PRESSURE_UNITS),
  language: z.enum(LANGUAGES),
  /** The zone that the phone reported last. */
  timeZone: timeZoneSchema,
  uses24HourClock: z.boolean(),
  sensitivity: z.enum(SENSITIVITIES),
  isTideFilterOn: z.boolean(),
  /** The custom threshold or own-logs mode, as resolved by the phone. */
  proAlertRule: z
    .strictObject({
      thresholdTenths: z.int().min(MIN_CUSTOM_THRESHOLD_TENTHS).max(MAX_CUSTOM_THRESHOLD_TENTHS),
      isTideFilterOn: z.boolean(),
    })
    .nullable(),
  headsUpOn: z.boolean(),
  headsUpHours: z.literal(HEADS_UP_HOURS),
  eveningTime: localTimeSchema,
  morningTime: localTimeSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  unit: 'hPa',
  language: 'en',
  timeZone: 'UTC',
  uses24HourClock: true,
  sensitivity: 'medium',
  isTideFilterOn: true,
  proAlertRule: null,
  headsUpOn: false,
  headsUpHours: 2,
  eveningTime: '20:00',
  morningTime: '07:00',
};

export function resolveAlertRule(
  settings: Pick<Settings, 'sensitivity' | 'isTideFilterOn' | 'proAlertRule'>,
  tier: TierLimits,
): AlertRule {
  if (tier.hasCustomAlertRule && settings.proAlertRule !== null) return settings.proAlertRule;
  return {
    thresholdTenths: SENSITIVITY_THRESHOLD_TENTHS[settings.sensitivity],
    isTideFilterOn: settings.isTideFilterOn,
  };
}
