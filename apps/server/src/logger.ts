import type { FastifyReply, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger, type LevelWithSilent } from 'pino';

export type { Logger };

const MAX_CAUSE_DEPTH = 4;
const STACK_FRAME_PATTERN = /(?<=^ {4}at ).+:\d+:\d+\)?$/gm;

/** An allowlist, because the messages and properties of library errors quote query parameters, URLs and addresses. */
function serializeError(error: unknown, depth = 0): object | undefined {
  if (!(error instanceof Error) || depth > MAX_CAUSE_DEPTH) return undefined;
  const { code, constraint, responseCode, stack = '', message } = error as Error & Record<string, unknown>;
  return {
    type: error.constructor.name,
    code,
    constraint,
    responseCode,
    stack: stack.replace(message, '').match(STACK_FRAME_PATTERN),
    cause: serializeError(error.cause, depth + 1),
  };
}

export function createLogger(level: LevelWithSilent, destination: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        err: (error: unknown) => serializeError(error),
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
        res: (reply: Pick<FastifyReply, 'statusCode'>) => ({ statusCode: reply.statusCode }),
      },
      hooks: {
        // Pino uses the error's message for a line that has none, and Fastify passes it explicitly.
        logMethod(parameters, writeLine) {
          const [fields, message]: unknown[] = parameters;
          const error = fields instanceof Error ? fields : (fields as { err?: unknown } | undefined)?.err;
          const quotesError = error instanceof Error && (message ?? error.message) === error.message;
          writeLine.apply(this, quotesError ? [fields, 'Unexpected error'] : parameters);
        },
      },
    },
    destination,
  );
}
