import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createHourlyPressure, createSubscriber, runJobsAt } from '../../../../test/support/alerts';
import { startTestServer } from '../../../../test/support/server';
import { readEmailCode } from '../../../../test/support/simulated-phone';
import { accounts } from '../database/schema/accounts';
import { settings } from '../database/schema/records';

const NEW_YORK = { lat: 40.75, lon: -74, timeZone: 'America/New_York', name: 'New York' };
const BOSTON = { ...NEW_YORK, lat: 42.25, lon: -71, name: 'Boston' };
const DROP_START = '2027-01-14T09:00-05:00';
const EVENING = '2027-01-13T20:00-05:00';
const MORNING = '2027-01-14T07:00-05:00';

const server = await startTestServer();
afterAll(() => server.close());

const setHourly = ({ lat, lon }, hourly) => server.requestJson('PUT', '/dev/pressure', { body: { lat, lon, hourly } });
const setDrop = (dropHpa, { start = DROP_START, location = NEW_YORK } = {}) =>
  setHourly(location, createHourlyPressure({ [start]: dropHpa }));
const createAccount = (options) => createSubscriber(server, { locations: [NEW_YORK], ...options });
const setProExpiry = ({ accountId }, proExpiresAt) =>
  server.requestJson('PUT', `/dev/accounts/${accountId}/entitlement`, { body: { proExpiresAt } });
const listTitles = async (account) => (await account.listPushes()).map(({ title }) => title).sort();
const listKinds = async (account) => (await account.listPushes()).map(({ payload }) => payload.kind);

beforeEach(async () => {
  vi.restoreAllMocks();
  await server.database.delete(accounts);
  await setDrop(6.2);
  await setDrop(5, { location: BOSTON });
});

