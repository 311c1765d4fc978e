import { formatPressure, formatPressureValue, type PressureUnit } from '@pressure-log/core/pressure';
import type { Language } from '@pressure-log/core/settings';
import type { LocalDate, LocalTime } from '@pressure-log/core/time';
import memoize from 'lodash/memoize';

const DATE_STYLES = {
  /** Wed */
  weekday: { weekday: 'short' },
  /** Wednesday */
  longWeekday: { weekday: 'long' },
  /** Jan 13 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Wed, Jan 13 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jan 13, 2027 */
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Wed, Jan 13, 2027 */
  weekdayDate: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  /** January 2027 */
  yearMonth: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

export interface FormatOptions {
  language: Language;
  regionCode: string;
  uses24HourClock: boolean;
  firstDayOfWeek: number;
  unit: PressureUnit;
}

export interface Formatter {
  unit: PressureUnit;
  /** 0 is Sunday. */
  firstDayOfWeek: number;
  formatPressure: (tenths: number) => string;
  formatPressureValue: (tenths: number) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  formatTime: (time: LocalTime) => string;
  /** Formats a whole hour briefly: "9 AM" or "09:00". */
  formatHour: (time: LocalTime) => string;
}

function parseTime(time: LocalTime): number {
  return Date.parse(`2000-01-01T${time}:00Z`);
}

/** Formats wall-clock values as if they were UTC, so that the tzdata of the runtime is never consulted. */
export function createFormatter(options: FormatOptions): Formatter {
  const { language, regionCode, uses24HourClock, firstDayOfWeek, unit } = options;
  const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(`${language}-${regionCode}`, { ...options, timeZone: 'UTC' });
  const getDateFormat = memoize((style: DateStyle) => createFormat(DATE_STYLES[style]));
  // With `hour12`, engines that predate ECMA-402 2024 show noon as "0:00 pm" in a 24-hour region.
  const twelveHourCycle = language === 'ja' ? 'h11' : 'h12';
  const timeFormat = createFormat(
    uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: twelveHourCycle },
  );
  const hourFormat = uses24HourClock ? timeFormat : createFormat({ hour: 'numeric', hourCycle: twelveHourCycle });
  return {
    unit,
    firstDayOfWeek,
    formatPressure: (tenths) => formatPressure(tenths, unit),
    formatPressureValue: (tenths) => formatPressureValue(tenths, unit),
    formatDate: (date, style) => getDateFormat(style).format(Date.parse(date)),
    formatTime: (time) => timeFormat.format(parseTime(time)),
    formatHour: (time) => (time.endsWith(':00') ? hourFormat : timeFormat).format(parseTime(time)),
  };
}
