import { classifyDay, findDrops } from '@pressure-log/core/pressure';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/server';
import { FakeWeatherSource } from './fake-weather-source';

describe('FakeWeatherSource', () => {
  it.each([
    { lat: 35.75, lon: 139.75 },
    { lat: 40.75, lon: -74 },
    { lat: -90, lon: -180 },
  ])('has a drop on 35% to 45% of days at $lat, $lon, and an alert in every week', async (cell) => {
    const range = { startHour: 499_992, endHour: 499_992 + 366 * 24 };
    const { series } = await new FakeWeatherSource({ getTime: () => 0 }).readCell(cell, range);
    const dayStarts = Array.from({ length: 360 }, (_, day) => range.startHour + day * 24);
    const dropDays = dayStarts.filter((hour) => classifyDay(series, { startHour: hour, endHour: hour + 24 }).isDropDay);
    expect(dropDays.length / dayStarts.length).toBeGreaterThan(0.35);
    expect(dropDays.length / dayStarts.length).toBeLessThan(0.45);
    const sampleDays = dayStarts
      .slice(1, 60)
      .map((hour) => classifyDay(series, { startHour: hour, endHour: hour + 24 }));
    expect(sampleDays.filter((day) => day.isRiseDay).length).toBeGreaterThan(3);
    expect(sampleDays.some((day) => day.maxDropTenths >= 80)).toBe(true);
    const rule = { thresholdTenths: 40, isTideFilterOn: true };
    expect(
      dayStarts.filter((hour) => findDrops(series, { startHour: hour, endHour: hour + 168 }, rule).length === 0),
    ).toEqual([]);
  });
});

describe('PUT /dev/pressure', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  it('replaces the series of one cell, with unlisted hours missing, and changes the data version', async () => {
    const path = '/weather/pressure?lat=35.75&lon=139.75&startDate=2024-05-01&endDate=2024-05-01';
    await server.requestJson('GET', path);
    const previousStatus = await server.dependencies.weatherSource.readStatus();
    const hourly = {
      time: ['2024-05-01T00:00', '2024-05-01T02:00:00.000Z', '2024-05-01T12:00+09:00'],
      surface_pressure: [1013.2, 1010, 1009.9],
    };
    await server.requestJson('PUT', '/dev/pressure', { body: { lat: 35.68, lon: 139.69, hourly } });
    const response = await server.requestJson('GET', path);
    expect(response.hourly.surface_pressure).toEqual([1013.2, null, 1010, 1009.9, ...new Array(20).fill(null)]);
    expect((await server.dependencies.weatherSource.readStatus()).dataVersion).not.toBe(previousStatus.dataVersion);
  });
});
