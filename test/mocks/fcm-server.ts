import { generateKeyPairSync } from 'node:crypto';
import formBody from '@fastify/formbody';
import fastify from 'fastify';
import { jwtVerify } from 'jose';

const ACCESS_TOKEN = 'mock-access-token';

export function createFcmError(status, errorCode, { headers = {}, message = '', field = undefined } = {}) {
  const details = [
    errorCode && { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    field && { '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] },
  ].filter(Boolean);
  return { status, headers, body: { error: { code: status, message, details } } };
}

/**
 * Serves Google's token endpoint and FCM HTTP v1. Tests replace `getReply(message)`, which returns
 * `{ status, headers, body }`, or null to leave the request unanswered.
 */
export async function startFcmServer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const serviceAccount = {
    project_id: 'pressure-log',
    client_email: 'push@pressure-log.example',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const app = fastify({ forceCloseConnections: true }).register(formBody);
  app.post('/token', async ({ body }) => {
    const { payload } = await jwtVerify(body.assertion, publicKey, { issuer: serviceAccount.client_email });
    const hasScope = payload.scope === 'https://www.googleapis.com/auth/firebase.messaging';
    return { access_token: hasScope ? ACCESS_TOKEN : 'other-scope', expires_in: 3600 };
  });
  app.post(`/v1/projects/${serviceAccount.project_id}/messages::send`, ({ headers, body }, response) => {
    mock.messages.push(body.message);
    let reply = mock.getReply(body.message);
    if (Object.values(body.message.data).some((value) => typeof value !== 'string')) {
      reply = createFcmError(400, 'INVALID_ARGUMENT', { field: 'message.data' });
    }
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) reply = createFcmError(401);
    if (reply)
      response
        .code(reply.status)
        .headers(reply.headers ?? {})
        .send(reply.body);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const mock = {
    url,
    messages: [],
    getReply: () => ({ status: 200, body: { name: 'projects/pressure-log/messages/1' } }),
    senderOptions: {
      serviceAccount,
      fetch: (requestUrl, options) => fetch(url + new URL(requestUrl).pathname, options),
      requestTimeoutMs: 30_000,
    },
    close: () => app.close(),
  };
  return mock;
}
