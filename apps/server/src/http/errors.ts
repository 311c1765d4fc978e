import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const RETRY_AFTER_SECONDS = 5;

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

/** Socket errors, and the SQLSTATEs of a server that is starting, stopping, full, read-only or refusing this client. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|(08|28|53)...|57P..|25006|3D000|55000)$/;
/** The SQLSTATEs of a lock timeout, a statement timeout, an idle transaction timeout and a deadlock. */
const CONTENTION_CODES = ['55P03', '57014', '25P03', '40P01'];
/** pg reports a lost connection and its own timeouts without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error|Query read timeout)/;

function isUnavailabilityError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause, syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    CONTENTION_CODES.includes(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message) ||
    isUnavailabilityError(cause)
  );
}

export function handleError(
  error: FastifyError | HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof HttpError) {
    reply.log = reply.log.child({ errorCode: error.code });
    return reply.code(error.statusCode).headers(error.headers).send({ code: error.code, message: error.message });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalid_request', message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  if (error.statusCode === 503 || isUnavailabilityError(error)) {
    return reply
      .code(503)
      .header('retry-after', RETRY_AFTER_SECONDS)
      .send({ code: 'service_unavailable', message: 'The database or another required service is unavailable' });
  }
  return reply.code(500).send({ code: 'internal_error', message: 'The server could not complete the request' });
}
