import { listRequiredSeries } from '@pressure-log/core/counts';
import {
  createPdfContent,
  formatEntriesCsv,
  listPeriodDays,
  MAX_PDF_REQUEST_BYTES,
  selectExportEntries,
  type PdfRequest,
} from '@pressure-log/core/exports';
import type { Language } from '@pressure-log/core/settings';
import { MINUTE_MS, toLocalDate, type DateRange } from '@pressure-log/core/time';
import { fromByteArray as encodeBase64 } from 'base64-js';
import { ApiError } from '../../api/http-client';
import type { SharedFile } from '../../interfaces/file-sharer';
import type { Services } from '../../services/services';
import { loadSeriesByCell } from '../../weather/load-series';

const PDF_TIMEOUT_MS = 3 * MINUTE_MS;
const LETTER_PAPER_REGIONS = ['US', 'CA', 'MX', 'PH'];

export class PdfTooLargeError extends Error {}

interface ExportOptions {
  period: DateRange;
  language: Language;
}

function getFileStem({ startDate, endDate }: DateRange): string {
  return `pressure-log_${startDate}_${endDate}`;
}

export function createCsvFile({ diary }: Services, { period, language }: ExportOptions): SharedFile {
  const content = formatEntriesCsv(selectExportEntries(diary.state.getState().entries, period), language);
  return { fileName: `${getFileStem(period)}.csv`, mimeType: 'text/csv', content, encoding: 'utf8' };
}

export async function fetchPdfFile(services: Services, { period, language }: ExportOptions): Promise<SharedFile> {
  const { diary, deviceState, http, pressureHistory, session } = services;
  const { entries, settings } = diary.state.getState();
  const { now, timeZone, regionCode } = deviceState.getState();
  const today = toLocalDate(now, timeZone);
  const seriesByCell = await loadSeriesByCell(
    pressureHistory,
    listRequiredSeries(listPeriodDays(entries, period, today)),
  );
  const body: PdfRequest = {
    ...createPdfContent({ entries, period, today, seriesByCell }),
    language,
    unit: settings.unit,
    paperSize: LETTER_PAPER_REGIONS.includes(regionCode) ? 'LETTER' : 'A4',
  };
  // The server refuses an oversized body by closing the connection, which a phone sees as a network failure.
  const { byteLength } = new TextEncoder().encode(JSON.stringify(body));
  if (byteLength > MAX_PDF_REQUEST_BYTES) throw new PdfTooLargeError(`The request has ${byteLength} bytes`);

  const request = { method: 'POST', path: '/exports', body, timeoutMs: PDF_TIMEOUT_MS } as const;
  const pdf = await session
    .runAuthenticated((accessToken) =>
      http.sendRequest({ ...request, accessToken }, (response) => response.arrayBuffer()),
    )
    .catch((error: unknown) => {
      throw error instanceof ApiError && error.status === 413 ? new PdfTooLargeError(error.message) : error;
    });
  const content = encodeBase64(new Uint8Array(pdf));
  return { fileName: `${getFileStem(period)}.pdf`, mimeType: 'application/pdf', content, encoding: 'base64' };
}