describe('planning', () => {
  it.each([{}, null])('sends one evening and one morning alert at their minute with settings %j', async (settings) => {
    const account = await createAccount({ settings });
    await runJobsAt(server, '2027-01-13T19:59-05:00');
    expect(await account.listPushes()).toEqual([]);
    for (const now of [EVENING, EVENING, MORNING, '2027-01-14T07:01-05:00']) await runJobsAt(server, now);
    const payload = { locationId: CURRENT_LOCATION_ID, dropDate: '2027-01-14', dropHpa: 6.2 };
    expect((await account.listPushes()).map((push) => push.payload)).toEqual([
      { kind: 'evening', ...payload },
      { kind: 'morning', ...payload },
    ]);
  });

  it('sends one alert while the forecast moves 4.1, 3.9, 4.3, and reports each update', async () => {
    const account = await createAccount();
    for (const [minute, dropHpa] of [4.1, 3.9, 4.3].entries()) {
      await setDrop(dropHpa);
      await runJobsAt(server, `2027-01-13T20:0${minute}-05:00`);
      expect(await account.listEvents()).toMatchObject([
        { forecastDropHpa: 4.1, updatedDropHpa: dropHpa, outcome: null },
      ]);
    }
    expect(await listKinds(account)).toEqual(['evening']);

    server.clock.setTime(Date.parse('2027-01-15T00:00-05:00'));
    expect(await account.listEvents()).toMatchObject([{ outcome: 'hit' }]);
    await setDrop(3.9);
    expect(await account.listEvents()).toMatchObject([{ outcome: 'falseAlarm' }]);
  });

  it('sends one push for the current location and a saved one in the same cell', async () => {
    const account = await createAccount({ locations: [NEW_YORK, { ...NEW_YORK, name: 'Home' }] });
    await setProExpiry(account, '2030-01-01T00:00:00Z');
    await runJobsAt(server, EVENING);
    expect(await listTitles(account)).toEqual(['Pressure drop tomorrow · New York']);
  });

  it('honours saved locations and the Pro rule only while the account is Pro', async () => {
    const proAlertRule = { thresholdTenths: 80, isTideFilterOn: true };
    const traveller = await createAccount({ locations: [{ ...NEW_YORK, alertsOn: false }, BOSTON] });
    const customRuleAccount = await createAccount({ settings: { proAlertRule } });
    for (const account of [traveller, customRuleAccount]) await setProExpiry(account, '2027-01-14T06:00:00Z');
    await runJobsAt(server, EVENING);
    await runJobsAt(server, MORNING);
    expect(await listTitles(traveller)).toEqual(['Pressure drop tomorrow · Boston']);
    expect(await listKinds(customRuleAccount)).toEqual(['morning']);
  });

  it.each([
    [2.4, []],
    [2.5, ['high']],
    [4, ['medium', 'high']],
    [6, ['low', 'medium', 'high']],
  ])('alerts a drop of %d hPa at the sensitivities %j', async (dropHpa, expected) => {
    await setDrop(dropHpa);
    const alerted = [];
    for (const sensitivity of ['low', 'medium', 'high']) {
      const account = await createAccount({ settings: { sensitivity } });
      await runJobsAt(server, EVENING);
      if ((await account.listPushes()).length > 0) alerted.push(sensitivity);
    }
    expect(alerted).toEqual(expected);
  });

  it('sends a silent heads-up at 03:00, for the current location only', async () => {
    for (const location of [NEW_YORK, BOSTON]) await setDrop(4, { start: '2027-01-14T05:00-05:00', location });
    const account = await createAccount({ locations: [NEW_YORK, BOSTON], settings: { headsUpOn: true } });
    await setProExpiry(account, '2030-01-01T00:00:00Z');
    await runJobsAt(server, '2027-01-14T02:59-05:00');
    expect(await account.listPushes()).toEqual([]);
    await runJobsAt(server, '2027-01-14T03:00-05:00');
    expect(await account.listPushes()).toMatchObject([
      { isSilent: true, payload: { kind: 'headsUp', locationId: CURRENT_LOCATION_ID } },
    ]);
  });

  it.each([
    ['22:00', ['evening']],
    ['22:01', []],
  ])('after downtime until %s sends %j', async (time, expected) => {
    const account = await createAccount();
    await runJobsAt(server, `2027-01-13T${time}-05:00`);
    expect(await listKinds(account)).toEqual(expected);
  });

  it('never reads a missing hour as 0', async () => {
    const hourly = createHourlyPressure({ [DROP_START]: 0 });
    hourly.surface_pressure[hourly.time.indexOf('2027-01-14T18:00')] = null;
    await setHourly(NEW_YORK, hourly);
    const account = await createAccount();
    await runJobsAt(server, EVENING);
    expect(await account.listEvents()).toEqual([]);
  });

  it('plans nothing from a forecast older than 48 hours', async () => {
    const modelRunTime = Date.parse('2027-01-11T19:00-05:00');
    vi.spyOn(server.dependencies.weatherSource, 'readStatus').mockResolvedValue({ modelRunTime, dataVersion: 'old' });
    const account = await createAccount();
    await runJobsAt(server, EVENING);
    expect(await account.listEvents()).toEqual([]);
  });

  it("uses the phone's zone, language and unit, and does not repeat an alert after a zone change", async () => {
    const account = await createAccount({ settings: { timeZone: 'Asia/Kathmandu', language: 'ja', unit: 'inHg' } });
    await runJobsAt(server, '2027-01-13T20:00+05:45');
    await server.database
      .update(settings)
      .set({ timeZone: NEW_YORK.timeZone })
      .where(eq(settings.accountId, account.accountId));
    await runJobsAt(server, EVENING);
    await runJobsAt(server, MORNING);
    expect(await account.listPushes()).toMatchObject([
      { title: '明日の気圧低下（New York）', body: expect.stringMatching(/0\.18 inHg.*現地時間/) },
      { title: '今日の気圧低下（New York）' },
    ]);
  });

  it('reads no weather in a per-minute pass in which no alert is scheduled', async () => {
    const account = await createAccount();
    const readCells = vi.spyOn(server.dependencies.weatherSource, 'readCells');
    const task = server.recurringTasks.find(({ name }) => name === 'dispatch-alerts');
    for (const time of ['19:59', '20:00', '20:01', '20:02']) {
      server.clock.setTime(Date.parse(`2027-01-13T${time}:01-05:00`));
      await task.run(new AbortController().signal);
    }
    expect(readCells).toHaveBeenCalledOnce();
    await expect.poll(() => listKinds(account), { timeout: 30_000 }).toEqual(['evening']);
  });
});

it('keeps the history and the devices of both accounts in a merge', async () => {
  const survivor = await createAccount({ settings: { morningTime: '11:00' } });
  const merged = await createAccount();
  await runJobsAt(server, EVENING);
  await runJobsAt(server, MORNING);
  const email = 'merge@example.com';
  for (const { accessToken } of [survivor, merged]) {
    await server.requestJson('POST', '/account/email-code', { accessToken, body: { email, language: 'en' } });
    const body = { email, code: await readEmailCode(server, email), isMergeConfirmed: true };
    await server.requestJson('PUT', '/account/email', { accessToken, body });
  }
  expect(await survivor.listEvents()).toMatchObject([{ kind: 'morning' }, { kind: 'evening' }]);

  await setDrop(5, { start: '2027-01-15T09:00-05:00' });
  await runJobsAt(server, '2027-01-14T20:00-05:00');
  expect((await survivor.listPushes()).filter(({ payload }) => payload.dropDate === '2027-01-15')).toHaveLength(2);
});
