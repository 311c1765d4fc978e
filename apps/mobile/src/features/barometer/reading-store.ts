/** Readings are sharded by the first hex digit of their entry ID, so that no write rewrites all of them. */
import { barometerReadingSchema, isReadingTimeRelevant, type BarometerReading } from '@pressure-log/core/entries';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import type { Services } from '../../services/services';
import { IS_BAROMETER_ON } from '../../storage/preferences';
import type { StoredValue } from '../../storage/value-store';

type ReadingServices = Pick<Services, 'deviceValues'>;

const shardSchema = z.array(barometerReadingSchema);
const SHARDS = Array.from({ length: 16 }, (_, index): StoredValue<readonly BarometerReading[]> => ({
  store: 'deviceValues',
  key: `barometerReadings/${index}`,
  schema: shardSchema,
  defaultValue: [],
}));

function getShard(entryId: string): (typeof SHARDS)[number] {
  return SHARDS[Number.parseInt(entryId.charAt(0), 16)]!;
}

export function findBarometerReading({ deviceValues }: ReadingServices, entryId: string): BarometerReading | null {
  return deviceValues.getValue(getShard(entryId)).find((reading) => reading.entryId === entryId) ?? null;
}

export function listBarometerReadings({ deviceValues }: ReadingServices): BarometerReading[] {
  return SHARDS.flatMap((shard) => deviceValues.getValue(shard));
}

/** Adds the readings of entries that have none. Store the entries first: a reading without its entry is deleted. */
export async function mergeBarometerReadings(
  { deviceValues }: ReadingServices,
  readings: readonly BarometerReading[],
): Promise<void> {
  for (const shard of SHARDS) {
    const shardReadings = readings.filter(({ entryId }) => getShard(entryId) === shard);
    if (shardReadings.length === 0) continue;
    await deviceValues.updateValue(shard, (storedReadings) => uniqBy([...storedReadings, ...shardReadings], 'entryId'));
  }
}

/**
 * Takes one reading for an entry that was just stored, if the barometer is on and the entry is for the present.
 * The sensor can take seconds, so do not await it. It never rejects: the entry is complete without a reading.
 */
export async function recordBarometerReading(
  services: Pick<Services, 'adapters' | 'diary' | 'preferences' | 'deviceValues'>,
  entryId: string,
): Promise<void> {
  const { adapters, diary, preferences } = services;
  if (!preferences.getValue(IS_BAROMETER_ON)) return;
  const takenAt = adapters.clock.getTime();
  const entry = diary.findEntry(entryId);
  if (entry === undefined || !isReadingTimeRelevant(takenAt, entry)) return;
  const tenths = await adapters.barometer.readPressureTenths();
  if (tenths !== null) await mergeBarometerReadings(services, [{ entryId, tenths, takenAt }]).catch(() => {});
}

/** Deletes the readings of entries that were deleted, whether on this phone or on another. */
export async function deleteOrphanedReadings({
  diary,
  deviceValues,
}: Pick<Services, 'diary' | 'deviceValues'>): Promise<void> {
  const readings = listBarometerReadings({ deviceValues });
  if (readings.length === 0) return;
  const orphanedIds = new Set(readings.map(({ entryId }) => entryId));
  for (const { id } of diary.state.getState().entries) orphanedIds.delete(id);
  for (const shard of new Set([...orphanedIds].map(getShard))) {
    await deviceValues.updateValue(shard, (stored) => stored.filter(({ entryId }) => !orphanedIds.has(entryId)));
  }
}
