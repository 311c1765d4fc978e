import { createHash, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { idSchema } from '@pressure-log/core/schema';
import { jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_LIFETIME = '15m';
const REFRESH_TOKEN_BYTE_COUNT = 32;

export function generateRefreshToken(): string {
  return randomBytes(REFRESH_TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('hex');
}

/** The subject of an access token is a session, not an account, so the token follows a merge and can be revoked. */
export class AccessTokens {
  private readonly key: KeyObject;

  constructor(jwtSecret: string) {
    this.key = createSecretKey(jwtSecret, 'utf8');
  }

  signToken(sessionId: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(sessionId)
      .setIssuedAt()
      .setExpirationTime(ACCESS_TOKEN_LIFETIME)
      .sign(this.key);
  }

  /** Returns the session ID, or null if `accessToken` is malformed, expired or wrongly signed. */
  async verifyToken(accessToken: string): Promise<string | null> {
    const verified = await jwtVerify(accessToken, this.key, { algorithms: ['HS256'], requiredClaims: ['exp'] }).catch(
      () => null,
    );
    return idSchema.safeParse(verified?.payload.sub).data ?? null;
  }
}
