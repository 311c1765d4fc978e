export { followDevice } from './device-location';

export function LocationsScreen(): null {
  return null;
}

export function LocationSearchScreen(): null {
  return null;
}

export function useDeviceLocationTracking(): void {}
