/** For a longer run: REQUEST_SEED=2 REQUEST_COUNT=2000 npx vitest run --project node generated-requests */
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import {
  createCorruptedArbitrary,
  createSchemaArbitrary,
  serializeJson,
} from '../../../../test/support/schema-arbitraries';
import { startTestServer } from '../../../../test/support/server';

const SEED = Number(process.env.REQUEST_SEED ?? 1);
/** Per route, for each of: valid requests, corrupted requests, and wrong encodings. */
const REQUEST_COUNT = Number(process.env.REQUEST_COUNT ?? 12);
const FORM_TYPE = 'application/x-www-form-urlencoded';
/** These accept only a receipt, token or code that was issued. */
const ROUTES_WITHOUT_SUCCESS = [
  '/billing/{store}/purchases',
  '/billing/{store}/notifications',
  '/auth/refresh',
  '/account/email',
];

const wrongEncoding = fc.record(
  {
    contentType: fc.constantFrom(
      '',
      ';',
      'text/plain',
      'application/json',
      'application/json; charset=utf-16',
      'multipart/form-data',
      FORM_TYPE,
    ),
    payload: fc.oneof(
      fc.constantFrom('', '{', '{"__proto__":{}}', 'email=%00&code=%', '['.repeat(20_000) + ']'.repeat(20_000)),
      fc.uint8Array().map((bytes) => Buffer.from(bytes)),
    ),
    querySuffix: fc.constantFrom('&%', '&query=%ED%A0%80', '&lat=1&lat=2', '&language[]=en', '&__proto__=1'),
  },
  { requiredKeys: [] },
);

const server = await startTestServer();
afterAll(() => server.close());
const { paths } = await server.requestJson('GET', '/openapi.json');
const operations = Object.entries(paths)
  .filter(([path]) => !path.startsWith('/dev/'))
  .flatMap(([path, methods]) => Object.entries(methods).map(([method, operation]) => ({ path, method, ...operation })));

// The document describes the records of a sync request by a reference, in prose, to those of the response.
const getRecordsSchema = ({ content }) => content['application/json'].schema.properties.records;
getRecordsSchema(paths['/sync'].post.requestBody).items = getRecordsSchema(paths['/sync'].post.responses[200]).items;

function createInputArbitrary({ method, parameters = [], requestBody }) {
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema ?? {};
  const inputs = [...parameters, { name: 'body', schema: bodySchema, required: true }];
  return createSchemaArbitrary({
    type: 'object',
    properties: Object.fromEntries(inputs.map(({ name, schema }) => [name, schema])),
    required: inputs.filter(({ required }) => required).map(({ name }) => name),
  }).map((input) => (method === 'get' ? { ...input, body: undefined } : input));
}

const formatValue = (value) => (typeof value === 'string' ? value.toWellFormed() : serializeJson(value));

function encodeForm(fields) {
  const entries = Object.entries(fields ?? {}).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries.map(([name, value]) => [name, formatValue(value)])).toString();
}

function encodeRequest({ path, requestBody }, { body, ...parameters }, encoding = {}) {
  const [documentedType = 'application/json'] = Object.keys(requestBody?.content ?? {});
  const {
    contentType = documentedType,
    payload = documentedType === FORM_TYPE ? encodeForm(body) : serializeJson(body),
    querySuffix = '',
  } = encoding;
  const pathname = path.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(formatValue(parameters[name])));
  return {
    url: `${pathname}?${encodeForm(parameters)}${querySuffix}`,
    body: payload,
    headers: { 'content-type': contentType },
  };
}

async function createProAccessToken() {
  const { accountId, accessToken } = await server.createAccount();
  await server.requestJson('PUT', '/account/consent', {
    accessToken,
    body: { consentGiven: true, consentChangedAt: 1 },
  });
  await server.requestJson('PUT', `/dev/accounts/${accountId}/entitlement`, { body: { proExpiresAt: '2100-01-01' } });
  return accessToken;
}

it.each(operations)('$method $path answers generated requests without a 500', async (operation) => {
  const requiredParameters = operation.parameters?.filter(({ required }) => required);
  const validInput = fc.oneof(
    createInputArbitrary(operation),
    // Optional parameters can exclude each other.
    createInputArbitrary({ ...operation, parameters: requiredParameters }),
  );
  const samples = [
    fc.tuple(validInput),
    fc.tuple(createCorruptedArbitrary(validInput)),
    fc.tuple(validInput, wrongEncoding),
  ].flatMap((arbitrary) => fc.sample(arbitrary, { seed: SEED, numRuns: REQUEST_COUNT }));
  let accessToken = await createProAccessToken();
  let successCount = 0;
  for (const sample of samples) {
    const { url, ...request } = encodeRequest(operation, ...sample);
    server.logLines.length = 0;
    const { status, body } = await server.sendRequest(operation.method, url, { ...request, accessToken });
    const description = `${url}\n${request.body}\n${server.logLines.join('')}`;
    expect(status, description).not.toBe(500);
    expect(body.code, description).not.toBe('service_unavailable');
    if (status < 300) successCount++;
    if (status < 300 && operation.method === 'delete') accessToken = await createProAccessToken();
  }
  if (!ROUTES_WITHOUT_SUCCESS.includes(operation.path)) expect(successCount).toBeGreaterThan(0);
});
