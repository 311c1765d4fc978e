import { getEntryDateTime, isAddedLater } from '@pressure-log/core/entries';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { HOUR_MS, MINUTE_MS, toEpochHour } from '@pressure-log/core/time';
import { beforeEach, expect, it, vi } from 'vitest';
import { openMemoryServices } from '../../../../../test/support/memory-services';
import { getForecastQueryKey } from '../../weather/query-keys';
import { QuickLog } from './quick-log';

let services, stores, device, listEntries, quickLog, onLogNow;
beforeEach(async () => {
  ({ services, stores, device, listEntries } = await openMemoryServices());
  onLogNow = vi.fn();
  quickLog = new QuickLog(services, onLogNow);
});

it('makes one entry of a double tap, during the write and just after it', async () => {
  await Promise.all([quickLog.logNow(2), quickLog.logNow(2)]);
  device.now += 300;
  await quickLog.logNow(2);
  expect(listEntries()).toHaveLength(1);
  expect(onLogNow.mock.calls).toEqual([[listEntries()[0].id]]);

  device.now += 1000;
  await quickLog.logNow(2);
  expect(listEntries()).toHaveLength(2);
});

it('logs yesterday once, at 21:00, without a barometer reading', async () => {
  await Promise.all([quickLog.logYesterday(1), quickLog.logYesterday(2)]);
  expect(listEntries().map(getEntryDateTime)).toEqual([{ date: '2027-01-12', time: '21:00' }]);
  expect(isAddedLater(listEntries()[0])).toBe(true);
  expect(onLogNow).not.toHaveBeenCalled();
});

it('reports a failed write, and accepts the same face again at once', async () => {
  vi.spyOn(stores.diary, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await quickLog.logNow(1);
  expect(quickLog.state.getState()).toEqual({ loggedEntry: null, failedAction: 'log' });
  expect(listEntries()).toEqual([]);

  await quickLog.logNow(1);
  expect(quickLog.state.getState()).toMatchObject({ loggedEntry: { id: listEntries()[0].id }, failedAction: null });
});

it('offers Undo only until the user has added details', async () => {
  await quickLog.logNow(2);
  const { loggedEntry } = quickLog.state.getState();
  await services.diary.updateEntries([loggedEntry.id], () => ({ cell: { lat: 0, lon: 0 } }));
  expect(quickLog.findConfirmedEntry()).toBe(loggedEntry);
  await services.diary.updateEntries([loggedEntry.id], () => ({ note: 'Behind the left eye' }));
  expect(quickLog.findConfirmedEntry()).toBeNull();
});

it('reports the confirmed entry once it is stored, and null after five minutes', async () => {
  let confirmedEntry = null;
  quickLog.subscribeToConfirmedEntry(() => (confirmedEntry = quickLog.findConfirmedEntry()));
  await quickLog.logNow(2);
  expect(confirmedEntry.id).toBe(listEntries()[0].id);
  services.deviceState.setState({ now: device.now + 5 * MINUTE_MS });
  expect(confirmedEntry).toBeNull();
});

it.each([
  { ageHours: 6, expected: 10084 },
  { ageHours: 6.1, expected: undefined },
])('saves the pressure $expected from a forecast that is $ageHours hours old', async ({ ageHours, expected }) => {
  const cell = { lat: 40.75, lon: -74 };
  const fields = { name: '', cell, timeZone: 'UTC', alertsOn: true, followsDevice: true, createdAt: 0 };
  await services.diary.saveLocation({ id: CURRENT_LOCATION_ID, ...fields });
  services.queryClient.setQueryData(getForecastQueryKey(cell), {
    series: { startHour: toEpochHour(device.now), tenths: [10084] },
    updatedAt: device.now - ageHours * HOUR_MS,
  });
  await quickLog.logNow(3);
  expect(listEntries()[0].cell).toEqual(cell);
  expect(listEntries()[0].pressure?.tenths).toBe(expected);
});
