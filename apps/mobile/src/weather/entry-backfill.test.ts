import { createEntryFields } from '@pressure-log/core/entries';
import { DAY_MS } from '@pressure-log/core/time';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openMemoryServices } from '../../../../test/support/memory-services';
import { startEntryBackfill } from './entry-backfill';

it('looks up old entries again only after a week, a change in their number or a failure', async () => {
  const { services, device } = await openMemoryServices();
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const pressureHistory = { downloadSeries: vi.fn(async () => {}), readSeries: vi.fn(async () => null) };
  const loggedFor = device.now - 1000 * DAY_MS;
  const fields = createEntryFields({
    face: 2,
    loggedFor,
    createdAt: loggedFor,
    timeZone: 'UTC',
    cell: { lat: 0, lon: 0 },
  });
  async function countLookupsAtLaunch() {
    pressureHistory.readSeries.mockClear();
    const stopBackfill = startEntryBackfill({ ...services, pressureHistory });
    await vi.advanceTimersByTimeAsync(1000);
    stopBackfill();
    return pressureHistory.readSeries.mock.calls.length;
  }

  await services.diary.createEntry(fields);
  pressureHistory.downloadSeries.mockRejectedValueOnce(new TypeError('Network request failed'));
  expect(await countLookupsAtLaunch()).toBe(0);
  expect(await countLookupsAtLaunch()).toBe(1);
  expect(await countLookupsAtLaunch()).toBe(0);
  await services.diary.createEntry(fields);
  expect(await countLookupsAtLaunch()).toBe(1);
  services.deviceState.setState({ now: device.now + 7 * DAY_MS });
  expect(await countLookupsAtLaunch()).toBe(1);
  expect(await countLookupsAtLaunch()).toBe(0);
});
