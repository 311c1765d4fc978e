import { formatPressure, formatPressureValue, type PressureUnit } from '@pressure-log/core/pressure';
import type { Language } from '@pressure-log/core/settings';
import { getTimeFormatter, type LocalDate, type TimeFormatter } from '@pressure-log/core/time';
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

export interface Formatter extends TimeFormatter {
  unit: PressureUnit;
  /** 0 is Sunday. */
  firstDayOfWeek: number;
  formatPressure: (tenths: number) => string;
  formatPressureValue: (tenths: number) => string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
}

/** Formats wall-clock values as if they were UTC, so that the tzdata of the runtime is never consulted. */
export function createFormatter(options: FormatOptions): Formatter {
  const { language, regionCode, firstDayOfWeek, unit } = options;
  const locale = `${language}-${regionCode}`;
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  return {
    ...getTimeFormatter(locale, options),
    unit,
    firstDayOfWeek,
    formatPressure: (tenths) => formatPressure(tenths, unit),
    formatPressureValue: (tenths) => formatPressureValue(tenths, unit),
    formatDate: (date, style) => getDateFormat(style).format(Date.parse(date)),
  };
}
