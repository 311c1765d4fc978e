import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { sessions } from '../database/schema/accounts';
import type { BaseDependencies, FeatureContext } from '../feature';
import { HttpError } from '../http/errors';
import { AccessTokens } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by `authenticateRequest`; identifies the calling phone within its account. */
    sessionId: string;
  }
}

export type Caller = Pick<FastifyRequest, 'accountId' | 'sessionId'>;

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'The bearer token is missing or invalid', { 'www-authenticate': 'Bearer' });
}

export function createAuthenticator({ config, database }: BaseDependencies): FeatureContext['authenticateRequest'] {
  const accessTokens = new AccessTokens(config.jwtSecret);
  const sessionQuery = database
    .select({ id: sessions.id, accountId: sessions.accountId })
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('find_session');

  return async function authenticateRequest(request) {
    const sessionId = await accessTokens.verifyToken(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
    const [session] = sessionId === null ? [] : await sessionQuery.execute({ sessionId });
    if (session === undefined) throw createUnauthorizedError();
    request.accountId = session.accountId;
    request.sessionId = session.id;
  };
}
