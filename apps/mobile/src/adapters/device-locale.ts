import type * as Localize from 'react-native-localize';
import type { DeviceLocale } from '../interfaces/device-locale';
import type { Spec as CalendarSettings } from './specs/NativeCalendarSettings';

/** The Unicode code for an unknown region. */
const UNKNOWN_REGION_CODE = 'ZZ';

export function createDeviceLocale(localize: typeof Localize, calendarSettings: CalendarSettings): DeviceLocale {
  return {
    getSettings() {
      // The library passes on an area code such as "001", and on MIUI an unvalidated system property.
      const country = localize.getCountry().toUpperCase();
      return {
        languageTags: localize.getLocales().map((locale) => locale.languageTag),
        regionCode: /^[A-Z]{2}$/.test(country) ? country : UNKNOWN_REGION_CODE,
        timeZone: localize.getTimeZone(),
        uses24HourClock: localize.uses24HourClock(),
        firstDayOfWeek: calendarSettings.getFirstDayOfWeek(),
      };
    },
  };
}
