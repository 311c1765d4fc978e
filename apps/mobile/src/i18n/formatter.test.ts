import { expect, it } from 'vitest';
import { createFormatter } from './formatter';

it.each([
  { language: 'en', regionCode: 'US', uses24HourClock: false, expected: ['Jan 13, 2027', '12:05 AM'] },
  { language: 'en', regionCode: 'GB', uses24HourClock: true, expected: ['13 Jan 2027', '00:05'] },
  { language: 'en', regionCode: 'GB', uses24HourClock: false, expected: ['13 Jan 2027', '12:05 am'] },
  { language: 'ja', regionCode: 'JP', uses24HourClock: true, expected: ['2027年1月13日', '00:05'] },
])('follows a device in $language-$regionCode', ({ expected, ...options }) => {
  const { formatDate, formatTime } = createFormatter({ ...options, unit: 'hPa' });
  expect([formatDate('2027-01-13', 'date'), formatTime('00:05').normalize('NFKC')]).toEqual(expected);
});
