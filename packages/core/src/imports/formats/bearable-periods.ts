import { toInstantAtOffset, type LocalDate, type LocalTime } from '../../time';
import { joinNoteLines } from '../cells';
import type { ImportRow, Rating } from '../model';
import { convertRating } from '../rating-scale';
import { matchSymptoms } from '../symptoms';

export const PERIODS = ['pre', 'am', 'mid', 'pm', 'allday'] as const;
type Period = (typeof PERIODS)[number];
const MIDPOINTS: Record<Period, LocalTime> = { pre: '03:00', am: '09:00', mid: '15:00', pm: '21:00', allday: '12:00' };

/** One row of a Bearable export. It has exactly one of `symptom`, `mood` and `dose`. */
export interface Measurement {
  lineNumber: number;
  period: Period;
  time?: LocalTime;
  note: string;
  symptom?: { name: string; severity: number };
  mood?: number;
  dose?: { name: string; count: number };
}

interface Group {
  time: LocalTime;
  measurements: Measurement[];
}

function rateMeasurements(measurements: readonly Measurement[]): Rating {
  const severity = measurements.reduce((max, { symptom }) => Math.max(max, symptom?.severity ?? 0), 0);
  if (severity > 0)
    return { kind: 'severity', value: String(severity), face: severity >= 3 ? 1 : severity === 2 ? 2 : 3 };
  const mood = measurements.reduce((min, measurement) => Math.min(min, measurement.mood ?? Infinity), Infinity);
  if (mood === Infinity) return { kind: 'doseOnly', value: '', face: null };
  return { kind: 'mood', value: String(mood), face: convertRating(mood, '0-10', 'higherIsBetter') };
}

function createRow(date: LocalDate, { time, measurements }: Group): ImportRow {
  const symptomNames = measurements.flatMap(({ symptom }) => symptom?.name ?? []);
  const { symptoms, unmatchedText } = matchSymptoms(symptomNames);
  const notes = joinNoteLines([...new Set(measurements.map(({ note }) => note))]);
  const rating = rateMeasurements(measurements);
  const doses = measurements.flatMap(({ dose }) => dose ?? []);
  return {
    lineNumber: measurements[0]!.lineNumber,
    dateTime: { date, time },
    rating,
    content: [rating.kind, rating.value, symptomNames, doses, notes],
    fields: { symptoms, note: joinNoteLines([notes, unmatchedText]) },
    doses,
  };
}

/** Returns one row per period with a rating. The doses of any other period move to the nearest of those rows. */
export function combineMeasurements(date: LocalDate, dateMeasurements: readonly Measurement[]): ImportRow[] {
  const groups = PERIODS.map((period): Group => {
    const measurements = dateMeasurements.filter((measurement) => measurement.period === period);
    return { measurements, time: measurements.flatMap(({ time }) => time ?? []).sort()[0] ?? MIDPOINTS[period] };
  }).filter(({ measurements }) => measurements.length > 0);
  const ratedGroups = groups.filter(({ measurements }) => measurements.some(({ dose }) => dose === undefined));
  const targets = ratedGroups.length > 0 ? ratedGroups : groups.slice(0, 1);
  for (const measurement of groups.flatMap((group) => (targets.includes(group) ? [] : group.measurements))) {
    const doseInstant = toInstantAtOffset({ date, time: measurement.time ?? MIDPOINTS[measurement.period] }, 0);
    const getDistance = ({ time }: Group): number => Math.abs(toInstantAtOffset({ date, time }, 0) - doseInstant);
    const nearest = targets.reduce((best, group) => (getDistance(group) < getDistance(best) ? group : best));
    nearest.measurements.push(measurement);
  }
  return targets.map((group) => createRow(date, group));
}
