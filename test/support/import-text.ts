import { getEntryDateTime } from '@pressure-log/core/entries';
import { createImportedEntry, parseImportTable, planImport, readImportTable } from '@pressure-log/core/imports';

const NOW = Date.parse('2027-01-13T15:00Z');
export const LOCATION = { cell: { lat: 40.75, lon: -74 }, timeZone: 'America/New_York' };

const ignoreProgress = async () => {};
export const listTimes = (entries) => entries.map((entry) => Object.values(getEntryDateTime(entry)).join(' '));
export const listFaces = (entries) => entries.map(({ face }) => face);

/** Returns the preview and the entries that `text` would add to an empty diary. */
export async function importText(text, { dateOrder, ratingColumn, ...choiceOverrides } = {}) {
  const table = await readImportTable(text, ignoreProgress);
  const parsed = await parseImportTable(table, { today: '2027-01-13', dateOrder, ratingColumn }, ignoreProgress);
  const plan = planImport(parsed, [], () => undefined);
  const choices = {
    location: LOCATION,
    faces: new Map([
      ['plain/foggy', 2],
      ['doseOnly/', 4],
    ]),
    medicineClasses: new Map(),
    confirmedActivities: new Set(),
    ...choiceOverrides,
  };
  const entries = plan.newRows.map((row) => ({
    ...createImportedEntry(row, { plan, choices, batchId: '', now: NOW }),
    id: null,
  }));
  return { ...parsed, format: table.format, plan, entries };
}
