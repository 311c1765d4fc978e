import { MAX_PDF_REQUEST_BYTES } from '@pressure-log/core/exports';
import { expect, it } from 'vitest';
import { createExportDiary } from '../../bench/export-diary';
import { expectRefusedUpload, fillJsonArray, padJson, PLACEHOLDER, startProSession } from './large-requests';

it('enforces the limits of the PDF export', async () => {
  const { server, startUpload, postBody, postHugeBody } = await startProSession();
  const postExport = (body) => postBody('/exports', body);
  const { pdfRequest } = await createExportDiary(1000);

  const { status, body } = await postExport(padJson(pdfRequest, MAX_PDF_REQUEST_BYTES));
  expect({ status, body }).toEqual({ status: 200, body: expect.stringMatching(/^%PDF-/) });
  expect(await startUpload('/exports', { 'content-length': MAX_PDF_REQUEST_BYTES + 1 }).result).toBe(413);
  expectRefusedUpload(await postHugeBody('/exports'));

  // The second round proves that the disconnections of the first one freed the queue.
  for (let round = 0; round < 2; round++) {
    const statuses = [];
    const uploads = Array.from({ length: 100 }, () => startUpload('/exports'));
    for (const { result } of uploads) result.then((status) => statuses.push(status));
    await expect.poll(() => statuses).toEqual(Array(92).fill(503));
    for (const { upload } of uploads) upload.destroy();
    await expect.poll(() => postExport({})).toMatchObject({ status: 400 });
  }

  const longEntry = JSON.stringify({ ...pdfRequest.entries[0], note: 'line\n'.repeat(2000) });
  for (const [changes, itemJson] of [
    [{ entries: PLACEHOLDER }, longEntry],
    [{ entries: PLACEHOLDER }, '{}'],
    [{ days: [{ ...pdfRequest.days[0], hourlyTenths: PLACEHOLDER }] }, '0'],
  ]) {
    const template = { ...pdfRequest, entries: [], days: [], ...changes };
    const reply = await postExport(fillJsonArray(template, itemJson, MAX_PDF_REQUEST_BYTES));
    expect(reply.status).toBeOneOf([400, 413]);
  }
  expect(await server.stop('SIGTERM')).toEqual({ code: 0, stderr: '' });
});
