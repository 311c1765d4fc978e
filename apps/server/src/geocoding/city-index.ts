import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { City } from './cities';

const CITIES_PER_BATCH = 500;

/** Groups one item per city under each of its keys, in the order of `cities`, without blocking the event loop. */
export async function buildCityIndex<TItem>(
  cities: readonly City[],
  describeCity: (city: City) => { item: TItem; keys: Iterable<string> },
): Promise<Map<string, TItem[]>> {
  const index = new Map<string, TItem[]>();
  for (const [cityIndex, city] of cities.entries()) {
    if (cityIndex % CITIES_PER_BATCH === 0) await yieldToEventLoop();
    const { item, keys } = describeCity(city);
    for (const key of keys) {
      const items = index.get(key);
      if (items === undefined) index.set(key, [item]);
      else items.push(item);
    }
  }
  return index;
}
