import { MAX_PDF_REQUEST_BYTES } from '@pressure-log/core/exports';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { extractPageTexts } from '../../../../test/support/pdf';
import { startTestServer } from '../../../../test/support/server';
import { listChartPanels } from './pdf/chart-panels';

const ENTRY = {
  loggedFor: Date.parse('2027-01-13T02:30:00Z'),
  timeZone: 'America/New_York',
  utcOffsetMinutes: -300,
  face: 2,
  symptoms: ['headache'],
  doses: [{ name: 'Ibuprofen', class: 'painkiller', count: 2 }],
  note: '',
  tags: [],
  impact: null,
  pressureTenths: 10_084,
  badge: null,
};
const REQUEST = {
  period: { startDate: '2026-12-15', endDate: '2027-01-13' },
  language: 'en',
  unit: 'hPa',
  paperSize: 'A4',
  entries: [ENTRY],
  days: [],
  counts: {
    startDate: '2026-11-14',
    endDate: '2027-01-12',
    dropDays: { unwellCount: 9, dayCount: 18 },
    otherDays: { unwellCount: 11, dayCount: 42 },
    windowDayCount: 60,
    loggedDayCount: 41,
    undeterminedDayCount: 0,
    lapseDayCount: 0,
    result: { pValue: 0.1335, verdict: 'notClearlyDifferent' },
  },
};
let server, accessToken;

const postExport = (body, token = accessToken) =>
  server.sendRequest('POST', '/exports', { accessToken: token, body, headers: { 'content-type': 'application/json' } });

async function renderPages(changes) {
  const { status, headers, body } = await postExport({ ...REQUEST, ...changes });
  expect({ status, ...headers }).toMatchObject({
    status: 200,
    'content-type': 'application/pdf',
    'cache-control': 'no-store',
  });
  return extractPageTexts(body);
}

beforeAll(async () => {
  server = await startTestServer();
  const account = await server.createAccount();
  accessToken = account.accessToken;
  await server.requestJson('PUT', `/dev/accounts/${account.accountId}/entitlement`, {
    body: { proExpiresAt: '2999-01-01T00:00:00Z' },
  });
});
afterAll(() => server.close());

describe('POST /exports', () => {
  it('prints the summary, counts, months and entries', async () => {
    const text = (await renderPages({})).join(' ');
    expect(text).toContain('Acute medication days 30 1 1 1 1');
    expect(text).toContain('not clearly different');
    expect(text).toContain('Drop days 18 9 50% Other days 42 11 26%');
    expect(text).toContain('2026-12 17 0 0 0 0 0 – 2027-01 13 1 1 1 1 0 –');
    expect(text).toContain('2027-01-12 21:30 Bad 1008.4 Headache Ibuprofen ×2');
    expect(text).toContain('2026-11-14 – 2027-01-12: logged on 41 of 60 days');
    expect(text).toContain('not a medical device');
    expect(text).not.toContain('Warning signs');
  });

  it('names the dates of warning signs in the summary, newest first', async () => {
    const entries = [['headache', 'numbness'], ['fever'], ['fainting']].map((symptoms, index) => ({
      ...ENTRY,
      symptoms,
      loggedFor: Date.parse(`2027-01-0${index + 1}T17:00:00Z`),
    }));
    const [firstPage] = await renderPages({ entries });
    expect(firstPage).toContain('Warning signs 2 days: 2027-01-03 (Fainting), 2027-01-01 (Numbness) Symptoms');
  });

  it('uses the language and the unit', async () => {
    const text = (await renderPages({ language: 'ja', unit: 'inHg' })).join(' ');
    expect(text).toContain('つらい 29.78 頭痛');
    expect(text).toContain('0.12 inHg');
    expect(text).not.toContain('hPa');
  });

  it('prints a note in several scripts, and does not log it', async () => {
    const note = '=SUM(A1), "bad" (\\)\r\nŁódź\tмигрень 頭痛がひどい 🤕';
    const text = (await renderPages({ entries: [{ ...ENTRY, note }] })).join('');
    expect(text.replaceAll(' ', '')).toContain(note.replace(/\s/g, ''));
    expect(text).not.toContain('\uFFFD');
    expect(server.logLines.join('')).not.toMatch(/SUM|Ibuprofen/);
  });

  it('explains a character that no font covers', async () => {
    expect((await renderPages({ entries: [{ ...ENTRY, note: 'صداع' }] })).join(' ')).toContain('cannot show');
  });

  it('continues a long note over numbered pages, each with the table header', async () => {
    const pages = await renderPages({ entries: [{ ...ENTRY, note: 'Q'.repeat(4000) }] });
    expect(pages.join('').match(/Q/g)).toHaveLength(4000);
    expect(pages.length).toBeGreaterThan(3);
    for (const [index, page] of pages.entries()) {
      expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
      if (page.includes('Q')) expect(page).toContain('Feeling hPa Symptoms');
    }
  });

  it.each([
    [{ entries: [] }, 'There are no logs in this period.'],
    [{ counts: null }, 'past pressure could not be downloaded'],
    [{ counts: { ...REQUEST.counts, result: null } }, 'needs 30 logs'],
  ])('prints no counts for %j', async (changes, expected) => {
    const text = (await renderPages(changes)).join(' ');
    expect(text).toContain(expected);
    expect(text).not.toContain('%');
  });

  it('refuses a free account, invalid input and an oversized body', async () => {
    const freeAccount = await server.createAccount();
    expect((await postExport(REQUEST, 'invalid')).status).toBe(401);
    expect((await postExport(REQUEST, freeAccount.accessToken)).body.code).toBe('pro_required');
    expect((await postExport('{"note": secret')).body).toEqual({
      code: 'invalid_request',
      message: 'The body is not valid JSON',
    });
    expect((await postExport('')).status).toBe(400);
    expect((await postExport({ ...REQUEST, entries: [{ ...ENTRY, face: 6 }] })).body.message).toContain(
      'entries/0/face',
    );
    expect((await postExport({ ...REQUEST, period: { startDate: '0001-01-01', endDate: '9999-01-01' } })).status).toBe(
      400,
    );
    expect((await postExport(Buffer.alloc(MAX_PDF_REQUEST_BYTES + 1))).status).toBe(413);
  });
});

describe('listChartPanels', () => {
  it('breaks the line at a missing hour and a change of cell, and omits years without pressure', () => {
    const days = [
      { date: '2027-01-01', isDropDay: false, hasCellChanged: true, hourlyTenths: [10_130, null, 10_120] },
      { date: '2027-01-02', isDropDay: true, hasCellChanged: false, hourlyTenths: [10_070] },
      { date: '2027-01-03', isDropDay: false, hasCellChanged: true, hourlyTenths: [8350] },
    ];
    const panels = listChartPanels({ period: { startDate: '2020-01-01', endDate: '2027-01-13' }, days, entries: [] });
    expect(panels).toMatchObject([{ year: '2027', dropDates: ['2027-01-02'] }]);
    expect(panels[0].lineSegments.map((segment) => segment.map(({ tenths }) => tenths))).toEqual([
      [10_130],
      [10_120, 10_070],
      [8350],
    ]);
  });
});
