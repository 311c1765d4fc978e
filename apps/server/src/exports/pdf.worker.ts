import { pdfRequestSchema, type PdfRequest } from '@pressure-log/core/exports';
import { ZodError } from 'zod';
import { HttpError } from '../http/errors';
import { renderDocument } from './pdf/render-document';

/** A refusal is a value, because a thrown error loses its properties between threads. */
export type RenderResult = { pdf: Uint8Array } | Pick<HttpError, 'statusCode' | 'code' | 'message'>;

function parseRequest(requestJson: Uint8Array): PdfRequest {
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
