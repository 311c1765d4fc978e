import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** Thrown by a handler to reply with `{ code, message }`. The message must not quote user data. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof HttpError) {
    return reply.code(error.statusCode).headers(error.headers).send({ code: error.code, message: error.message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalid_request', message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  return reply.code(500).send({ code: 'internal_error', message: 'The server could not complete the request' });
}
