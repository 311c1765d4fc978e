import swagger from '@fastify/swagger';
import fastify, { type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { BaseDependencies, HttpApp } from '../feature';
import { handleError } from './errors';

export async function createHttpApp({ logger }: BaseDependencies): Promise<HttpApp> {
  const loggerInstance: FastifyBaseLogger = logger;
  const app = fastify({ loggerInstance }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.decorateRequest('accountId', '');
  app.decorateRequest('sessionId', '');
  await app.register(swagger, {
    openapi: { info: { title: 'Pressure Log API', version: '1.0.0' } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  app.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, () => ({
    status: 'ok' as const,
  }));
  return app;
}
