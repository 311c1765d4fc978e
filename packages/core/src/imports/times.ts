import type { LocalTime } from '../time';
import { RowError } from './model';

export const MAX_OFFSET_MINUTES = 14 * 60;

const MERIDIEM = String.raw`[ap]\.? ?m\.?|午前|午後`;
const ZONE = String.raw`Z|(?:UTC|GMT)(?:[+-]\d\d?(?::?\d\d)?)?|[+-]\d\d:?\d\d`;
/** Captures the leading meridiem, hour, minute, trailing meridiem and zone of a time at the end of a text. */
const TIME_PATTERN = new RegExp(
  String.raw`(?:^|[\sT]|(午前|午後)\s*)(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)?\s*(${MERIDIEM})?\s*(${ZONE})?$`,
  'i',
);

export interface ClockTime {
  time: LocalTime;
  utcOffsetMinutes?: number;
}

/** Rewrites "15時30分", "15.30", "15 Uhr" and "3pm" with a colon and minutes. */
function normalizeTime(cell: string): string {
  return cell
    .normalize('NFKC')
    .trim()
    .replace(/(\d)時(?:(\d\d?)分|(半))?(?:頃|ごろ)?$/, (_, hour: string, minute = '', half?: string) =>
      half ? `${hour}:30` : `${hour}:${String(minute).padStart(2, '0')}`,
    )
    .replace(/^([1-9]|\d\d)\.(\d\d)(?=\s*(?:[ap]m|uhr)?$)/i, '$1:$2')
    .replace(/(^|\s)(\d\d?)(?=\s*(?:[ap]m|uhr)$)/i, '$1$2:00')
    .replace(/ ?uhr$/i, '');
}

function parseUtcOffset(zone: string): number {
  const [, sign, hours = '0', minutes = '0'] = /([+-])(\d\d??):?(\d\d)?$/.exec(zone) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}

export function removeTime(cell: string): string {
  return normalizeTime(cell).replace(TIME_PATTERN, '');
}

/** Returns null unless `cell` ends in a 12-hour or 24-hour time. Throws `RowError` if that time is out of range. */
export function findTime(cell: string): ClockTime | null {
  const match = TIME_PATTERN.exec(normalizeTime(cell));
  if (match === null) return null;
  const [, leadingMeridiem, hourText, minuteText, meridiem = leadingMeridiem, zone] = match;
  const statedHour = Number(hourText);
  const isPm = /p|後/i.test(meridiem ?? '');
  const utcOffsetMinutes = zone === undefined ? undefined : parseUtcOffset(zone);
  const isInRange =
    statedHour <= (meridiem && !isPm ? 12 : 23) &&
    Number(minuteText) < 60 &&
    Math.abs(utcOffsetMinutes ?? 0) <= MAX_OFFSET_MINUTES;
  if (!isInRange) throw new RowError('time', cell);
  const hour = meridiem ? (statedHour % 12) + (isPm ? 12 : 0) : statedHour;
  return { time: `${String(hour).padStart(2, '0')}:${minuteText}`, utcOffsetMinutes };
}

/**
 * Parses the cell of a time column, and returns the start of a range such as "8:00 - 14:00". Only a numeric date may
 * precede the time: "evening 8:00" is not 08:00.
 */
export function parseTime(cell: string): LocalTime {
  const startText = cell.normalize('NFKC').replace(/(?<=:\d\d) ?[-–~〜] ?\d\d?:\d\d$/, '');
  const time = findTime(startText)?.time;
  if (time === undefined || /[^\d\s/.-]/.test(removeTime(startText))) throw new RowError('time', cell);
  return time;
}
