import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseHourlyPressure } from '@pressure-log/core/weather';
import Papa from 'papaparse';

export const STATIONS = [
  { name: 'new_york', lat: 40.64, lon: -73.76, timeZone: 'America/New_York' },
  { name: 'denver', lat: 39.56, lon: -104.85, timeZone: 'America/Denver' },
  { name: 'phoenix', lat: 33.43, lon: -112, timeZone: 'America/Phoenix' },
  { name: 'burbank', lat: 34.2, lon: -118.37, timeZone: 'America/Los_Angeles' },
];

export function getReferencePath(relativePath) {
  return fileURLToPath(new URL(`../../../shared/data/${relativePath}`, import.meta.url));
}

export function readReferenceCsv(relativePath) {
  return Papa.parse(readFileSync(getReferencePath(relativePath), 'utf8'), {
    header: true,
    skipEmptyLines: true,
    dynamicTyping: (column) => column !== 'time',
  }).data;
}

export function readStation(name) {
  const rows = readReferenceCsv(`stations/${name}.csv`);
  const hourly = { time: rows.map((row) => row.time), surface_pressure: rows.map((row) => row.hpa) };
  return {
    hourly,
    series: parseHourlyPressure(hourly),
    expectedDays: readReferenceCsv(`stations/${name}.expected.csv`),
  };
}
