import {
  listWallClockRanges,
  listWindowHours,
  type AlertSchedule,
  type PlanningWindow,
} from '@pressure-log/core/alerts';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import type { GridCell } from '@pressure-log/core/pressure';
import { DEFAULT_SETTINGS, type Settings } from '@pressure-log/core/settings';
import type { LocalTime } from '@pressure-log/core/time';
import { or, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../database/connection';

const PAGE_SIZE = 1000;

/** Locations whose planning inputs are all equal, and which therefore get the same alerts. */
export type Subscription = GridCell &
  AlertSchedule &
  Pick<Settings, 'sensitivity' | 'isTideFilterOn' | 'proAlertRule'> & {
    isPro: boolean;
    locationId: string;
    locationTimeZone: string;
    /** The position among the account's locations, in the order of `compareLocations`. */
    locationIndex: number;
    /** A PostgreSQL `uuid[]` literal. Planning returns it to the database without parsing it. */
    accountIds: string;
  };

interface DueRange {
  startTime: LocalTime;
  endTime: LocalTime;
  timeZones: string[];
}

/** Selects the distinct zones with one index probe each. PostgreSQL would read every row for DISTINCT. */
function selectTimeZones(table: 'settings' | 'locations'): SQL {
  return sql`(
    with recursive zones(name) as (
      select min(time_zone) from ${sql.identifier(table)}
      union all
      select (select min(time_zone) from ${sql.identifier(table)} where time_zone > zones.name)
      from zones where name is not null
    )
    select name from zones where name is not null)`;
}

/** Returns the wall-clock ranges of `window`, each with the zones in use that share it. */
async function queryDueRanges(transaction: Transaction, window: PlanningWindow): Promise<DueRange[]> {
  const { rows } = await transaction.execute<{ name: string }>(
    sql`${selectTimeZones('settings')} union ${selectTimeZones('locations')}`,
  );
  const ranges = new Map<string, DueRange>();
  for (const { name } of rows) {
    for (const [startTime, endTime] of listWallClockRanges(window, name)) {
      const range = ranges.get(startTime + endTime) ?? { startTime, endTime, timeZones: [] };
      range.timeZones.push(name);
      ranges.set(startTime + endTime, range);
    }
  }
  return [...ranges.values()];
}

/** Selects, through indexes, the settings of the accounts that can have an alert in `window`. */
function selectDueSettings(ranges: DueRange[], window: PlanningWindow): SQL {
  const isDue = or(
    listWindowHours(window).length > 0 ? sql`heads_up_on` : sql`false`,
    ...ranges.flatMap(({ startTime, endTime, timeZones }) =>
      [sql`evening_time`, sql`morning_time`].map(
        (column) => sql`(time_zone = any(${sql.param(timeZones)}) and ${column} between ${startTime} and ${endTime})`,
      ),
    ),
  );
  const { eveningTime, morningTime, headsUpOn, headsUpHours, sensitivity, isTideFilterOn } = DEFAULT_SETTINGS;
  const zonesDueByDefault = ranges
    .filter((range) => [eveningTime, morningTime].some((time) => range.startTime <= time && time <= range.endTime))
    .flatMap((range) => range.timeZones);
  return sql`
    select account_id, time_zone, evening_time, morning_time, heads_up_on, heads_up_hours,
      sensitivity, is_tide_filter_on, pro_alert_rule
    from settings where ${isDue}
    union all
    select account_id, time_zone, ${eveningTime}, ${morningTime}, ${headsUpOn}, ${headsUpHours},
      ${sensitivity}, ${isTideFilterOn}, null
    from locations
    where id = ${CURRENT_LOCATION_ID} and time_zone = any(${sql.param(zonesDueByDefault)})
      and not exists (select from settings where settings.account_id = locations.account_id)`;
}

function selectSubscriptions(ranges: DueRange[], window: PlanningWindow): SQL {
  return sql`
    select lat, lon, locations.id as "locationId", locations.time_zone as "locationTimeZone",
      due.time_zone as "timeZone", evening_time as "eveningTime", morning_time as "morningTime",
      heads_up_on as "headsUpOn", heads_up_hours as "headsUpHours", sensitivity,
      is_tide_filter_on as "isTideFilterOn", pro_alert_rule as "proAlertRule",
      accounts.id is not null as "isPro",
      case when locations.id = ${CURRENT_LOCATION_ID} then 0 else (
        select count(*)::integer from locations as other
        where other.account_id = locations.account_id
          and (other.id = ${CURRENT_LOCATION_ID} or (other.created_at, other.id) < (locations.created_at, locations.id))
      ) end as "locationIndex",
      array_agg(due.account_id)::text as "accountIds"
    from (${selectDueSettings(ranges, window)}) as due
    join locations on locations.account_id = due.account_id and alerts_on
    left join accounts on accounts.id = due.account_id and pro_expires_at > ${new Date(window.now)}
    group by lat, lon, "locationId", "locationTimeZone", "timeZone", "eveningTime", "morningTime", "headsUpOn",
      "headsUpHours", sensitivity, "isTideFilterOn", "proAlertRule", "isPro", "locationIndex"
    order by lat, lon, "locationIndex"`;
}

/** Passes the subscriptions that can have an alert in `window` to `handlePage`, ordered by cell. */
export async function scanSubscriptions(
  database: Database,
  window: PlanningWindow,
  handlePage: (subscriptions: Subscription[]) => Promise<void>,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const ranges = await queryDueRanges(transaction, window);
    // Compilation takes longer than the query. The whole result is read, so the plan must minimize total cost.
    await transaction.execute(
      sql`set local jit = off; set local cursor_tuple_fraction = 1; set local work_mem = '128MB'`,
    );
    await transaction.execute(sql`declare subscriptions cursor for ${selectSubscriptions(ranges, window)}`);
    for (;;) {
      const { rows } = await transaction.execute<Subscription>(sql.raw(`fetch ${PAGE_SIZE} from subscriptions`));
      await handlePage(rows);
      if (rows.length < PAGE_SIZE) return;
    }
  });
}
