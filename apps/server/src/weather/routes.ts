import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { getCellKey, snapToGrid, type GridCell } from '@pressure-log/core/pressure';
import { apiErrorSchema } from '@pressure-log/core/schema';
import type { Clock, HourRange } from '@pressure-log/core/time';
import { getQueryHours, pressureQuerySchema, pressureResponseSchema } from '@pressure-log/core/weather';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { HttpApp } from '../feature';
import { HttpError } from '../http/errors';
import { encodePressureReply, type PressureReply } from './pressure-reply';
import type { WeatherSource } from './weather-source';

const MAX_CACHE_BYTES = 128_000_000;
const MAX_CACHE_ENTRY_COUNT = 20_000;
const NOT_READY_RETRY_AFTER_SECONDS = 60;
/** A phone revalidates every time; a shared cache in front of the server may answer for five minutes. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=300';

const decompressBody = promisify(gunzip);

function throwNotReady(): never {
  throw new HttpError(503, 'forecast_not_ready', 'No model run is loaded yet', {
    'retry-after': String(NOT_READY_RETRY_AFTER_SECONDS),
  });
}

async function sendPressureReply(reply: FastifyReply, { gzipBody, etag }: PressureReply): Promise<void> {
  const { headers } = reply.request;
  reply.headers({ etag, 'cache-control': CACHE_CONTROL, vary: 'accept-encoding' });
  if (headers['if-none-match']?.includes(etag.replace('W/', ''))) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  if (negotiate(headers['accept-encoding'] ?? '', ['gzip']) === null) return reply.send(await decompressBody(gzipBody));
  return reply.header('content-encoding', 'gzip').send(gzipBody);
}

export function registerWeatherRoutes(
  app: HttpApp,
  { clock, weatherSource }: { clock: Clock; weatherSource: WeatherSource },
): void {
  const replyCache = new LRUCache<string, PressureReply, { cell: GridCell; range: HourRange }>({
    max: MAX_CACHE_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ gzipBody }) => gzipBody.length,
    // A request must not fail because its entry was evicted while it was being computed.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleValue, { context: { cell, range } }) =>
      encodePressureReply(cell, (await weatherSource.readCell(cell, range)) ?? throwNotReady()),
  });

  app.route({
    method: 'GET',
    url: '/weather/pressure',
    schema: {
      summary: 'Hourly surface pressure of the nearest grid cell, in whole UTC days',
      querystring: pressureQuerySchema,
      response: { 200: pressureResponseSchema, 400: apiErrorSchema, 503: apiErrorSchema },
    },
    handler: async ({ query }, reply) => {
      const cell = snapToGrid(query);
      const range = getQueryHours(query, clock.getTime());
      // Reading the version on every request makes a commit by any process invalidate the cache of all of them.
      const { dataVersion } = (await weatherSource.readStatus()) ?? throwNotReady();
      const key = `${dataVersion} ${getCellKey(cell)} ${range.startHour} ${range.endHour}`;
      await sendPressureReply(reply, await replyCache.forceFetch(key, { context: { cell, range } }));
    },
  });
}
