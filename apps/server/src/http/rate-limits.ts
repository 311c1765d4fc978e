import rateLimit, { type RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE_MS } from '@pressure-log/core/time';
import type { ServerConfig } from '../config';
import type { HttpApp } from '../feature';
import { HttpError } from './errors';

const STRICT_LIMIT_DIVISOR = 30;
const EXEMPT_ROUTE_PATTERN = /^\/(health$|ready$|dev\/)/;

/** The limit of a route that creates an account or sends an email. Each such route has its own counter. */
export function createStrictRateLimit({ rateLimitPerMinute }: ServerConfig): RateLimitOptions {
  return { max: Math.ceil(rateLimitPerMinute / STRICT_LIMIT_DIVISOR) };
}

function createRateLimitError({ max, ttl }: { max: number; ttl: number }): HttpError {
  return new HttpError(429, 'rate_limited', `The limit of ${max} requests per minute is exceeded`, {
    'retry-after': String(Math.ceil(ttl / 1000)),
  });
}

/** Limits the requests per client address, within this process. */
export async function registerRateLimits(app: HttpApp, { rateLimitPerMinute }: ServerConfig): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    allowList: (request) => EXEMPT_ROUTE_PATTERN.test(request.routeOptions.url ?? ''),
    errorResponseBuilder: (_request, limit) => createRateLimitError(limit),
  });
  // The plugin's global mode runs after a route's own hooks, so it would not count a failed authentication.
  const countRequest = app.createRateLimit();
  app.addHook('onRequest', async (request) => {
    const limit = await countRequest(request);
    if (!limit.isAllowed && limit.isExceeded) throw createRateLimitError(limit);
  });
}
