import { expect, it } from 'vitest';
import { CURRENT_LOCATION_ID } from '../locations';
import { DROP_DAY_RULE } from '../pressure';
import { DEFAULT_SETTINGS } from '../settings';
import { getDayHours, HOUR_MS } from '../time';
import { createAlert, findDayDrops, isAlertExpired } from './alert';
import { createPushMessage } from './push-message';

const dropDate = '2027-01-14';
const location = { id: CURRENT_LOCATION_ID, name: 'Tokyo', timeZone: 'Asia/Tokyo' };
const dayHours = getDayHours(dropDate, location.timeZone);
const getInstant = (localHour) => (dayHours.startHour + localHour) * HOUR_MS;

/** Pressure falls in one step at each local hour of `steps`, which makes the six hours before it alert hours. */
function planAlert(kind, steps, startHour = 0) {
  const tenths = Array.from({ length: 72 }, (_, index) =>
    Object.entries(steps).reduce((value, [hour, fall]) => (index - 24 >= Number(hour) ? value - fall : value), 10_200),
  );
  const dayDrops = findDayDrops({ startHour: dayHours.startHour - 24, tenths }, dayHours, DROP_DAY_RULE);
  const slot = {
    kind,
    dropDate,
    scheduledAt: getInstant(startHour - 1),
    requiredStartHour: dayHours.startHour + startHour,
  };
  return createAlert(slot, dayDrops);
}

function createMessage(alert, localHour, settings = {}) {
  return createPushMessage(alert, {
    location,
    settings: { ...DEFAULT_SETTINGS, timeZone: location.timeZone, ...settings },
    now: getInstant(localHour),
  });
}

it('names the location, size and time, and expires when "tomorrow" becomes wrong', () => {
  const message = createMessage(planAlert('evening', { 15: 62 }), -4);
  expect(message).toMatchObject({
    title: 'Pressure drop tomorrow · Tokyo',
    body: 'Pressure falls 6.2 hPa tomorrow, 09:00–15:00.',
    isSilent: false,
    expiresAt: getInstant(0),
  });
  expect(message.collapseId.length).toBeLessThanOrEqual(64);
});

it.each([
  [{ 15: 62 }, 0.5, 'Pressure falls 6.2 hPa today, 09:00–15:00.'],
  [{ 11: 62 }, 7, 'Pressure falls 6.2 hPa today, 05:00–11:00. It has already begun.'],
  [{ 1: 62 }, 7, 'Pressure fell 6.2 hPa today, 00:00–06:00. This drop continues from the day before. It is over now.'],
  [{ 6: 62, 12: 40 }, 7, 'Pressure fell 6.2 hPa today, 00:00–06:00. It is still falling.'],
  [{ 15: 40, 17: 10 }, 7, 'Pressure falls 5.0 hPa today, 11:00–17:00. The drop starts at 09:00.'],
  [{ 14: 62, 26: 40 }, 7, 'Pressure falls 6.2 hPa today, 08:00–14:00. Another drop follows from 20:00.'],
])('words the steps %j at hour %d as "%s"', (steps, localHour, expected) => {
  expect(createMessage(planAlert('morning', steps), localHour).body).toBe(expected);
});

it("uses the user's language and unit", () => {
  expect(createMessage(planAlert('evening', { 15: 40 }), -4, { language: 'ja', unit: 'mmHg' })).toMatchObject({
    title: '明日の気圧低下（Tokyo）',
    body: '明日の09:00〜15:00に、気圧が3.0 mmHg下がる見込みです。',
    payload: { dropHpa: 4 },
  });
});

it.each([
  ['en', /tomorrow, 9\sAM–3\sPM\.$/],
  ['ja', /^明日の午前9時〜午後3時に/],
])('follows a 12-hour clock in %s', (language, expected) => {
  const settings = { language, uses24HourClock: false };
  expect(createMessage(planAlert('evening', { 15: 40 }), -4, settings).body).toMatch(expected);
});

it("gives a heads-up for the day's first start only, with the day's largest drop in its payload", () => {
  const steps = { 2: 80, 15: 45, 26: 50 };
  expect([0, 9, 20].map((startHour) => planAlert('headsUp', steps, startHour) !== null)).toEqual([false, true, false]);
  const alert = planAlert('headsUp', steps, 9);
  expect(createMessage(alert, 8)).toMatchObject({
    body: expect.stringMatching(/^Pressure falls 4.5 hPa today, 09:00–15:00.*largest drop is 8.0 hPa/),
    payload: { dropHpa: 8 },
    expiresAt: getInstant(9),
  });
  expect([8.5, 9].map((localHour) => isAlertExpired(alert, getInstant(localHour)))).toEqual([false, true]);
});

it.each([
  ['headsUp', -2.25, false],
  ['headsUp', -2, true],
  ['headsUp', 6.75, true],
  ['headsUp', 7, false],
  ['morning', 6, false],
])('a %s alert at hour %d has isSilent %s', (kind, localHour, expected) => {
  expect(createMessage(planAlert(kind, { 15: 62 }, 9), localHour).isSilent).toBe(expected);
});
