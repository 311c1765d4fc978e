import type { Dose, MedicationClass } from '../entries';

/** The groups that have an overuse limit. */
export const LIMITED_MEDICATION_GROUPS = ['painkiller', 'triptanOrSimilar'] as const;
export type LimitedMedicationGroup = (typeof LIMITED_MEDICATION_GROUPS)[number];

export const MEDICATION_GROUPS = [...LIMITED_MEDICATION_GROUPS, 'other'] as const;
export type MedicationGroup = (typeof MEDICATION_GROUPS)[number];

export const MEDICATION_GROUP_BY_CLASS: Record<MedicationClass, MedicationGroup> = {
  painkiller: 'painkiller',
  triptan: 'triptanOrSimilar',
  combination: 'triptanOrSimilar',
  opioid: 'triptanOrSimilar',
  ergot: 'triptanOrSimilar',
  other: 'other',
};

/** The number of days with a dose, in one 30-day block, that meets the overuse limit. */
export const MEDICATION_LIMIT_DAYS: Record<LimitedMedicationGroup, number> = { painkiller: 15, triptanOrSimilar: 10 };

/** Returns whether `dose` belongs to a group with an overuse limit. */
export function isAcuteDose(dose: Dose): boolean {
  return MEDICATION_GROUP_BY_CLASS[dose.class] !== 'other';
}
