import { z } from 'zod';
import { idSchema, instantSchema } from '../schema';

export const accessGrantSchema = z.object({ accountId: idSchema, accessToken: z.string() });
export type AccessGrant = z.infer<typeof accessGrantSchema>;

export const credentialsSchema = accessGrantSchema.extend({ refreshToken: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshRequestSchema = z.strictObject({ refreshToken: z.string().min(1).max(256) });

/** `consentChangedAt` orders the choices of several phones. It is 0 until the first choice. */
export const consentSchema = z.object({ consentGiven: z.boolean(), consentChangedAt: instantSchema });

export const accountStateSchema = consentSchema.extend({
  id: idSchema,
  /** Null while the account is anonymous. */
  email: z.string().nullable(),
  isPro: z.boolean(),
  proExpiresAt: instantSchema.nullable(),
});
export type AccountState = z.infer<typeof accountStateSchema>;
