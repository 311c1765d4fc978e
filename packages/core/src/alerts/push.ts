import { z } from 'zod';
import { idSchema, localDateSchema } from '../schema';
import { ALERT_KINDS } from './schedule';

const MAX_TOKEN_LENGTH = 1024;

/** On Android the channel, not the message, decides whether a notification makes a sound. */
export const ANDROID_CHANNEL_IDS = { audible: 'pressure_alerts', silent: 'pressure_alerts_silent' } as const;

export const deviceTokenSchema = z.strictObject({
  platform: z.enum(['ios', 'android']),
  // An APNs token becomes a URL path segment, so the alphabet excludes every separator.
  token: z
    .string()
    .max(MAX_TOKEN_LENGTH)
    .regex(/^[\w:-]+$/, 'Expected letters, digits, "_", ":" and "-"'),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export type PushPlatform = DeviceToken['platform'];

export const pushPayloadSchema = z.object({
  kind: z.enum(ALERT_KINDS),
  locationId: idSchema,
  dropDate: localDateSchema,
  // FCM delivers every value as a string.
  dropHpa: z.coerce.number(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export interface PushMessage {
  title: string;
  body: string;
  isSilent: boolean;
  payload: PushPayload;
  /** Equal for every delivery of one alert, so that a repeat replaces the first. At most 64 bytes. */
  collapseId: string;
  /** The instant from which the text is no longer true. */
  expiresAt: number;
}
