import type { DeviceToken, PushMessage, PushPlatform } from '@pressure-log/core/alerts';

export interface PushDevice extends DeviceToken {
  endpointId: number;
  accountId: string;
}

/** `reason` is the provider's error code. It is logged, so it never holds a token or message text. */
export type PushResult =
  | { status: 'sent' }
  | { status: 'retryable'; reason: string; minDelayMs: number }
  | { status: 'rejected'; reason: string }
  /** `invalidSince` is real time. A token that was registered after it is valid again. */
  | { status: 'invalidToken'; reason: string; invalidSince: number };

export interface PushSender {
  /** Makes one attempt, with a timeout. A failure is a result, not a rejection. */
  sendPush(device: PushDevice, message: PushMessage): Promise<PushResult>;
  close?(): Promise<void>;
}

/** Null for a platform without credentials. */
export type PushSenders = Record<PushPlatform, PushSender | null>;
