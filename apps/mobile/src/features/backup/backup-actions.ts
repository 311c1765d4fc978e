import { formatBackup, type Backup, type RestorePlan } from '@pressure-log/core/backup';
import { toLocalDate } from '@pressure-log/core/time';
import type { Services } from '../../services/services';
import { ARE_TAGS_ON, IS_BAROMETER_ON, IS_PERIOD_LOG_ON } from '../../storage/preferences';
import { listBarometerReadings, mergeBarometerReadings } from '../barometer';
import { listPeriods, mergePeriods } from '../period-log';
import { restoreRecords } from './restore-records';

interface BackupOptions {
  includesPeriods: boolean;
  includesReadings: boolean;
}

export function shareBackup(services: Services, { includesPeriods, includesReadings }: BackupOptions): Promise<void> {
  const { adapters, diary, preferences, deviceState } = services;
  const createdAt = adapters.clock.getTime();
  return adapters.fileSharer.shareFile({
    fileName: `pressure-log-backup-${toLocalDate(createdAt, deviceState.getState().timeZone)}.json`,
    mimeType: 'application/json',
    encoding: 'utf8',
    content: formatBackup({
      createdAt,
      records: diary.listLiveRecords(),
      areTagsOn: preferences.getValue(ARE_TAGS_ON),
      periods: includesPeriods ? [...listPeriods(services)] : [],
      barometerReadings: includesReadings ? listBarometerReadings(services) : [],
    }),
  });
}

/** Every step is idempotent, so a restore that a failed write interrupted can be repeated. */
export async function restoreBackup(services: Services, backup: Backup): Promise<RestorePlan> {
  const plan = await restoreRecords(services.diary, backup);
  // Device-only records are hidden while their feature is off.
  if (plan.barometerReadings.length > 0) {
    await mergeBarometerReadings(services, plan.barometerReadings);
    await services.preferences.setValue(IS_BAROMETER_ON, true);
    // A trial reading shows the permission prompt now instead of at the next log.
    void services.adapters.barometer.readPressureTenths();
  }
  if (backup.periods.length > 0) {
    await mergePeriods(services, backup.periods);
    await services.preferences.setValue(IS_PERIOD_LOG_ON, true);
  }
  if (backup.areTagsOn) await services.preferences.setValue(ARE_TAGS_ON, true);
  return plan;
}
