import type { DateTimePicker } from '../../apps/mobile/src/interfaces/date-time-picker';

export function createFakeDateTimePicker(): DateTimePicker {
  return {};
}
