import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE_MS } from '@pressure-log/core/time';
import type { ServerConfig } from '../config';
import type { HttpApp } from '../feature';
import { HttpError } from './errors';

const STRICT_LIMIT_DIVISOR = 30;

/** The limit of a route that creates an account or sends an email. Each such route has its own counter. */
export function createStrictRateLimit({ rateLimitPerMinute }: ServerConfig): RateLimitOptions {
  return { max: Math.ceil(rateLimitPerMinute / STRICT_LIMIT_DIVISOR) };
}

/** Limits the requests per client address, within this process. */
export async function registerRateLimits(app: HttpApp, { rateLimitPerMinute }: ServerConfig): Promise<void> {
  await app.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    allowList: (request) => request.routeOptions.url?.startsWith('/dev/') ?? false,
    errorResponseBuilder: (_request, { max }) =>
      new HttpError(429, 'rate_limited', `The limit of ${max} requests per minute is exceeded`),
  });
}
