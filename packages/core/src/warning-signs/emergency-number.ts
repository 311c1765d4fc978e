/** The member states of the EU, and the other countries in which 112 is recorded as reaching an ambulance. */
const EUROPEAN_112_CITIES = [
  'Amsterdam|Athens|Berlin|Bratislava|Brussels|Bucharest|Budapest|Copenhagen|Dublin|Helsinki|Istanbul|Lisbon',
  'Ljubljana|Luxembourg|Madrid|Malta|Monaco|Moscow|Paris|Prague|Riga|Rome|Sofia|Stockholm|Tallinn|Vaduz|Vienna',
  'Vilnius|Warsaw|Zagreb|Zurich',
].join('|');

/**
 * Checked against the emergency number database of the Android Open Source Project (ecc/input/eccdata.txt), and for
 * Korea against english.seoul.go.kr. Europe has no common number: in Norway, 112 is the police.
 */
const NUMBERS_BY_ZONE_PATTERN: readonly [RegExp, string][] = [
  [/^Asia\/(Tokyo|Seoul|Taipei)$/, '119'],
  [/^Europe\/London$/, '999'],
  [/^Europe\/Oslo$/, '113'],
  [new RegExp(`^Europe/(${EUROPEAN_112_CITIES})$`), '112'],
  [/^Atlantic\/(Azores|Canary|Madeira|Reykjavik)$/, '112'],
  [/^Australia\//, '000'],
  [/^Pacific\/Auckland$/, '111'],
  [/^America\/(New_York|Detroit|Chicago|Denver|Boise|Phoenix|Los_Angeles|Anchorage)$|^Pacific\/Honolulu$/, '911'],
  [/^America\/(Indiana\/|Kentucky\/|North_Dakota\/|Indianapolis$|Louisville$)/, '911'],
  [/^America\/(St_Johns|Halifax|Moncton|Toronto|Winnipeg|Regina|Edmonton|Vancouver)$/, '911'],
];

/**
 * Returns the number that reaches an ambulance, or null if it is not known. It takes the phone's zone because that
 * follows a traveller, which the region setting does not.
 */
export function findEmergencyNumber(timeZone: string): string | null {
  return NUMBERS_BY_ZONE_PATTERN.find(([pattern]) => pattern.test(timeZone))?.[1] ?? null;
}
