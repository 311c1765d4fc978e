import {
  getDayHours,
  HOUR_MS,
  HOURS_PER_DAY,
  listDates,
  toEpochDay,
  toInstant,
  toLocalDate,
  toLocalDateTime,
  type HourRange,
  type LocalDateTime,
} from '@pressure-log/core/time';
import range from 'lodash/range';

const HOUR_STEPS = [1, 2, 3, 6, 12];
const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28, 56];
/** A weekday needs this fraction of the width of a date or a time. */
const WEEKDAY_WIDTH_FRACTION = 0.52;

export interface TimeTick extends LocalDateTime {
  /** Epoch hours; fractional in a zone whose offset is. */
  hour: number;
  /** Where the label is centred: in the middle of its day if the axis shows no times. */
  labelHour: number;
  /** What the label shows. Null is a day separator without a label. */
  labelKind: 'time' | 'weekday' | 'date' | null;
}

/** Returns a tick at each local midnight, and at round hours if their labels fit. */
export function listTimeTicks(hourRange: HourRange, timeZone: string, maxLabelCount: number): TimeTick[] {
  const { startHour, endHour } = hourRange;
  const hoursPerLabel = (endHour - startHour) / maxLabelCount;
  const hourStep = HOUR_STEPS.find((step) => step >= hoursPerLabel) ?? HOURS_PER_DAY;
  const hasWeekdayLabels = hoursPerLabel * WEEKDAY_WIDTH_FRACTION <= HOURS_PER_DAY;
  const dayStep = DAY_STEPS.find((step) => step * HOURS_PER_DAY >= hoursPerLabel) ?? DAY_STEPS.at(-1)!;
  const startDate = toLocalDate(startHour * HOUR_MS, timeZone);
  const endDate = toLocalDate(endHour * HOUR_MS, timeZone);

  return listDates({ startDate, endDate })
    .flatMap((date): TimeTick[] => {
      const dateLabelKind = toEpochDay(date) % dayStep === 0 ? 'date' : null;
      const labelKind = hasWeekdayLabels ? 'weekday' : dateLabelKind;
      const timeTicks = range(hourStep, HOURS_PER_DAY, hourStep).flatMap((wallClockHour): TimeTick[] => {
        const time = `${String(wallClockHour).padStart(2, '0')}:00`;
        const instant = toInstant({ date, time }, timeZone);
        const isSkippedByDst = toLocalDateTime(instant, timeZone).time !== time;
        const hour = instant / HOUR_MS;
        return isSkippedByDst ? [] : [{ date, time, hour, labelHour: hour, labelKind: 'time' }];
      });
      const day = getDayHours(date, timeZone);
      const labelHour = timeTicks.length === 0 ? (day.startHour + day.endHour) / 2 : day.startHour;
      return [{ date, time: '00:00', hour: day.startHour, labelHour, labelKind }, ...timeTicks];
    })
    .filter(({ hour, labelHour }) => labelHour >= startHour && hour < endHour);
}
