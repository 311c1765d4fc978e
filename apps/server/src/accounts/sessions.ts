import type { AccessGrant, Credentials } from '@pressure-log/core/accounts';
import { DAY_MS } from '@pressure-log/core/time';
import { and, eq, lt } from 'drizzle-orm';
import { accounts, deletionMarkers, sessions } from '../database/schema/accounts';
import type { BaseDependencies } from '../feature';
import { HttpError } from '../http/errors';
import { AccessTokens, generateRefreshToken, hashRefreshToken } from './tokens';

export class SessionService {
  private readonly accessTokens: AccessTokens;

  constructor(private readonly dependencies: BaseDependencies) {
    this.accessTokens = new AccessTokens(dependencies.config.jwtSecret);
  }

  async createAnonymousAccount(): Promise<Credentials> {
    const { database, clock } = this.dependencies;
    const accountId = crypto.randomUUID();
    const sessionId = crypto.randomUUID();
    const refreshToken = generateRefreshToken();
    await database.transaction(async (transaction) => {
      await transaction.insert(accounts).values({ id: accountId, lastUsedAt: new Date(clock.getTime()) });
      await transaction
        .insert(sessions)
        .values({ id: sessionId, accountId, refreshTokenHash: hashRefreshToken(refreshToken) });
    });
    return { accountId, refreshToken, accessToken: await this.accessTokens.signToken(sessionId) };
  }

  async refreshAccessToken(refreshToken: string): Promise<AccessGrant> {
    const { database, clock } = this.dependencies;
    const refreshTokenHash = hashRefreshToken(refreshToken);
    const [session] = await database.select().from(sessions).where(eq(sessions.refreshTokenHash, refreshTokenHash));
    if (session === undefined) {
      const markerCount = await database.$count(
        deletionMarkers,
        eq(deletionMarkers.refreshTokenHash, refreshTokenHash),
      );
      throw markerCount > 0
        ? new HttpError(410, 'account_deleted', 'The account of refreshToken was deleted by its owner')
        : new HttpError(401, 'unknown_account', 'No account has this refreshToken');
    }
    const now = clock.getTime();
    await database
      .update(accounts)
      .set({ lastUsedAt: new Date(now) })
      .where(and(eq(accounts.id, session.accountId), lt(accounts.lastUsedAt, new Date(now - DAY_MS))));
    return { accountId: session.accountId, accessToken: await this.accessTokens.signToken(session.id) };
  }

  async revokeSession(refreshToken: string): Promise<void> {
    await this.dependencies.database
      .delete(sessions)
      .where(eq(sessions.refreshTokenHash, hashRefreshToken(refreshToken)));
  }
}
