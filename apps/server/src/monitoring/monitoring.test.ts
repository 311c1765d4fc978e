import { sql } from 'drizzle-orm';
import { Gauge, Registry } from 'prom-client';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { startMetricsServer } from '.';

let server, metricsServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { METRICS_PORT: '0' } });
  metricsServer = await startMetricsServer(server.dependencies, server.metricsRegistry);
});
afterAll(() => Promise.all([metricsServer.close(), server.close()]));

const readMetrics = async () => (await fetch(`${metricsServer.listeningOrigin}/metrics`)).text();

it('serves metrics on loopback and off the public port, with route patterns as labels', async () => {
  await server.sendRequest('GET', '/weather/pressure?lat=35.75&lon=139.75');
  expect((await server.sendRequest('GET', '/metrics')).status).toBe(404);
  await server.database.execute(sql`
    select graphile_worker.add_job('unhandled', run_at => now() + offset_minutes * interval '1 minute')
    from unnest(array[-100, -1, 100]) as offset_minutes`);

  const text = await readMetrics();
  expect(metricsServer.server.address().address).toBe('127.0.0.1');
  expect(text).toContain('_count{method="GET",route="/weather/pressure",status="200"} 1\n');
  expect(text).toContain('_count{method="GET",route="unmatched",status="404"} 1\n');
  expect(text).toMatch(/^job_queue_depth 2$/m);
  expect(text).toMatch(/^job_queue_delay_seconds 6\d{3}\b/m);
  for (const name of ['weather_forecast_age_seconds', 'alert_delay_seconds', 'push_failures_total', 'process_cpu']) {
    expect(text).toContain(`# TYPE ${name}`);
  }
});

it('omits only the metric that cannot be collected', async () => {
  const collect = () => Promise.reject(new Error('Query failed'));
  new Gauge({ name: 'failing_gauge', help: 'Fails', registers: [server.metricsRegistry], collect });
  const text = await readMetrics();
  expect(text).toContain('process_resident_memory_bytes');
  expect(text).not.toContain('failing_gauge');
});

it('uses a free port, with a warning, if METRICS_PORT is in use', async () => {
  const { port } = metricsServer.server.address();
  const { config, logger } = server.dependencies;
  const secondServer = await startMetricsServer({ config: { ...config, metricsPort: port }, logger }, new Registry());
  onTestFinished(() => secondServer.close());
  expect((await fetch(`${secondServer.listeningOrigin}/metrics`)).status).toBe(200);
  expect(server.logLines.join('')).toContain(`METRICS_PORT ${port} is in use`);
});
