import NativeGeolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Geolocation } from '../interfaces/geolocation';

/** A grid cell is about 25 km wide, so a coarse position from the last five minutes is sufficient. */
const POSITION_OPTIONS = { enableHighAccuracy: false, maximumAge: 300_000, timeout: 30_000 };

export function createGeolocation(): Geolocation {
  const permission =
    Platform.OS === 'ios' ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return {
    hasPermission: async () => (await check(permission)) === RESULTS.GRANTED,
    requestPermission: async () => (await request(permission)) === RESULTS.GRANTED,
    getPosition: () =>
      new Promise((resolve, reject) => {
        NativeGeolocation.getCurrentPosition(
          ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
          ({ code }) => reject(new Error(`getCurrentPosition failed with code ${code}`)),
          POSITION_OPTIONS,
        );
      }),
  };
}
