import { expect, it, vi } from 'vitest';
import { createGeolocation } from './geolocation';

function setUpGeolocation({ platform = 'ios', status = 'granted', getCurrentPosition }) {
  const library = { setRNConfiguration: vi.fn(), getCurrentPosition };
  const permissions = {
    PERMISSIONS: { IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' }, ANDROID: { ACCESS_COARSE_LOCATION: 'coarse' } },
    check: vi.fn().mockResolvedValue(status),
    request: vi.fn().mockResolvedValue(status),
  };
  return { library, permissions, geolocation: createGeolocation(library, permissions, platform) };
}

it.each([
  ['ios', 'whenInUse'],
  ['android', 'coarse'],
])('prompts on %s only in requestPermission, for the %s permission', async (platform, expected) => {
  const { library, permissions, geolocation } = setUpGeolocation({ platform });
  await geolocation.hasPermission();
  await geolocation.requestPermission();
  expect(permissions.check.mock.calls).toEqual([[expected]]);
  expect(permissions.request.mock.calls).toEqual([[expected]]);
  expect(library.setRNConfiguration.mock.lastCall[0].skipPermissionRequests).toBe(true);
});

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('maps the status %s to %s', async (status, expected) => {
  const { geolocation } = setUpGeolocation({ status });
  expect([await geolocation.hasPermission(), await geolocation.requestPermission()]).toEqual([expected, expected]);
});

it('returns only the coordinates of a position, and rejects with the code of an error', async () => {
  const getCurrentPosition = vi
    .fn()
    .mockImplementationOnce((onPosition) => onPosition({ coords: { latitude: 35.6, longitude: 139.7, altitude: 9 } }))
    .mockImplementationOnce((_onPosition, onError) => onError({ code: 3 }));
  const { geolocation } = setUpGeolocation({ getCurrentPosition });
  expect(await geolocation.getPosition()).toEqual({ lat: 35.6, lon: 139.7 });
  await expect(geolocation.getPosition()).rejects.toThrow('code 3');
});
