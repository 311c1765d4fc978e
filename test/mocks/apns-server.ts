import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { createCertificate } from './certificate';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' };

/** Tests replace `getReply(request)`, which returns `{ status, body }`, or null to leave the request unanswered. */
export async function startApnsServer() {
  const { privateKey, der } = createCertificate('APNs mock', [
    { extname: 'subjectAltName', array: [{ ip: '127.0.0.1' }] },
  ]);
  const certificate = new X509Certificate(der).toString();
  const tlsOptions = { key: privateKey.export(PEM_FORMAT), cert: certificate };
  const providerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sessions = new Set();
  const server = createSecureServer(tlsOptions, async (incoming, response) => {
    const request = { headers: incoming.headers, body: await json(incoming).catch(() => null) };
    mock.requests.push(request);
    const reply = mock.getReply(request);
    if (reply) response.writeHead(reply.status, { 'apns-id': crypto.randomUUID() }).end(JSON.stringify(reply.body));
  });
  server.on('session', (session) => sessions.add(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const mock = {
    requests: [],
    getReply: () => ({ status: 200 }),
    providerPublicKey: providerKeys.publicKey,
    senderOptions: {
      address: '127.0.0.1',
      port: server.address().port,
      ca: [certificate],
      token: { key: providerKeys.privateKey.export(PEM_FORMAT), keyId: 'KEY1234567', teamId: 'TEAM123456' },
      bundleId: 'example.pressurelog',
      production: false,
      requestTimeout: 30_000,
    },
    async close() {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
  return mock;
}
