import type { LocalDate, LocalTime } from '@pressure-log/core/time';
import type { ComponentType } from 'react';

interface PickerProps<TValue> {
  /** Spoken by screen readers. */
  label: string;
  value: TValue;
  /** Receives complete values only. */
  onChange: (value: TValue) => void;
  testID?: string;
}

/** The bounds guide the picker but do not validate: a typed date can lie outside them. */
export interface DatePickerProps extends PickerProps<LocalDate> {
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

export type TimePickerProps = PickerProps<LocalTime>;

/** The platform's own controls. Screens use them through `DateField` and `TimeField`. */
export interface DateTimePicker {
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
