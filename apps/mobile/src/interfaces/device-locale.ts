export interface LocaleSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstDayOfWeek: number;
}

export interface DeviceLocale {
  getSettings(): LocaleSettings;
}
