import groupBy from 'lodash/groupBy.js';
import {
  filterEntriesByDate,
  getEntryEpochDay,
  isUnwell,
  SYMPTOMS,
  TAGS,
  type Dose,
  type EntryFields,
  type EntryTime,
  type Face,
  type ImpactLevel,
  type Symptom,
  type Tag,
} from '../entries';
import { isAcuteDose, MEDICATION_GROUP_BY_CLASS, type MedicationGroup } from '../medication';
import { foldMedicineName } from '../medicines';
import { countDates, fromEpochDay, type DateRange, type LocalDate } from '../time';

export type SummaryEntry = EntryTime & Pick<EntryFields, 'face' | 'symptoms' | 'doses' | 'tags' | 'impact'>;

/** All entries of one local date, merged. */
export interface LoggedDay {
  date: LocalDate;
  worstFace: Face;
  isUnwell: boolean;
  hasHeadache: boolean;
  /** True if some dose is of a group with an overuse limit; a daily preventive does not set it. */
  hasAcuteMedication: boolean;
  /** The highest level of the day; null if no entry has one. */
  impact: ImpactLevel | null;
  symptoms: Symptom[];
  tags: Tag[];
  doses: Dose[];
}

export interface Frequency<T> {
  value: T;
  dayCount: number;
}

interface MedicationSummary {
  dayCount: number;
  /** Medicine names, most frequent first. Names that `foldMedicineName` makes equal are one medicine. */
  medicines: Frequency<string>[];
}

/** Every count is of distinct local dates, on the entries' actual dates: the next-day rule does not apply. */
export interface RangeSummary extends DateRange {
  dayCount: number;
  /** Oldest first. */
  loggedDays: LoggedDay[];
  loggedDayCount: number;
  unwellDayCount: number;
  headacheDayCount: number;
  acuteMedicationDayCount: number;
  medication: Record<MedicationGroup, MedicationSummary>;
  impactDayCounts: Record<ImpactLevel, number>;
  /** Only those that occur, most frequent first. */
  symptoms: Frequency<Symptom>[];
  /** Only those that occur, most frequent first. */
  tags: Frequency<Tag>[];
}

/** @param entries In any order; those outside `range` are ignored. */
export function summarizeRange(entries: readonly SummaryEntry[], range: DateRange): RangeSummary {
  const days = listLoggedDays(filterEntriesByDate(entries, range));
  const countDays = (predicate: (day: LoggedDay) => boolean): number => days.filter(predicate).length;
  const countImpactDays = (level: ImpactLevel): number => countDays((day) => day.impact === level);
  return {
    startDate: range.startDate,
    endDate: range.endDate,
    dayCount: countDates(range),
    loggedDays: days,
    loggedDayCount: days.length,
    unwellDayCount: countDays((day) => day.isUnwell),
    headacheDayCount: countDays((day) => day.hasHeadache),
    acuteMedicationDayCount: countDays((day) => day.hasAcuteMedication),
    medication: {
      painkiller: summarizeMedication(days, 'painkiller'),
      triptanOrSimilar: summarizeMedication(days, 'triptanOrSimilar'),
      other: summarizeMedication(days, 'other'),
    },
    impactDayCounts: { 0: countImpactDays(0), 1: countImpactDays(1), 2: countImpactDays(2), 3: countImpactDays(3) },
    symptoms: rankFrequencies(
      SYMPTOMS.map((value) => ({ value, dayCount: countDays((day) => day.symptoms.includes(value)) })),
    ),
    tags: rankFrequencies(TAGS.map((value) => ({ value, dayCount: countDays((day) => day.tags.includes(value)) }))),
  };
}

/** Returns 0 for a medicine that `medication` does not list. */
export function getMedicineDayCount(medication: MedicationSummary, name: string): number {
  return medication.medicines.find(({ value }) => foldMedicineName(value) === foldMedicineName(name))?.dayCount ?? 0;
}

function listLoggedDays(entries: readonly SummaryEntry[]): LoggedDay[] {
  return Object.entries(groupBy(entries, getEntryEpochDay))
    .map(([epochDay, dayEntries]) => mergeDayEntries(fromEpochDay(Number(epochDay)), dayEntries))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}

function mergeDayEntries(date: LocalDate, entries: readonly SummaryEntry[]): LoggedDay {
  const symptoms = entries.flatMap((entry) => entry.symptoms);
  const doses = entries.flatMap((entry) => entry.doses);
  const impacts = entries.flatMap((entry) => entry.impact ?? []);
  return {
    date,
    worstFace: Math.min(...entries.map((entry) => entry.face)) as Face,
    isUnwell: entries.some(isUnwell),
    hasHeadache: symptoms.includes('headache'),
    hasAcuteMedication: doses.some(isAcuteDose),
    impact: impacts.length === 0 ? null : (Math.max(...impacts) as ImpactLevel),
    symptoms,
    tags: entries.flatMap((entry) => entry.tags),
    doses,
  };
}

function summarizeMedication(days: readonly LoggedDay[], group: MedicationGroup): MedicationSummary {
  const groupDates = new Set<LocalDate>();
  const medicinesByKey = new Map<string, { name: string; dates: Set<LocalDate> }>();
  for (const { date, doses } of days) {
    for (const dose of doses) {
      if (MEDICATION_GROUP_BY_CLASS[dose.class] !== group) continue;
      const name = dose.name.trim();
      const key = foldMedicineName(name);
      groupDates.add(date);
      medicinesByKey.set(key, { name, dates: (medicinesByKey.get(key)?.dates ?? new Set<LocalDate>()).add(date) });
    }
  }
  const medicines = [...medicinesByKey.values()].map(({ name, dates }) => ({ value: name, dayCount: dates.size }));
  return { dayCount: groupDates.size, medicines: rankFrequencies(medicines) };
}

function rankFrequencies<T>(frequencies: Frequency<T>[]): Frequency<T>[] {
  return frequencies.filter(({ dayCount }) => dayCount > 0).sort((first, second) => second.dayCount - first.dayCount);
}
