import { Histogram, type Registry } from 'prom-client';
import type { HttpApp } from '../feature';

export function registerRequestMetrics(registry: Registry, app: HttpApp): void {
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the request headers until the reply was sent',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    // A URL as the label would disclose coordinates and create a series per request.
    requestDuration.observe({ method, route: routeOptions.url ?? 'unmatched', status: statusCode }, elapsedTime / 1000);
    done();
  });
}
