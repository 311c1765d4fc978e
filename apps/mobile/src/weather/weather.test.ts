import { createEntryFields, getEntryPressureTenths } from '@pressure-log/core/entries';
import { DAY_MS, HOUR_MS, listDates, MINUTE_MS, toEpochHour } from '@pressure-log/core/time';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { openMemoryServices } from '../../../../test/support/memory-services';
import { ApiError } from '../api/http-client';
import { startEntryBackfill } from './entry-backfill';
import { createForecastQuery, getRefetchIntervalMs } from './forecast';
import { getForecastQueryKey } from './query-keys';

const TOKYO = { lat: 35.75, lon: 139.75 };
const DENVER = { lat: 39.75, lon: -105 };
const POLL_OPTIONS = { timeout: 20_000 };

let services, device, listEntries, requests, isServerReady, denverHpa;

async function answerRequest(url) {
  const { lat, lon, startDate = '2027-01-13', endDate = startDate } = Object.fromEntries(new URL(url).searchParams);
  requests.push({ startDate, endDate });
  if (!isServerReady) return Response.json({ code: 'forecast_not_ready', message: '' }, { status: 503 });
  const time = listDates({ startDate, endDate }).flatMap((date) =>
    Array.from({ length: 24 }, (_, hour) => `${date}T${String(hour).padStart(2, '0')}:00`),
  );
  return Response.json({
    cell: { lat: Number(lat), lon: Number(lon) },
    elevationMeters: 0,
    modelRunTime: '2027-01-13T06:00:00Z',
    hourly: { time, surface_pressure: time.map(() => (Number(lat) === DENVER.lat ? denverHpa : 1013)) },
  });
}

beforeEach(async () => {
  requests = [];
  denverHpa = 835;
  isServerReady = true;
  ({ services, device, listEntries } = await openMemoryServices({ network: { fetch: answerRequest } }));
});

describe('getRefetchIntervalMs', () => {
  it.each([
    { scenario: 'a success', error: null, expected: HOUR_MS },
    { scenario: 'a network error', error: new TypeError('Network request failed'), expected: 15 * MINUTE_MS },
    { scenario: 'a 429', error: new ApiError(429, 'rate_limited', 5), expected: 15 * MINUTE_MS },
    { scenario: 'a server without a run', error: new ApiError(503, 'forecast_not_ready', 60), expected: MINUTE_MS },
  ])('waits $expected ms after $scenario', ({ error, expected }) => {
    expect(getRefetchIntervalMs(error)).toBe(expected);
  });
});

describe('createForecastQuery', () => {
  it.each([
    { now: '2027-01-15T06:00Z', expected: '2027-01-15T06:00Z' },
    { now: '2027-01-15T06:01Z', expected: '2027-01-13T06:00Z' },
  ])('dates a download at $now by its model run only if that is over 48 hours old', async ({ now, expected }) => {
    device.now = Date.parse(now);
    const { updatedAt } = await services.queryClient.fetchQuery(createForecastQuery(services, TOKYO));
    expect(updatedAt).toBe(Date.parse(expected));
  });
});

describe('PressureHistory', () => {
  it('replaces days of the fallback model, so that they never adjoin days of the main model', async () => {
    const startHour = toEpochHour(device.now - 5 * DAY_MS);
    const request = { cell: DENVER, startHour, endHour: startHour + 10 * 24 };
    denverHpa = 845;
    await services.pressureHistory.downloadSeries(request);
    denverHpa = 835;
    device.now += 60 * DAY_MS;
    await services.pressureHistory.downloadSeries(request);
    expect((await services.pressureHistory.readSeries(request)).tenths).toEqual(Array(10 * 24).fill(8350));
  });

  it('downloads 500 days in two requests, newest first, and never downloads a complete old day again', async () => {
    device.now += 30 * DAY_MS;
    const endHour = toEpochHour(Date.parse('2027-01-01T00:00:00Z'));
    const request = { cell: TOKYO, startHour: endHour - 500 * 24, endHour };
    expect(await services.pressureHistory.readSeries(request)).toBeNull();
    await services.pressureHistory.downloadSeries(request);
    device.now += 100 * DAY_MS;
    await services.pressureHistory.downloadSeries(request);
    expect(requests).toEqual([
      { startDate: '2025-11-27', endDate: '2026-12-31' },
      { startDate: '2025-08-19', endDate: '2025-11-26' },
    ]);
    expect((await services.pressureHistory.readSeries(request)).tenths).toEqual(Array(500 * 24).fill(10130));
  });
});

describe('startEntryBackfill', () => {
  it('fills in the pressure once the server is ready, and again after the cell is edited', async () => {
    isServerReady = false;
    onTestFinished(startEntryBackfill(services));
    const fields = { face: 2, loggedFor: device.now, createdAt: device.now, timeZone: 'UTC', cell: TOKYO };
    const id = await services.diary.createEntry(createEntryFields(fields));
    const getTenths = () => getEntryPressureTenths(listEntries()[0]);
    await expect.poll(() => requests.length, POLL_OPTIONS).toBe(1);
    expect(getTenths()).toBeNull();

    isServerReady = true;
    services.queryClient.setQueryData(getForecastQueryKey(TOKYO), {});
    await expect.poll(getTenths, POLL_OPTIONS).toBe(10130);

    await services.diary.updateEntries([id], () => ({ cell: DENVER }));
    await expect.poll(getTenths, POLL_OPTIONS).toBe(8350);
  });

  it('stores the history of a cell that only a synced entry names, before any screen asks for it', async () => {
    onTestFinished(startEntryBackfill(services));
    const loggedFor = device.now - 40 * DAY_MS;
    const hour = toEpochHour(loggedFor);
    const pressure = { tenths: 8350, cell: DENVER, hour };
    await services.diary.createEntry(
      createEntryFields({ face: 2, loggedFor, createdAt: loggedFor, timeZone: 'UTC', cell: DENVER, pressure }),
    );
    await expect
      .poll(
        () => services.pressureHistory.readSeries({ cell: DENVER, startHour: hour, endHour: hour + 900 }),
        POLL_OPTIONS,
      )
      .toEqual({ startHour: hour, tenths: Array(900).fill(8350) });
  });
});
