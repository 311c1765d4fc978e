import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, { LogController, type FastifyBaseLogger, type FastifyReply, type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { FeatureContext, HttpApp } from '../feature';
import { handleError, HttpError } from './errors';
import { registerRateLimits } from './rate-limits';

/** A route that takes a larger body sets its own `bodyLimit`. */
const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 180_000;

/** Logs one line per request, with the route pattern and never the URL, whose query holds coordinates. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, res: reply, err: error, durationMs: Math.round(reply.elapsedTime) };
    reply.log[error ? 'error' : 'info'](fields, 'Request completed');
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request, err: error }, 'The reply was already sent');
  }
}

/** Otherwise a keep-alive connection that was busy at shutdown delays the exit until its idle timeout. */
function closeConnectionsOnShutdown(app: HttpApp): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

/** Many clients send the JSON content type with every request, and Fastify's own parser then rejects an empty body. */
function acceptEmptyJsonBodies(app: HttpApp): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null);
    else void parseJson(request, body, done);
  });
}

export async function createHttpApp({ authenticateRequest, config, logger }: FeatureContext): Promise<HttpApp> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.decorateRequest('accountId', '');
  app.decorateRequest('sessionId', '');
  closeConnectionsOnShutdown(app);
  acceptEmptyJsonBodies(app);
  await app.register(helmet);
  // Keeps tokens and entries out of the phone's HTTP cache. A cacheable route replaces the header.
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  await registerRateLimits(app, config);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'route_not_found', 'No route has this method and path');
  });

  await app.register(swagger, {
    openapi: {
      info: { title: 'Pressure Log API', version: '1.0.0' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    },
    transform(operation) {
      const isAuthenticated = [operation.route.onRequest].flat().includes(authenticateRequest);
      const schema = { ...operation.schema, ...(isAuthenticated && { security: [{ accessToken: [] }] }) };
      return jsonSchemaTransform({ ...operation, schema });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
