import { Counter, Histogram, type Registry } from 'prom-client';

export interface AlertMetrics {
  alertDelay: Histogram<'kind'>;
  pushFailures: Counter<'platform' | 'status' | 'reason'>;
  abandonedAlerts: Counter<'cause'>;
}

export function createAlertMetrics(registry: Registry): AlertMetrics {
  const registers = [registry];
  return {
    alertDelay: new Histogram({
      name: 'alert_delay_seconds',
      help: 'Time from the scheduled instant of an alert until the push provider accepted it',
      labelNames: ['kind'],
      buckets: [1, 5, 15, 60, 120, 300, 900, 3600, 7200],
      registers,
    }),
    pushFailures: new Counter({
      name: 'push_failures_total',
      help: 'Push attempts that the provider did not accept',
      labelNames: ['platform', 'status', 'reason'],
      registers,
    }),
    abandonedAlerts: new Counter({
      name: 'abandoned_alerts_total',
      help: 'Alerts whose delivery ended before every device had received them',
      labelNames: ['cause'],
      registers,
    }),
  };
}
