import { getWeekStartByRegion } from 'weekstart';
import type { DeviceLocale } from '../../apps/mobile/src/interfaces/device-locale';

export function createFakeDeviceLocale(): DeviceLocale {
  return {
    getSettings() {
      const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
      const regionCode = new Intl.Locale(locale).maximize().region ?? 'US';
      return {
        languageTags: navigator.languages,
        regionCode,
        timeZone,
        uses24HourClock: !hour12,
        firstDayOfWeek: getWeekStartByRegion(regionCode),
      };
    },
  };
}
