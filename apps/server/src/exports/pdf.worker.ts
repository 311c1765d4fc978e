import { pdfRequestSchema, type PdfRequest } from '@pressure-log/core/exports';
import { ZodError } from 'zod';
import { HttpError } from '../http/errors';
import { renderDocument } from './pdf/render-document';

/** A refusal is a value, because a thrown error loses its properties between threads. */
export type RenderResult = { pdf: Uint8Array } | Pick<HttpError, 'statusCode' | 'code' | 'message'>;

/** About twice the count of 25 MB of typical entries. */
const MAX_VALUE_COUNT = 3_000_000;
const VALUE_DELIMITERS = new Set(Buffer.from('{[,'));

/** Returns an upper bound, because it also counts the delimiters within strings. */
function countJsonValues(json: Uint8Array): number {
  return json.reduce((count, byte) => count + Number(VALUE_DELIMITERS.has(byte)), 1);
}

function parseRequest(requestJson: Uint8Array): PdfRequest {
  // JSON.parse cannot be interrupted, so reaching the thread's heap limit inside it would abort the whole process.
  if (countJsonValues(requestJson) > MAX_VALUE_COUNT) {
    throw new HttpError(413, 'export_too_large', `The body holds more than ${MAX_VALUE_COUNT} JSON values`);
  }
  try {
    return pdfRequestSchema.parse(JSON.parse(new TextDecoder().decode(requestJson)));
  } catch (error) {
    // The message of a SyntaxError quotes the body.
    const issue = error instanceof ZodError ? error.issues[0] : undefined;
    const message = issue ? `${['body', ...issue.path].join('/')}: ${issue.message}` : 'The body is not valid JSON';
    throw new HttpError(400, 'invalid_request', message);
  }
}

export default async function renderPdf(requestJson: Uint8Array): Promise<RenderResult> {
  try {
    return { pdf: await renderDocument(parseRequest(requestJson)) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { statusCode: error.statusCode, code: error.code, message: error.message };
  }
}
