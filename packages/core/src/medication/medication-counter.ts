import { getEntryEpochDay, type EntryFields, type EntryTime } from '../entries';
import { toEpochDay, type LocalDate } from '../time';
import { BLOCK_DAYS } from './blocks';
import {
  LIMITED_MEDICATION_GROUPS,
  MEDICATION_GROUP_BY_CLASS,
  MEDICATION_LIMIT_DAYS,
  type LimitedMedicationGroup,
} from './medication-groups';

const PRIOR_BLOCK_INDEXES = [1, 2, 3];
const COMBINED_USE_DAYS = 10;

interface MedicationGroupUse {
  group: LimitedMedicationGroup;
  /** Distinct days with a dose in the current block. */
  dayCount: number;
  limitDays: number;
  /** `sustained` means that the three blocks before the current one meet the limit too. */
  status: 'belowLimit' | 'limitMet' | 'sustained';
}

export interface MedicationUse {
  groups: MedicationGroupUse[];
  /** Distinct days with a dose of either group in the current block. */
  combinedDayCount: number;
  /** True if both groups are in use, neither meets its limit, and together they cover at least 10 days. */
  hasFrequentCombinedUse: boolean;
}

export function countMedicationUse(
  entries: readonly (EntryTime & Pick<EntryFields, 'doses'>)[],
  today: LocalDate,
): MedicationUse {
  const todayEpochDay = toEpochDay(today);
  const dayAgesByGroup = { painkiller: new Set<number>(), triptanOrSimilar: new Set<number>() };
  for (const entry of entries) {
    const dayAge = todayEpochDay - getEntryEpochDay(entry);
    if (dayAge >= (PRIOR_BLOCK_INDEXES.length + 1) * BLOCK_DAYS) continue;
    for (const dose of entry.doses) {
      const group = MEDICATION_GROUP_BY_CLASS[dose.class];
      if (group !== 'other') dayAgesByGroup[group].add(dayAge);
    }
  }

  const groups = LIMITED_MEDICATION_GROUPS.map((group) => assessGroupUse(group, dayAgesByGroup[group]));
  const combinedDayAges = new Set([...dayAgesByGroup.painkiller, ...dayAgesByGroup.triptanOrSimilar]);
  const combinedDayCount = countBlockDays(combinedDayAges, 0);
  return {
    groups,
    combinedDayCount,
    hasFrequentCombinedUse:
      combinedDayCount >= COMBINED_USE_DAYS && groups.every((use) => use.dayCount > 0 && use.status === 'belowLimit'),
  };
}

function countBlockDays(dayAges: ReadonlySet<number>, blockIndex: number): number {
  return [...dayAges].filter((dayAge) => Math.floor(dayAge / BLOCK_DAYS) === blockIndex).length;
}

function assessGroupUse(group: LimitedMedicationGroup, dayAges: ReadonlySet<number>): MedicationGroupUse {
  const limitDays = MEDICATION_LIMIT_DAYS[group];
  const dayCount = countBlockDays(dayAges, 0);
  if (dayCount < limitDays) return { group, dayCount, limitDays, status: 'belowLimit' };
  const isSustained = PRIOR_BLOCK_INDEXES.every((blockIndex) => countBlockDays(dayAges, blockIndex) >= limitDays);
  return { group, dayCount, limitDays, status: isSustained ? 'sustained' : 'limitMet' };
}
