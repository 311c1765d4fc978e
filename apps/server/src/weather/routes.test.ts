import { gunzipSync } from 'node:zlib';
import { pressureResponseSchema } from '@pressure-log/core/weather';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../../test/support/server';

const TOKYO_PATH = '/weather/pressure?lat=35.68&lon=139.69';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(Date.parse('2024-05-01T23:10Z'));
});
afterAll(() => server.close());

describe('GET /weather/pressure', () => {
  it.each([
    { query: '', first: '2024-05-01', last: '2024-05-03', dayCount: 3 },
    { query: '&pastDays=92&forecastDays=10', first: '2024-01-30', last: '2024-05-11', dayCount: 103 },
    { query: '&startDate=1969-12-31&endDate=1969-12-31', first: '1969-12-31', last: '1969-12-31', dayCount: 1 },
    { query: '&startDate=2023-01-01&endDate=2024-02-04', first: '2023-01-01', last: '2024-02-04', dayCount: 400 },
  ])('answers "$query" with the UTC days from $first to $last', async ({ query, first, last, dayCount }) => {
    const { hourly, ...fields } = pressureResponseSchema.parse(await server.requestJson('GET', TOKYO_PATH + query));
    expect(fields).toMatchObject({ cell: { lat: 35.75, lon: 139.75 }, modelRunTime: '2024-05-01T18:00:00.000Z' });
    expect([hourly.time[0], hourly.time.at(-1)]).toEqual([`${first}T00:00`, `${last}T23:00`]);
    expect([hourly.time.length, hourly.surface_pressure.length]).toEqual([24 * dayCount, 24 * dayCount]);
  });

  it.each([
    ['lat', 'lon=0'],
    ['lat', 'lat=&lon=0'],
    ['lat', 'lat=90.1&lon=0'],
    ['lon', 'lat=0&lon=east'],
    ['lon', 'lat=0&lon=180.1'],
    ['pastDays', 'lat=0&lon=0&pastDays=401'],
    ['pastDays', 'lat=0&lon=0&pastDays=1.5'],
    ['forecastDays', 'lat=0&lon=0&forecastDays=11'],
    ['endDate', 'lat=0&lon=0&startDate=2024-01-01'],
    ['startDate', 'lat=0&lon=0&endDate=2024-01-01'],
    ['startDate', 'lat=0&lon=0&startDate=2023-02-29&endDate=2023-03-01'],
    ['endDate', 'lat=0&lon=0&startDate=2024-01-02&endDate=2024-01-01'],
    ['endDate', 'lat=0&lon=0&startDate=2023-01-01&endDate=2024-02-05'],
    ['startDate', 'lat=0&lon=0&startDate=2024-01-01&endDate=2024-01-01&pastDays=0'],
  ])('names %s when it refuses %s', async (field, query) => {
    const { status, body } = await server.sendRequest('GET', `/weather/pressure?${query}`);
    expect([status, body.message]).toEqual([400, expect.stringContaining(field)]);
  });

  it('compresses only for a client that accepts gzip', async () => {
    const [compressed, plain] = await Promise.all(
      ['br, gzip', 'gzip;q=0'].map((encodings) =>
        server.app.inject({ url: TOKYO_PATH, headers: { 'accept-encoding': encodings } }),
      ),
    );
    expect(compressed.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(gunzipSync(compressed.rawPayload).toString()).toBe(plain.body);
  });

  it('reads a cell once and answers 304 until its data changes', async () => {
    const { weatherSource } = server.dependencies;
    const readCell = vi.spyOn(weatherSource, 'readCell');
    const requestCell = (headers) => server.sendRequest('GET', '/weather/pressure?lat=1&lon=1', { headers });
    const [{ headers }] = await Promise.all([requestCell({}), requestCell({})]);
    expect(headers['cache-control']).toBe('public, max-age=0, s-maxage=300');
    expect((await requestCell({ 'if-none-match': `"other", ${headers.etag}` })).status).toBe(304);
    expect(readCell).toHaveBeenCalledOnce();
    weatherSource.replaceSeries({ lat: 1, lon: 1 }, { startHour: 0, tenths: [] });
    expect((await requestCell({ 'if-none-match': headers.etag })).status).toBe(200);
  });

  it('is described in the OpenAPI document', async () => {
    const { parameters } = (await server.requestJson('GET', '/openapi.json')).paths['/weather/pressure'].get;
    expect(parameters[0]).toMatchObject({ name: 'lat', required: true, schema: { type: 'number', maximum: 90 } });
  });
});
