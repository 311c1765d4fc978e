import { getCountry, getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../interfaces/device-locale';
import NativeCalendarSettings from './specs/NativeCalendarSettings';

export function createDeviceLocale(): DeviceLocale {
  return {
    getSettings: () => ({
      languageTags: getLocales().map((locale) => locale.languageTag),
      regionCode: getCountry(),
      timeZone: getTimeZone(),
      uses24HourClock: uses24HourClock(),
      firstDayOfWeek: NativeCalendarSettings.getFirstDayOfWeek(),
    }),
  };
}
