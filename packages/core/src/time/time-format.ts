import type { LocalTime } from './local-date';

export interface TimeFormatter {
  formatTime: (time: LocalTime) => string;
  /** Formats a whole hour briefly: "9 AM" or "09:00". */
  formatHour: (time: LocalTime) => string;
}

const timeFormatters = new Map<string, TimeFormatter>();

function parseTime(time: LocalTime): number {
  return Date.parse(`2000-01-01T${time}:00Z`);
}

function createTimeFormatter(locale: string, uses24HourClock: boolean): TimeFormatter {
  // With `hour12`, engines that predate ECMA-402 2024 show noon as "0:00 pm" in a 24-hour region.
  const options: Intl.DateTimeFormatOptions = uses24HourClock
    ? { timeZone: 'UTC', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { timeZone: 'UTC', hour: 'numeric', hourCycle: locale.startsWith('ja') ? 'h11' : 'h12' };
  const hourFormat = new Intl.DateTimeFormat(locale, options);
  const timeFormat = new Intl.DateTimeFormat(locale, { ...options, minute: '2-digit' });
  return {
    formatTime: (time) => timeFormat.format(parseTime(time)),
    formatHour: (time) => (time.endsWith(':00') ? hourFormat : timeFormat).format(parseTime(time)),
  };
}

/** Returns a cached formatter, because constructing one costs far more than a push. `locale` is a BCP 47 tag. */
export function getTimeFormatter(locale: string, { uses24HourClock }: { uses24HourClock: boolean }): TimeFormatter {
  const key = `${locale}:${uses24HourClock}`;
  const formatter = timeFormatters.get(key) ?? createTimeFormatter(locale, uses24HourClock);
  timeFormatters.set(key, formatter);
  return formatter;
}
