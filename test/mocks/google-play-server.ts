import { generateKeyPairSync } from 'node:crypto';
import formBody from '@fastify/formbody';
import fastify from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN = 'play-access-token';
const PACKAGE_NAME = 'example.pressurelog';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
const KEY_ID = 'test-key';

/**
 * Serves Google's token endpoint, its OIDC keys and the subscription methods of the Play Developer API.
 * `subscriptions` maps a purchase token to its resource, or to an error status.
 */
export async function startGooglePlayServer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map();
  const app = fastify({ forceCloseConnections: true }).register(formBody);
  async function requireAccessToken({ headers }, reply) {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.code(401).send();
  }

  app.post('/token', async ({ body }) => {
    const { scope } = (await jwtVerify(body.assertion, publicKey)).payload;
    const hasScope = scope === 'https://www.googleapis.com/auth/androidpublisher';
    return { access_token: hasScope ? ACCESS_TOKEN : 'other-scope', expires_in: 3600 };
  });
  app.get('/oauth2/v1/certs', () => ({ [KEY_ID]: publicKey.export({ type: 'spki', format: 'pem' }) }));
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, { onRequest: requireAccessToken }, ({ params }, reply) => {
    const resource = subscriptions.get(params.token) ?? 404;
    return typeof resource === 'number' ? reply.code(resource).send({ error: { code: resource } }) : resource;
  });
  app.post(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:command`,
    { onRequest: requireAccessToken },
    ({ params }, reply) => {
      const [token, method] = params.command.split(':');
      const resource = subscriptions.get(token);
      if (method !== 'acknowledge' || resource.lineItems[0].productId !== params.productId)
        return reply.code(400).send();
      resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return reply.code(204).send();
    },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const verifierOptions = {
    packageName: PACKAGE_NAME,
    clientEmail: 'billing@pressure-log.example',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    pushAudience: 'pressure-log-notifications',
    pushEmail: 'pubsub@pressure-log.example',
    fetch: (requestUrl, options) => fetch(url + new URL(requestUrl).pathname, options),
  };
  return {
    subscriptions,
    verifierOptions,
    signPushToken: (claims = {}, key = privateKey) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: verifierOptions.pushAudience,
        email: verifierOptions.pushEmail,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(key),
    close: () => app.close(),
  };
}
