import type { Coordinates } from '@pressure-log/core/pressure';
import type { Geolocation } from '../../apps/mobile/src/interfaces/geolocation';

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
      // Chromium reports an emulated position once, so a request for a newer one that follows directly never resolves.
      { maximumAge: 5000 },
    );
  });
}

/** Uses the geolocation of the browser, which prompts at the first request for a position. */
export function createFakeGeolocation(): Geolocation {
  return {
    hasPermission: async () => (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
    requestPermission: () =>
      getPosition().then(
        () => true,
        (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
      ),
    getPosition,
  };
}
