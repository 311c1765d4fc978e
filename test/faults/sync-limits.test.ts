import { MAX_ENTRIES_PER_ACCOUNT, MAX_SYNC_BODY_BYTES, MAX_SYNC_RECORD_COUNT } from '@pressure-log/core/sync';
import { expect, it } from 'vitest';
import { createEntryRecords } from '../../bench/sync-client';
import { expectRefusedUpload, fillJsonArray, padJson, PLACEHOLDER, startProSession } from './large-requests';

it('enforces the limits of sync', async () => {
  const { cluster, server, startUpload, postBody, postHugeBody } = await startProSession();
  const postSync = (body) => postBody('/sync', body);
  const records = createEntryRecords(MAX_ENTRIES_PER_ACCOUNT + MAX_SYNC_RECORD_COUNT);

  const fullPage = { records: records.slice(0, MAX_SYNC_RECORD_COUNT) };
  expect(await postSync(padJson(fullPage, MAX_SYNC_BODY_BYTES))).toMatchObject({
    status: 200,
    body: { rejections: [] },
  });
  expect(await startUpload('/sync', { 'content-length': MAX_SYNC_BODY_BYTES + 1 }).result).toBe(413);
  expect((await postSync({ records: records.slice(0, MAX_SYNC_RECORD_COUNT + 1) })).status).toBe(413);
  expect((await postSync(fillJsonArray({ records: PLACEHOLDER }, '{}', MAX_SYNC_BODY_BYTES))).status).toBe(413);
  expectRefusedUpload(await postHugeBody('/sync'));

  const oversizedRecord = { ...records[0], fields: { ...records[0].fields, doses: PLACEHOLDER } };
  const oversizedBody = fillJsonArray({ records: [oversizedRecord] }, '{}', MAX_SYNC_BODY_BYTES);
  expect(await Promise.all(Array.from({ length: 8 }, () => postSync(oversizedBody)))).toMatchObject(
    Array(8).fill({ status: 200, body: { rejections: [{ code: 'invalid_record' }] } }),
  );

  let page = { cursor: null, rejections: [] };
  for (let index = 0; index < records.length; index += MAX_SYNC_RECORD_COUNT) {
    expect(page.rejections).toEqual([]);
    const body = { cursor: page.cursor, records: records.slice(index, index + MAX_SYNC_RECORD_COUNT) };
    page = (await postSync(body)).body;
  }
  expect(page.rejections).toMatchObject(Array(MAX_SYNC_RECORD_COUNT).fill({ code: 'limit_exceeded' }));
  expect(await cluster.queryRows('select count(*)::int from entries')).toEqual([{ count: MAX_ENTRIES_PER_ACCOUNT }]);
  expect(await server.stop('SIGTERM')).toEqual({ code: 0, stderr: '' });
});
