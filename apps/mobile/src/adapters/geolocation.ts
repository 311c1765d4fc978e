import type NativeGeolocation from '@react-native-community/geolocation';
import type * as Permissions from 'react-native-permissions';
import type { Geolocation } from '../interfaces/geolocation';

/** A grid cell is about 25 km wide, so a coarse position from the last five minutes is sufficient. */
const POSITION_OPTIONS = { enableHighAccuracy: false, maximumAge: 300_000, timeout: 30_000 };

export function createGeolocation(
  library: typeof NativeGeolocation,
  { check, request, PERMISSIONS }: typeof Permissions,
  platform: 'ios' | 'android',
): Geolocation {
  const permission =
    platform === 'ios' ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  library.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    hasPermission: async () => (await check(permission)) === 'granted',
    requestPermission: async () => (await request(permission)) === 'granted',
    getPosition: () =>
      new Promise((resolve, reject) => {
        library.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
          ({ code }) => reject(new Error(`getCurrentPosition failed with code ${code}`)),
          POSITION_OPTIONS,
        );
      }),
  };
}
