import { createEntryFields } from '@pressure-log/core/entries';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { openMemoryServices } from '../../../../../test/support/memory-services';
import {
  nameCurrentLocation,
  saveCurrentLocation,
  startFollowingDevice,
  updateDeviceLocation,
} from './location-actions';

const TOKYO = { name: 'Tokyo', cell: { lat: 35.75, lon: 139.75 }, timeZone: 'Asia/Tokyo' };
const DEVICE_POSITION = { lat: 40.7128, lon: -74.006 };
const DEVICE_CELL = { lat: 40.75, lon: -74 };

let services, device, listEntries, geolocation;
const getCurrentLocation = () => services.diary.state.getState().locations[0];

beforeEach(async () => {
  geolocation = {
    hasPermission: async () => true,
    requestPermission: vi.fn(async () => true),
    getPosition: vi.fn(async () => DEVICE_POSITION),
  };
  ({ services, device, listEntries } = await openMemoryServices({ geolocation }));
  await saveCurrentLocation(services, { ...TOKYO, followsDevice: true });
});

describe('updateDeviceLocation', () => {
  it('moves to the cell of the device without a prompt, and keeps the alert choice', async () => {
    await services.diary.updateLocation(CURRENT_LOCATION_ID, { alertsOn: false });
    await updateDeviceLocation(services);
    await nameCurrentLocation(services, TOKYO.cell, 'A late answer for the previous cell');
    const expected = { name: '', cell: DEVICE_CELL, timeZone: 'America/New_York', alertsOn: false };
    expect(getCurrentLocation()).toMatchObject(expected);
    expect(geolocation.requestPermission).not.toHaveBeenCalled();
  });

  it('does not read the position without the permission', async () => {
    geolocation.hasPermission = async () => false;
    await updateDeviceLocation(services);
    expect(geolocation.getPosition).not.toHaveBeenCalled();
  });

  it('keeps a location that the user chose while the position was being determined', async () => {
    geolocation.getPosition = () =>
      saveCurrentLocation(services, { ...TOKYO, followsDevice: false }).then(() => DEVICE_POSITION);
    await updateDeviceLocation(services);
    expect(getCurrentLocation()).toMatchObject({ ...TOKYO, followsDevice: false });
  });

  it('moves an entry that was logged while the position was being determined, and no earlier one', async () => {
    const createEntry = (loggedFor) =>
      services.diary.createEntry(
        createEntryFields({ face: 2, loggedFor, createdAt: device.now, timeZone: 'UTC', cell: TOKYO.cell }),
      );
    await createEntry(device.now - 1);
    geolocation.getPosition = () => createEntry(device.now).then(() => DEVICE_POSITION);
    await updateDeviceLocation(services);
    expect(listEntries().map(({ cell }) => cell)).toEqual([DEVICE_CELL, TOKYO.cell]);
  });
});

describe('startFollowingDevice', () => {
  it.each([
    { expected: 'denied', overrides: { requestPermission: async () => false } },
    { expected: 'unavailable', overrides: { getPosition: () => Promise.reject(new Error('Timeout')) } },
  ])('returns $expected and changes nothing', async ({ expected, overrides }) => {
    Object.assign(geolocation, overrides);
    expect(await startFollowingDevice(services)).toBe(expected);
    expect(getCurrentLocation()).toMatchObject(TOKYO);
  });
});
