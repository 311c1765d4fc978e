import type { DateTimePicker } from '../interfaces/date-time-picker';

export function createDateTimePicker(): DateTimePicker {
  return {};
}
