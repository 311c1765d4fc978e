import type { DeviceLocale } from '../../apps/mobile/src/interfaces/device-locale';

export function createFakeDeviceLocale(): DeviceLocale {
  return {
    getSettings() {
      const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
      return {
        languageTags: navigator.languages,
        regionCode: new Intl.Locale(locale).maximize().region ?? 'US',
        timeZone,
        uses24HourClock: !hour12,
      };
    },
  };
}
