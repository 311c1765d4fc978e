import { verifyAlert, type AlertHistory } from '@pressure-log/core/alerts';
import { classifyDays, COUNT_WINDOW_DAYS, listRequiredSeries } from '@pressure-log/core/counts';
import { convertPressure, getCellKey, type PressureSeries } from '@pressure-log/core/pressure';
import { addDays, getDayHours, toLocalDate } from '@pressure-log/core/time';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import { alertEvents } from '../database/schema/alerts';
import type { AccountMergeHandler, BaseDependencies } from '../feature';
import type { WeatherDependencies } from '../weather';

/**
 * Returns the events of the last 90 days, newest first. `updatedDropHpa` is computed from the weather source on each
 * read, so it follows every new run until the day is in the archive.
 */
export async function queryAlertHistory(
  { database, clock, weatherSource }: BaseDependencies & WeatherDependencies,
  accountId: string,
): Promise<AlertHistory> {
  const now = clock.getTime();
  const getFirstDate = (timeZone: string): string => addDays(toLocalDate(now, timeZone), -COUNT_WINDOW_DAYS);
  const rows = await database
    .select()
    .from(alertEvents)
    .where(and(eq(alertEvents.accountId, accountId), gte(alertEvents.dropDate, addDays(getFirstDate('UTC'), -1))))
    .orderBy(desc(alertEvents.dropDate), desc(alertEvents.scheduledAt), alertEvents.id);
  const days = rows
    .filter((row) => row.dropDate >= getFirstDate(row.timeZone))
    .map((row) => ({ row, cell: { lat: row.lat, lon: row.lon }, hours: getDayHours(row.dropDate, row.timeZone) }));

  const seriesByCell = new Map<string, PressureSeries>();
  for (const { cell, ...range } of listRequiredSeries(days)) {
    const weather = await weatherSource.readCell(cell, range);
    if (weather !== null) seriesByCell.set(getCellKey(cell), weather.series);
  }
  const events = classifyDays(days, seriesByCell).map(({ row, cell, ...day }) => {
    const { updatedDropTenths, outcome } = verifyAlert(row, day, now);
    return {
      kind: row.kind,
      locationId: row.locationId,
      cell,
      dropDate: row.dropDate,
      sentAt: row.sentAt.getTime(),
      thresholdHpa: convertPressure(row.thresholdTenths, 'hPa'),
      forecastDropHpa: convertPressure(row.forecastDropTenths, 'hPa'),
      updatedDropHpa: updatedDropTenths === null ? null : convertPressure(updatedDropTenths, 'hPa'),
      outcome,
    };
  });
  return { events, generatedAt: now };
}

/** Where both accounts have the same alert, that of the surviving account is kept. */
export const mergeAlertHistory: AccountMergeHandler = async (transaction, { mergedAccountId, survivingAccountId }) => {
  await transaction.execute(sql`
    update alert_events as merged set account_id = ${survivingAccountId}
    where account_id = ${mergedAccountId} and not exists (
      select from alert_events as kept
      where (kept.account_id, kept.drop_date, kept.kind) = (${survivingAccountId}, merged.drop_date, merged.kind)
        and (kept.location_id = merged.location_id or (kept.lat, kept.lon) = (merged.lat, merged.lon)))`);
};
