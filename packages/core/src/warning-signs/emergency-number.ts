/** The first match applies. */
const NUMBERS_BY_ZONE_PATTERN: readonly [RegExp, string][] = [
  [/^Asia\/(Tokyo|Seoul|Taipei)$/, '119'],
  [/^Europe\/London$/, '999'],
  [/^Europe\//, '112'],
  [/^Australia\//, '000'],
  [/^Pacific\/Auckland$/, '111'],
  [/^America\/(New_York|Detroit|Chicago|Denver|Boise|Phoenix|Los_Angeles|Anchorage)$|^Pacific\/Honolulu$/, '911'],
  [/^America\/(St_Johns|Halifax|Toronto|Winnipeg|Regina|Edmonton|Vancouver)$/, '911'],
];

/**
 * Returns the number that reaches an ambulance, or null if it is not known. It takes the phone's zone because that
 * follows a traveller, which the region setting does not.
 */
export function findEmergencyNumber(timeZone: string): string | null {
  return NUMBERS_BY_ZONE_PATTERN.find(([pattern]) => pattern.test(timeZone))?.[1] ?? null;
}
