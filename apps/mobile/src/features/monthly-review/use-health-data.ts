import type { DateRange } from '@pressure-log/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { HealthData } from '../../interfaces/health-reader';
import { useServices } from '../../services/context';
import { useStoredValue, useTimeZone } from '../../services/hooks';
import { IS_HEALTH_DATA_ON } from '../../storage/preferences';
import { useReportWriteFailure, useToast } from '../../ui';
import { readRangeHealthData } from './read-health-data';

/** Returns the preference and its setter. Turning it on asks for access first, and says why if there is none. */
export function useHealthDataPreference(): [boolean, (isOn: boolean) => void] {
  const { t } = useTranslation();
  const { healthReader } = useServices().adapters;
  const [isOn, saveIsOn] = useStoredValue(IS_HEALTH_DATA_ON);
  const reportWriteFailure = useReportWriteFailure();
  const showToast = useToast();

  async function enableHealthData(): Promise<void> {
    const access = await healthReader.requestAccess().catch(() => 'failed' as const);
    if (access === 'granted') await saveIsOn(true);
    else showToast({ message: t(`monthlyReview.health.${access}`) });
  }

  return [isOn, (shouldEnable) => reportWriteFailure(shouldEnable ? enableHealthData() : saveIsOn(false))];
}

/** The query is not marked `isPersisted`, and `gcTime` discards its data as soon as no screen shows it. */
export function useHealthData({ startDate, endDate }: DateRange): UseQueryResult<HealthData | null> {
  const { healthReader } = useServices().adapters;
  const timeZone = useTimeZone();
  return useQuery({
    queryKey: ['healthData', startDate, endDate, timeZone],
    queryFn: () => readRangeHealthData(healthReader, { startDate, endDate }, timeZone),
    networkMode: 'always',
    gcTime: 0,
  });
}
