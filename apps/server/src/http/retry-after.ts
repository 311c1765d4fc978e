/** Retry-After holds either seconds or an HTTP date. Returns epoch milliseconds, or 0 without a valid header. */
export function parseRetryTime(value: string): number {
  return /^\d+$/.test(value) ? Date.now() + 1000 * Number(value) : Date.parse(value) || 0;
}
