import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function searchLocations(query, language = 'en') {
  return (await server.requestJson('GET', `/geocoding/search?${new URLSearchParams({ query, language })}`)).matches;
}

describe('GET /geocoding/search', () => {
  it('returns the region, country, grid cell and time zone', async () => {
    expect((await searchLocations('denv'))[0]).toEqual({
      id: 5419384,
      name: 'Denver',
      region: 'Colorado',
      country: 'United States',
      cell: { lat: 39.75, lon: -105 },
      timeZone: 'America/Denver',
    });
  });

  it.each([
    { query: '東京', expected: { name: 'Tokyo' } },
    { query: 'München', expected: { name: 'Munich' } },
    { query: 'münch', expected: { name: 'Munich' } },
    { query: 'sao paulo', expected: { name: 'São Paulo', country: 'Brazil' } },
    { query: 'Москва', expected: { name: 'Moscow', country: 'Russia' } },
    { query: 'tromso', expected: { name: 'Tromsø' } },
    { query: '  ＬＯＮＤＯＮ ', expected: { name: 'London', country: 'United Kingdom' } },
    { query: 'new york', expected: { name: 'New York City' } },
    { query: 'saint louis', expected: { region: 'Missouri' } },
    { query: 'Ft. Worth', expected: { name: 'Fort Worth' } },
    { query: 'Paris, TX', expected: { name: 'Paris', region: 'Texas' } },
    { query: 'portland maine usa', expected: { name: 'Portland', region: 'Maine' } },
    { query: 'london canada', expected: { name: 'London', region: 'Ontario' } },
    { query: 'Lévis', expected: { timeZone: 'America/Toronto' } },
    { query: 'Portland, ME', expected: { region: 'Maine' } },
    { query: 'Ciudad Juárez', expected: { timeZone: 'America/Ciudad_Juarez' } },
    { query: 'Coyhaique', expected: { timeZone: 'America/Coyhaique' } },
    { query: 'Williston, ND', expected: { timeZone: 'America/Chicago' } },
    { query: 'Sarandë', expected: { timeZone: 'Europe/Tirane' } },
    { query: 'Yuma', expected: { timeZone: 'America/Phoenix' } },
  ])('ranks $expected first for "$query"', async ({ query, expected }) => {
    expect((await searchLocations(query))[0]).toMatchObject(expected);
  });

  it.each([
    { query: 'よこはま', expected: { name: '横浜', region: '神奈川県', country: '日本' } },
    { query: '札幌', expected: { name: '札幌市', region: '北海道' } },
    { query: '神奈川県横浜市港北区', expected: { name: '横浜' } },
    { query: '東京都 府中市', expected: { name: '府中', region: '東京都' } },
    { query: 'さいたま市', expected: { region: '埼玉県' } },
    { query: '世田谷区', expected: { name: '東京' } },
    { query: '北海道', expected: { name: '札幌' } },
    { query: '那覇', expected: { region: '沖縄県' } },
    { query: 'デンバー', expected: { name: 'デンバー', country: 'アメリカ合衆国' } },
  ])('answers "$query" in Japanese', async ({ query, expected }) => {
    expect((await searchLocations(query, 'ja'))[0]).toMatchObject(expected);
  });

  it('ranks main names above transliterations for a short prefix', async () => {
    const names = (await searchLocations('den')).map(({ name }) => name);
    expect(names).toContain('Denton');
    expect(names).not.toContain('Dongguan');
  });

  it('prefers the cities of the given country', async () => {
    expect((await searchLocations('birmingham'))[0].country).toBe('United Kingdom');
    const { matches } = await server.requestJson('GET', '/geocoding/search?query=birmingham&country=US');
    expect(matches[0].region).toBe('Alabama');
  });

  it.each(['zzzzqq', '.*', ',', '\0', '😀'])('finds nothing for %j', async (query) => {
    expect(await searchLocations(query)).toEqual([]);
  });
});

describe('GET /geocoding/reverse', () => {
  it.each([
    { query: 'lat=40.75&lon=-74', expected: 'New York City' },
    { query: 'lat=35.75&lon=139.75&language=ja', expected: '東京' },
    { query: 'lat=-23.5&lon=133.5', expected: 'Alice Springs' },
    { query: 'lat=0&lon=-180', expected: null },
    { query: 'lat=90&lon=0', expected: null },
  ])('returns $expected for $query', async ({ query, expected }) => {
    expect(await server.requestJson('GET', `/geocoding/reverse?${query}`)).toEqual({ name: expected });
  });
});

it.each([
  { path: 'search?query=%20', expected: 'query' },
  { path: `search?query=${'a'.repeat(101)}`, expected: 'query' },
  { path: 'search?query=rome&language=xx', expected: 'language' },
  { path: 'reverse?lat=91&lon=0', expected: 'lat' },
  { path: 'reverse?lat=0&lon=', expected: 'lon' },
])('answers 400 and names the invalid parameter $expected', async ({ path, expected }) => {
  const { status, body } = await server.sendRequest('GET', `/geocoding/${path}`);
  expect(status).toBe(400);
  expect(body.message).toContain(expected);
});
