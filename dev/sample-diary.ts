import { createEntryFields, readEntryPressure, type Entry, type EntryFields } from '@pressure-log/core/entries';
import { classifyDay, type GridCell, type PressureSeries } from '@pressure-log/core/pressure';
import {
  addDays,
  getDayHours,
  getTrailingRange,
  listDates,
  MINUTE_MS,
  toInstant,
  toLocalDate,
} from '@pressure-log/core/time';
import { parse as parseUuid, v5 as createNamedUuid } from 'uuid';

type Details = Pick<EntryFields, 'face'> & Partial<EntryFields>;

const UNWELL_DETAILS: Details[] = [
  {
    face: 1,
    symptoms: ['headache', 'nausea', 'lightSensitivity'],
    doses: [{ name: 'Sumatriptan', class: 'triptan', count: 1 }],
    tags: ['poorSleep'],
    impact: 3,
    note: 'Behind the left eye. Lay down in the dark.',
  },
  {
    face: 2,
    symptoms: ['headache', 'neckPain'],
    doses: [{ name: 'Ibuprofen', class: 'painkiller', count: 2 }],
    tags: ['stress'],
    impact: 2,
  },
  { face: 2, symptoms: ['headache'], doses: [{ name: 'Ibuprofen', class: 'painkiller', count: 1 }], impact: 1 },
  { face: 2, symptoms: ['dizziness', 'fatigue'], tags: ['yawning'], impact: 1, note: 'Heavy head before the rain.' },
];
const WELL_DETAILS: Details[] = [{ face: 3, symptoms: ['fatigue'] }, { face: 4 }, { face: 4 }, { face: 5 }];

interface SampleDiaryOptions {
  cell: GridCell;
  timeZone: string;
  series: PressureSeries;
  now: number;
  dayCount: number;
}

/** Returns an invented diary that is worse on drop days. IDs derive from dates, so loading it twice adds nothing. */
export function createSampleDiary({ cell, timeZone, series, now, dayCount }: SampleDiaryOptions): Entry[] {
  const today = toLocalDate(now, timeZone);
  return listDates(getTrailingRange(addDays(today, -1), dayCount)).flatMap((date) => {
    const id = createNamedUuid(`sample-diary:${date}`, createNamedUuid.URL);
    const getFraction = (byteIndex: number): number => parseUuid(id)[byteIndex]! / 256;
    const isDropDay = (dayOffset: number): boolean =>
      classifyDay(series, getDayHours(addDays(date, dayOffset), timeZone)).isDropDay === true;
    const dropDayProbability = isDropDay(-1) ? 0.9 : 0.3;
    const isUnwell = getFraction(0) < (isDropDay(0) ? dropDayProbability : 0.03);
    if (!isUnwell && getFraction(1) < 0.15) return [];

    const candidates = isUnwell ? UNWELL_DETAILS : WELL_DETAILS;
    const details = candidates[Math.floor(getFraction(2) * candidates.length)]!;
    const loggedFor = toInstant({ date, time: '08:00' }, timeZone) + Math.floor(getFraction(3) * 780) * MINUTE_MS;
    const pressure = readEntryPressure({ cell, loggedFor }, series);
    return { id, ...createEntryFields({ ...details, loggedFor, createdAt: loggedFor, timeZone, cell, pressure }) };
  });
}
