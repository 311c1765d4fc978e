import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import type { BaseDependencies } from '../feature';
import { createListenError } from '../http/listen';
import type { Logger } from '../logger';

/** Omits a metric that cannot be collected. `registry.metrics()` would fail as a whole during a database outage. */
async function renderMetrics(registry: Registry, logger: Logger): Promise<string> {
  const sections = await Promise.all(
    registry.getMetricsAsArray().map(async ({ name }) => {
      try {
        return `${await registry.getSingleMetricAsString(name)}\n`;
      } catch (error) {
        logger.warn({ err: error, metric: name }, 'Metric collection failed');
        return '';
      }
    }),
  );
  return sections.join('');
}

/** Serves `GET /metrics` on its own port, and adds the metrics of the process to `registry`. */
export async function startMetricsServer(
  { config, logger }: Pick<BaseDependencies, 'config' | 'logger'>,
  registry: Registry,
): Promise<FastifyInstance> {
  const { metricsHost: host, metricsPort: port } = config;
  collectDefaultMetrics({ register: registry });
  const app = fastify();
  app.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await renderMetrics(registry, logger)),
  );
  const url = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw createListenError(error, `${host}:${port}`, 'METRICS_');
    logger.warn(`METRICS_PORT ${port} is in use, so metrics use a free port. Give each process its own METRICS_PORT`);
    return app.listen({ host, port: 0 });
  });
  logger.info(`Metrics listening at ${url}/metrics`);
  return app;
}
