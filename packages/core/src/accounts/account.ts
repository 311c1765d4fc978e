import { z } from 'zod';
import { idSchema } from '../schema';

export const credentialsSchema = z.object({ accountId: idSchema, accessToken: z.string(), refreshToken: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;
