/** Converts between wall-clock values and the instants on which the native pickers work. */
import { toInstant, toLocalDate, toLocalDateTime, type LocalDate } from '@pressure-log/core/time';
import type { DatePickerProps, TimePickerProps } from '../interfaces/date-time-picker';

export interface PickerValues {
  mode: 'date' | 'time';
  /** The device's zone if absent. */
  timeZoneName?: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

/**
 * A calendar marks today and disables days in the device's `timeZone`, so dates are given in that zone. Each is
 * represented by its noon, which stays on the same date if the system's tzdata differs from the app's.
 */
export function toDatePickerValues(props: DatePickerProps, timeZone: string): PickerValues {
  const { value, minDate, maxDate, onChange } = props;
  const toNoon = (date: LocalDate): Date => new Date(toInstant({ date, time: '12:00' }, timeZone));
  return {
    mode: 'date',
    value: toNoon(value),
    // A native picker displays the nearest bound instead of a value outside its bounds.
    minimumDate: minDate === undefined ? undefined : toNoon(value < minDate ? value : minDate),
    maximumDate: maxDate === undefined ? undefined : toNoon(value > maxDate ? value : maxDate),
    onValueChange: (_event, date) => onChange(toLocalDate(date.getTime(), timeZone)),
  };
}

/** Times are given in UTC, so that no offset or DST gap alters them. */
export function toTimePickerValues({ value, onChange }: TimePickerProps): PickerValues {
  return {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event, date) => onChange(toLocalDateTime(date.getTime(), 'UTC').time),
  };
}
