import { apiErrorSchema } from '@pressure-log/core/schema';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../database/connection';
import type { HttpApp } from '../feature';

const READINESS_TIMEOUT_MS = 5000;

const statusSchema = z.object({ status: z.literal('ok') });

export function registerProbeRoutes(app: HttpApp, database: Database): void {
  app.route({
    method: 'GET',
    url: '/health',
    schema: { summary: 'Liveness: the process answers', response: { 200: statusSchema } },
    handler: () => ({ status: 'ok' as const }),
  });
  // The forecast is no condition: it is missing for all processes at once, and sync works without it.
  app.route({
    method: 'GET',
    url: '/ready',
    handlerTimeout: READINESS_TIMEOUT_MS,
    schema: { summary: 'Readiness: the database answers', response: { 200: statusSchema, 503: apiErrorSchema } },
    async handler() {
      await database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  });
}
