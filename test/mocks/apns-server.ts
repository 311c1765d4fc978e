import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import jsrsasign from 'jsrsasign';

function createKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createLoopbackCertificate({ publicKey, privateKey }) {
  return new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: '/CN=APNs mock' },
    subject: { str: '/CN=APNs mock' },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    ext: [{ extname: 'subjectAltName', array: [{ ip: '127.0.0.1' }] }],
    sigalg: 'SHA256withECDSA',
    sbjpubkey: publicKey,
    cakey: privateKey,
  }).getPEM();
}

/** Tests replace `getReply(request)`, which returns `{ status, body }`, or null to leave the request unanswered. */
export async function startApnsServer() {
  const tlsKeys = createKeyPair();
  const providerKeys = createKeyPair();
  const certificate = createLoopbackCertificate(tlsKeys);
  const sessions = new Set();
  const server = createSecureServer({ key: tlsKeys.privateKey, cert: certificate }, async (incoming, response) => {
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
      token: { key: providerKeys.privateKey, keyId: 'KEY1234567', teamId: 'TEAM123456' },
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
