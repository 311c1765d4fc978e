import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { buildMessage, restampMessage } from '../../../../../test/mocks/grib-messages';
import { startWeatherMirror } from '../../../../../test/mocks/weather-mirror';
import { weatherConfigSchema } from '../config';
import { Downloader, DownloadError, NotPublishedError } from './downloader';
import { findEcmwfRange, findGfsRange } from './index-files';
import { ModelClient } from './model-client';
import { createGfsModel, ECMWF_MODEL } from './models';

const RUN_HOUR = 476_256;
const gfsModel = createGfsModel(weatherConfigSchema.parse({}).gfsPathTemplate);
const createMessage = (file, parameterNumber = 0) =>
  restampMessage(buildMessage({ referenceValue: 101_300, parameterNumber }), { ...file, valueOffset: 0 });

let mirror;
beforeEach(async () => {
  mirror = await startWeatherMirror((file) => ({ pressure: createMessage(file) }));
});
afterEach(() => mirror.close());

function createClient({ model = gfsModel, timeoutMs = 30_000 } = {}) {
  return new ModelClient(model, new Downloader({ baseUrl: `${mirror.url}/`, timeoutMs, firstRetryDelayMs: 1 }));
}

function failDataRequests(failureCount, respond) {
  mirror.injectFault = (request, response, body) => {
    if (request.isIndex || failureCount-- <= 0) return false;
    respond(response, body);
    return true;
  };
}

const TRANSIENT_FAULTS = [
  { fault: 'status 429', cause: 'found 429', respond: (response) => response.writeHead(429).end() },
  { fault: 'status 503', cause: 'found 503', respond: (response) => response.writeHead(503).end() },
  { fault: 'a redirect', cause: 'found 302', respond: (response) => response.writeHead(302, { location: '/' }).end() },
  {
    fault: 'an ignored Range',
    cause: 'ignores Range',
    respond: (response, body) => response.writeHead(200).write(body),
  },
  {
    fault: 'a short body',
    cause: 'bytes, found 20',
    respond: (response, body) => response.writeHead(206).end(body.subarray(0, 20)),
  },
  {
    fault: 'an oversized body',
    cause: 'exceeds',
    respond: (response) => response.writeHead(206).write(Buffer.alloc(11e6)),
  },
  {
    fault: 'a connection lost within the body',
    cause: 'ECONNRESET',
    respond: (response, body) => response.writeHead(206).write(body.subarray(0, 20), () => response.destroy()),
  },
];

describe('ModelClient', () => {
  it.each([
    { model: gfsModel, stepCount: 169 },
    { model: ECMWF_MODEL, stepCount: 69 },
  ])('downloads the $stepCount steps of $model.name, at most 8 at a time', async ({ model, stepCount }) => {
    const openResponses = new Set();
    let maxOpenCount = 0;
    mirror.injectFault = ({ isIndex }, response, body) => {
      maxOpenCount = Math.max(maxOpenCount, openResponses.add(response).size);
      setTimeout(() => openResponses.delete(response.writeHead(isIndex ? 200 : 206).end(body)), 5);
      return true;
    };
    const { pressureMessages } = await createClient({ model }).downloadRun(RUN_HOUR, model.forecastSteps);
    expect(pressureMessages).toHaveLength(stepCount);
    expect(pressureMessages.map((message) => message.stepHours)).toEqual(model.forecastSteps);
    expect(maxOpenCount).toBeLessThanOrEqual(8);
  });

  it.each([403, 404])('treats status %i as not published, without a retry', async (status) => {
    failDataRequests(1, (response) => response.writeHead(status).end());
    await expect(createClient().downloadRun(RUN_HOUR, [0, 1, 2])).rejects.toThrow(NotPublishedError);
    expect(mirror.requests.map((request) => request.step)).toEqual([2, 2]);
  });

  it.each(TRANSIENT_FAULTS)('retries $fault three times, then names the cause', async ({ respond, cause }) => {
    failDataRequests(3, respond);
    expect((await createClient().downloadRun(RUN_HOUR, [0])).pressureMessages).toHaveLength(1);
    failDataRequests(4, respond);
    await expect(createClient().downloadRun(RUN_HOUR, [0])).rejects.toThrow(cause);
  });

  it.each([
    { phase: 'before the headers', respond: () => {} },
    { phase: 'within the body', respond: (response) => response.writeHead(200).write('1:') },
  ])('times out on a stall $phase', async ({ respond }) => {
    mirror.injectFault = (_request, response) => {
      respond(response);
      return true;
    };
    await expect(createClient({ timeoutMs: 50 }).downloadRun(RUN_HOUR, [0])).rejects.toThrow('timeout');
  });

  it('continues after a short Retry-After', async () => {
    failDataRequests(1, (response) => response.writeHead(429, { 'retry-after': '1' }).end());
    expect((await createClient().downloadRun(RUN_HOUR, [0])).pressureMessages).toHaveLength(1);
  });

  it.each(['3600', 'Fri, 01 Jan 2100 00:00:00 GMT'])('sends no request after Retry-After: %s', async (retryAfter) => {
    failDataRequests(1, (response) => response.writeHead(503, { 'retry-after': retryAfter }).end());
    const client = createClient();
    for (const runHour of [RUN_HOUR, RUN_HOUR - 6, RUN_HOUR - 12]) {
      expect(client.isServerFailing).toBe(false);
      await expect(client.downloadRun(runHour, [0])).rejects.toThrow(DownloadError);
    }
    expect(client.isServerFailing).toBe(true);
    expect(mirror.requests).toHaveLength(2);
  });

  it.each([
    { cause: 'holds step 1 of', message: createMessage({ runHour: RUN_HOUR, step: 1 }) },
    { cause: 'the run of 2024-04-30T18', message: createMessage({ runHour: RUN_HOUR - 6, step: 0 }) },
    { cause: 'Expected PRES', message: createMessage({ runHour: RUN_HOUR, step: 0 }, 1) },
  ])('rejects another field than requested: $cause', async ({ cause, message }) => {
    failDataRequests(1, (response) => response.writeHead(206).end(message));
    await expect(createClient().downloadRun(RUN_HOUR, [0])).rejects.toThrow(cause);
  });
});

describe('index files', () => {
  it('gives the last GFS line an open range, and ignores a line that is still being written', () => {
    const indexText = '1:0:d=2024050100:PRES:tropopause:anl:\n2:90:d=2024050100:PRES:surface:anl:\n3:17';
    expect(findGfsRange(indexText, { parameter: 'PRES', level: 'surface' })).toEqual({ offset: 90, length: null });
    expect(findGfsRange(indexText, { parameter: 'HGT', level: 'surface' })).toBeNull();
  });

  it('finds nothing in a truncated ECMWF line', () => {
    expect(
      findEcmwfRange('{"param": "sp", "levtype": "sfc", "_offset": 8', { parameter: 'sp', level: 'sfc' }),
    ).toBeNull();
  });
});
