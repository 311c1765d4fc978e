import { IMPACT_LEVELS } from '@pressure-log/core/entries';
import { MEDICATION_GROUPS, MEDICATION_LIMIT_DAYS, type MedicationGroup } from '@pressure-log/core/medication';
import { getMedicineDayCount, type DoctorSummary, type RangeSummary } from '@pressure-log/core/summary';
import type { TFunction } from 'i18next';

/** Further medicines are named below the table, which keeps the summary on one page. */
export const MAX_MEDICINE_ROWS_PER_GROUP = 3;

export interface TableRow {
  label: string;
  /** One per block. */
  dayCounts: number[];
  /** A count at or above it is emphasized. */
  limitDays?: number;
  isMedicine?: boolean;
}

export interface TableSection {
  title: string | null;
  rows: TableRow[];
}

export function createTableSections({ total, blocks }: DoctorSummary, t: TFunction): TableSection[] {
  const createRow = (label: string, getDayCount: (block: RangeSummary) => number): TableRow => ({
    label,
    dayCounts: blocks.map(getDayCount),
  });

  function createGroupRows(group: MedicationGroup): TableRow[] {
    const groupRow = createRow(t(`vocabulary.medicationGroups.${group}`), (block) => block.medication[group].dayCount);
    const medicineRows = total.medication[group].medicines.slice(0, MAX_MEDICINE_ROWS_PER_GROUP).map(({ value }) => ({
      ...createRow(value, (block) => getMedicineDayCount(block.medication[group], value)),
      isMedicine: true,
    }));
    if (group === 'other') return medicineRows.length === 0 ? [] : [groupRow, ...medicineRows];
    const limitDays = MEDICATION_LIMIT_DAYS[group];
    const label = t('doctorSummary.groupWithLimit', { group: groupRow.label, limitDays });
    return [{ ...groupRow, label, limitDays }, ...medicineRows];
  }

  return [
    {
      title: null,
      rows: [
        createRow(t('doctorSummary.loggedDays'), (block) => block.loggedDayCount),
        createRow(t('doctorSummary.unwellDays'), (block) => block.unwellDayCount),
        createRow(t('doctorSummary.headacheDays'), (block) => block.headacheDayCount),
      ],
    },
    { title: t('doctorSummary.medicationDays'), rows: MEDICATION_GROUPS.flatMap(createGroupRows) },
    // Impact is an optional tag. Rows of zeros would tell a doctor that there was none.
    total.loggedDays.some((day) => day.impact !== null)
      ? {
          title: t('doctorSummary.impact'),
          rows: IMPACT_LEVELS.map((level) =>
            createRow(t(`vocabulary.impactLevels.${level}`), (block) => block.impactDayCounts[level]),
          ),
        }
      : { title: t('doctorSummary.impactNotLogged'), rows: [] },
  ];
}
