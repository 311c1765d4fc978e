import type { Coordinates } from '@pressure-log/core/pressure';

export interface Geolocation {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it has not been answered, and stays pending until it is. */
  requestPermission(): Promise<boolean>;
  /** Returns an approximate position. Requires the permission; rejects if no position is available. */
  getPosition(): Promise<Coordinates>;
}
