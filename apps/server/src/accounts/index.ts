import { jwtVerify, SignJWT } from 'jose';
import { accounts } from '../database/schema/accounts';
import type { AccountMergeHandler, AdapterContext, BaseDependencies, FeatureContext, ServerFeature } from '../feature';
import { HttpError } from '../http/errors';

export type AccountsDependencies = object;

export function createAccountsAdapters(_context: AdapterContext): AccountsDependencies {
  return {};
}

export function createAuthenticator({ config }: BaseDependencies): FeatureContext['authenticateRequest'] {
  const key = Buffer.from(config.jwtSecret);
  return async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
    const verified = await jwtVerify<{ sub: string }>(token, key, { algorithms: ['HS256'] }).catch(() => null);
    if (verified === null) throw new HttpError(401, 'unauthorized', 'The bearer token is missing or invalid');
    request.accountId = verified.payload.sub;
  };
}

export function createAccountsFeature(
  { config, database }: FeatureContext & AccountsDependencies,
  _mergeHandlers: AccountMergeHandler[],
): ServerFeature {
  return {
    registerRoutes(app) {
      app.post('/auth/anonymous', async () => {
        const [account] = await database.insert(accounts).values({}).returning();
        const accountId = account!.id;
        const accessToken = await new SignJWT()
          .setProtectedHeader({ alg: 'HS256' })
          .setSubject(accountId)
          .setExpirationTime('15m')
          .sign(Buffer.from(config.jwtSecret));
        return { accountId, accessToken };
      });
    },
  };
}
