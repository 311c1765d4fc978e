import { StartupError } from '../config';
import type { HttpApp } from '../feature';

const LISTEN_FAILURES: Record<string, { cause: string; variable: 'HOST' | 'PORT' }> = {
  EADDRINUSE: { cause: 'another process uses the port', variable: 'PORT' },
  EACCES: { cause: 'this user may not open the port', variable: 'PORT' },
  EADDRNOTAVAIL: { cause: 'this machine does not have the address', variable: 'HOST' },
  ENOTFOUND: { cause: 'the host name is unknown', variable: 'HOST' },
};

/**
 * Returns a StartupError, or `error` itself if no setting explains it.
 *
 * @param variablePrefix What precedes HOST and PORT in the names of this listener's environment variables.
 */
export function createListenError(error: NodeJS.ErrnoException, address: string, variablePrefix: string): Error {
  const failure = LISTEN_FAILURES[error.code ?? ''];
  if (failure === undefined) return error;
  return new StartupError(
    `Cannot listen on ${address}: ${failure.cause}. Set ${variablePrefix}${failure.variable} to another value.`,
  );
}

/** Resolves to the URL of the API. */
export function startListening(app: HttpApp, host: string, port: number): Promise<string> {
  return app.listen({ host, port }).catch((error: Error) => {
    throw createListenError(error, `${host}:${port}`, '');
  });
}
