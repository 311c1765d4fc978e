import type { Coordinates } from '@pressure-log/core/pressure';
import type { Geolocation } from '../../apps/mobile/src/interfaces/geolocation';

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
    );
  });
}

async function hasPermission(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
}

/** A browser prompts at the first request for a position. */
async function requestPermission(): Promise<boolean> {
  // With an emulated position, Chromium may never answer a request that directly follows another.
  if (await hasPermission()) return true;
  return getPosition().then(
    () => true,
    (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
  );
}

/** Uses the geolocation of the browser. */
export function createFakeGeolocation(): Geolocation {
  return { hasPermission, requestPermission, getPosition };
}
