import { addDays, getDateRangeHours, HOUR_MS, type DateRange } from '@pressure-log/core/time';
import type { HealthData, HealthReader } from '../../interfaces/health-reader';

/** Returns null without access, and also without any sample: that is how HealthKit conceals a denial. */
export async function readRangeHealthData(
  healthReader: Pick<HealthReader, 'readHealthData'>,
  { startDate, endDate }: DateRange,
  timeZone: string,
): Promise<HealthData | null> {
  // The sleep of startDate begins on the evening before it.
  const { startHour, endHour } = getDateRangeHours({ startDate: addDays(startDate, -1), endDate }, timeZone);
  const data = await healthReader.readHealthData({ startTime: startHour * HOUR_MS, endTime: endHour * HOUR_MS });
  if (data === null) return null;
  const sampleLists = [data.sleepIntervals, data.heartRateVariability.samples, data.restingHeartRates, data.headaches];
  return sampleLists.some((samples) => samples !== null && samples.length > 0) ? data : null;
}
