import type { TFunction } from 'i18next';

/** `name` is empty for a device position that has not been named. */
export function formatLocationName(t: TFunction, name: string): string {
  return name || t('common.currentLocation');
}
