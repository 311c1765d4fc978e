import { createEntryFields } from '@pressure-log/core/entries';
import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { SETTINGS_ID } from '@pressure-log/core/settings';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer } from '../../../../test/support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function createEntryRecord(changes = {}) {
  const fields = createEntryFields({ face: 2, loggedFor: 1000, createdAt: 1000, timeZone: 'UTC' });
  return { type: 'entry', id: crypto.randomUUID(), fields: { ...fields, ...changes }, fieldTimestamps: {} };
}

async function createClient({ consentGiven = true } = {}) {
  const { accessToken, accountId } = await server.createAccount();
  await server.requestJson('PUT', '/account/consent', { accessToken, body: { consentGiven, consentChangedAt: 1 } });
  const postSync = (body) => server.sendRequest('POST', '/sync', { accessToken, body });
  return { accessToken, accountId, postSync };
}

it('answers a repeated request identically', async () => {
  const { postSync } = await createClient();
  const records = [createEntryRecord({ note: '頭痛 🤕 "quoted" \\' }), createEntryRecord()];
  const { body } = await postSync({ cursor: null, records });
  expect(body).toMatchObject({ records, cursor: { version: 2 }, hasMore: false });
  expect((await postSync({ cursor: null, records })).body).toEqual(body);
  expect((await postSync({ cursor: body.cursor, records })).body).toEqual(body);
});

it('merges versions of one record within a request, and never revives a deleted one', async () => {
  const { postSync } = await createClient();
  const entry = createEntryRecord();
  const tombstone = { type: 'tombstone', id: entry.id };
  expect((await postSync({ records: [entry, tombstone, entry, tombstone] })).body.records).toEqual([tombstone]);
  expect((await postSync({ records: [entry] })).body.records).toEqual([tombstone]);
});

it('rejects each invalid record alone, and names the field', async () => {
  const { postSync } = await createClient();
  const validRecord = createEntryRecord();
  const invalidRecords = {
    'fields.face': createEntryRecord({ face: 6 }),
    'fields.note': createEntryRecord({ note: 'a\0b' }),
    barometerHpa: createEntryRecord({ barometerHpa: 1001 }),
    'type "entry"': { ...createEntryRecord(), id: SETTINGS_ID },
    'type "tombstone"': { type: 'tombstone', id: CURRENT_LOCATION_ID },
    record: null,
  };
  const { body } = await postSync({ records: [...Object.values(invalidRecords), validRecord] });
  expect(body.records).toEqual([validRecord]);
  expect(body.rejections).toEqual(
    Object.keys(invalidRecords).map((text, index) => ({
      index,
      code: 'invalid_record',
      message: expect.stringContaining(text),
    })),
  );
});

it('stores no entry without consent', async () => {
  const { postSync } = await createClient({ consentGiven: false });
  const { body } = await postSync({ records: [createEntryRecord()] });
  expect(body).toMatchObject({ records: [], cursor: { version: 0 }, rejections: [{ code: 'consent_required' }] });
});

it.each([
  { recordCount: 500, noteLength: 0, expected: 200 },
  { recordCount: 501, noteLength: 0, expected: 413 },
  { recordCount: 210, noteLength: 10_000, expected: 413 },
])(
  'answers $expected to $recordCount records with notes of length $noteLength',
  async ({ recordCount, noteLength, expected }) => {
    const { postSync } = await createClient();
    const records = Array.from({ length: recordCount }, () => createEntryRecord({ note: 'a'.repeat(noteLength) }));
    expect((await postSync({ records })).status).toBe(expected);
  },
);

it('delivers every concurrently written record exactly once to a reader that follows its cursor', async () => {
  const { postSync } = await createClient();
  const pulledIds = [];
  let cursor = null;
  async function pullRecords() {
    const { body } = await postSync({ cursor });
    cursor = body.cursor;
    pulledIds.push(...body.records.map(({ id }) => id));
  }
  const batches = Array.from({ length: 8 }, () => Array.from({ length: 6 }, () => createEntryRecord()));
  for (const batch of batches)
    await Promise.all([...batch.map((record) => postSync({ records: [record] })), pullRecords()]);
  await pullRecords();
  expect(pulledIds.sort()).toEqual(
    batches
      .flat()
      .map(({ id }) => id)
      .sort(),
  );
});

it('fills a page across the versions that edits have vacated', async () => {
  const { postSync } = await createClient();
  const originals = Array.from({ length: 250 }, () => createEntryRecord());
  const edits = originals.slice(10).map((record) => ({ ...record, fieldTimestamps: { note: 1 } }));
  for (const records of [originals, edits]) await postSync({ records });
  const { body: firstPage } = await postSync({});
  const { body: secondPage } = await postSync({ cursor: firstPage.cursor });
  expect([firstPage.records.length, firstPage.hasMore, secondPage.hasMore]).toEqual([200, true, false]);
  expect([...firstPage.records, ...secondPage.records]).toEqual([...originals.slice(0, 10), ...edits]);
});

it('keeps the records of two accounts apart when their IDs are equal', async () => {
  const [first, second] = await Promise.all([createClient(), createClient()]);
  const firstRecord = { ...createEntryRecord({ note: 'first' }), fieldTimestamps: { note: 1 } };
  const secondRecord = { ...createEntryRecord(), id: firstRecord.id };
  await first.postSync({ records: [firstRecord] });
  expect((await second.postSync({ records: [secondRecord] })).body.records).toEqual([secondRecord]);
  expect((await first.postSync({})).body.records).toEqual([firstRecord]);
});

it('logs no note text when the database refuses an entry', async () => {
  const { postSync } = await createClient();
  await server.database.$client.query(
    "alter table entries add constraint forced_failure check (fields->>'note' <> 'confidential')",
  );
  const { status, body } = await postSync({ records: [createEntryRecord({ note: 'confidential' })] });
  expect(status).toBe(500);
  expect(server.logLines.join()).toContain('"constraint":"forced_failure"');
  expect(server.logLines.join() + JSON.stringify(body)).not.toContain('confidential');
});

// This test must be the last, because it closes the HTTP server.
it('completes a request that is in progress at shutdown', async () => {
  const { accessToken, accountId } = await createClient();
  const pool = server.database.$client;
  const lockClient = await pool.connect();
  await lockClient.query('begin');
  await lockClient.query('select from accounts where id = $1 for update', [accountId]);
  const response = fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ records: [createEntryRecord()] }),
  });
  const blockedQuery = "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  await expect.poll(async () => (await pool.query(blockedQuery)).rowCount, { timeout: 20_000 }).toBe(1);

  const closing = server.app.close();
  await expect.poll(() => server.app.server.listening, { timeout: 20_000 }).toBe(false);
  lockClient.release(true);
  expect(await (await response).json()).toMatchObject({ cursor: { version: 1 } });
  expect((await response).headers.get('connection')).toBe('close');
  await closing;
});
