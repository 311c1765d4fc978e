import { snapToGrid } from '@pressure-log/core/pressure';
import { addDays, MINUTE_MS } from '@pressure-log/core/time';
import { expect, it, onTestFinished } from 'vitest';
import { createSubscriber, runJobsAt } from '../support/alerts';
import { startTestServer } from '../support/server';
import { readStation, STATIONS } from './reference-data';

const STANDARD_HOURS_WEST = { new_york: 5, denver: 7, phoenix: 7, burbank: 8 };

/** Applies the US rule for 2019 without the project's time zone module. Valid for times from 03:00. */
function getExpectedInstant(stationName, date, time) {
  const isDaylightTime = stationName !== 'phoenix' && date >= '2019-03-10' && date < '2019-11-03';
  return Date.parse(`${date}T${time}-0${STANDARD_HOURS_WEST[stationName] - Number(isDaylightTime)}:00`);
}

it('sends exactly the expected alerts of 2019 at four stations, each at its local minute', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const replays = [];
  for (const station of STATIONS) {
    const { name, timeZone } = station;
    const { hourly, expectedDays } = readStation(name);
    await server.requestJson('PUT', '/dev/pressure', { body: { ...station, hourly } });
    const account = await createSubscriber(server, { locations: [{ ...snapToGrid(station), timeZone }] });
    const slots = expectedDays.flatMap(({ date, medium_alert_drop_tenths: dropTenths }) => [
      { kind: 'evening', dropDate: date, dropTenths, minute: getExpectedInstant(name, addDays(date, -1), '20:00') },
      { kind: 'morning', dropDate: date, dropTenths, minute: getExpectedInstant(name, date, '07:00') },
    ]);
    replays.push({ account, slots });
  }

  // The pass one minute before each slot would send an alert that is scheduled too early.
  const passTimes = new Set(
    replays.flatMap(({ slots }) => slots.flatMap(({ minute }) => [minute - MINUTE_MS, minute])),
  );
  for (const now of [...passTimes].sort((first, second) => first - second)) await runJobsAt(server, now);

  for (const { account, slots } of replays) {
    const alerts = (await account.listPushes()).map(({ sentAt, payload: { kind, dropDate, dropHpa } }) => ({
      kind,
      dropDate,
      dropTenths: Math.round(dropHpa * 10),
      minute: Date.parse(`${sentAt.slice(0, 16)}Z`),
    }));
    expect(alerts.length).toBeGreaterThan(0);
    expect(alerts).toEqual(slots.filter(({ dropTenths }) => dropTenths !== null));
  }
});
