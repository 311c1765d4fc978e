import { createEntryFields } from '@pressure-log/core/entries';
import { DAY_MS } from '@pressure-log/core/time';
import { beforeEach, expect, it } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { MemoryStore } from '../../../../../dev/fakes/memory-store';
import { Diary } from '../../storage/diary';
import { RecordStore } from '../../storage/record-store';
import { ValueStore } from '../../storage/value-store';
import { refreshProAlertRule, saveProAlertChoices } from './pro-alert-rule';

const now = 60.5 * DAY_MS;
const isDropDay = (epochDay) => epochDay % 4 === 0;
const series = {
  startHour: 0,
  tenths: Array.from({ length: 1500 }, (_, hour) =>
    hour % 24 === 12 && isDropDay((hour - 12) / 24) ? 10_050 : 10_100,
  ),
};

let diary;
beforeEach(async () => {
  diary = new Diary(await RecordStore.open(new MemoryStore()), { getTime: () => now });
});
const getSyncedRule = () => diary.state.getState().settings.proAlertRule;

/** Phones share `diary`, as if they synced at once, and have preferences of their own. */
async function createPhone() {
  return {
    diary,
    preferences: await ValueStore.open(new MemoryStore()),
    deviceState: createStore(() => ({ now, timeZone: 'UTC' })),
    pressureHistory: { downloadSeries: async () => {}, readSeries: async () => series },
  };
}

it('uses a plain 4 hPa only while the verdict is "higher", and keeps it while pressure is unavailable', async () => {
  const phone = await createPhone();
  await saveProAlertChoices(phone, { isOwnLogsModeOn: true });
  expect(getSyncedRule()).toBeNull();

  const entries = Array.from({ length: 60 }, (_, epochDay) => {
    const loggedFor = (epochDay + 0.5) * DAY_MS;
    const fields = { loggedFor, createdAt: loggedFor, timeZone: 'UTC', cell: { lat: 0, lon: 0 } };
    return { id: crypto.randomUUID(), ...createEntryFields({ ...fields, face: isDropDay(epochDay) ? 1 : 5 }) };
  });
  await diary.insertEntries(entries);
  await refreshProAlertRule(phone);
  expect(getSyncedRule()).toEqual({ thresholdTenths: 40, isTideFilterOn: false });

  await refreshProAlertRule({ ...phone, pressureHistory: { ...phone.pressureHistory, readSeries: async () => null } });
  expect(getSyncedRule()).not.toBeNull();

  await diary.updateEntries(
    entries.map(({ id }) => id),
    () => ({ face: 5 }),
  );
  await refreshProAlertRule(phone);
  expect(getSyncedRule()).toBeNull();
});

it('lets the phone with the latest choice keep the rule', async () => {
  const [first, second, untouched] = await Promise.all([createPhone(), createPhone(), createPhone()]);
  await saveProAlertChoices(first, { customThresholdTenths: 30 });
  await saveProAlertChoices(second, { customThresholdTenths: 70 });
  await diary.updateSettings({ isTideFilterOn: false });
  for (const phone of [first, second, untouched, first]) await refreshProAlertRule(phone);
  expect(getSyncedRule()).toEqual({ thresholdTenths: 70, isTideFilterOn: false });

  await saveProAlertChoices(untouched, { customThresholdTenths: null });
  for (const phone of [first, second]) await refreshProAlertRule(phone);
  expect(getSyncedRule()).toBeNull();
});
