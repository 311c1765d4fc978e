import type { TFunction } from 'i18next';
import { ApiError, hasErrorCode } from '../../api/http-client';

const DESCRIBED_CODES = [
  'code_incorrect',
  'code_expired',
  'email_limit_exceeded',
  'email_unavailable',
  'email_in_use',
  'rate_limited',
] as const;

export function describeEmailError(t: TFunction, error: Error | null): string | undefined {
  if (error === null) return undefined;
  const code = DESCRIBED_CODES.find((candidate) => hasErrorCode(error, candidate)) ?? 'unreachable';
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : null;
  return t(`account.errors.${code}`, { minutes: Math.ceil((retryAfterSeconds ?? 60) / 60) });
}
