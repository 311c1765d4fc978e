import { alertHistorySchema, getEarliestDueTime } from '@pressure-log/core/alerts';
import type { FeatureContext, RecurringTask, ServerFeature } from '../feature';
import type { PushDependencies } from '../push';
import type { WeatherDependencies } from '../weather';
import { mergeAlertHistory, queryAlertHistory } from './alert-history';
import { deliverAlerts } from './deliver-alerts';
import { createAlertMetrics } from './metrics';
import { DELIVERY_JOB_NAME, enqueueDeliveries } from './outbox';
import { planAlerts } from './plan-alerts';

type AlertsContext = FeatureContext & PushDependencies & WeatherDependencies;

function createDispatchTasks(context: AlertsContext): RecurringTask[] {
  // Only narrows the next window. A new process starts without it, and so covers the downtime before its start.
  let plannedUntil = 0;

  async function dispatchAlerts(scope: 'sinceLastPass' | 'allDue', signal: AbortSignal): Promise<void> {
    const now = context.clock.getTime();
    const isIncremental = scope === 'sinceLastPass' && plannedUntil <= now;
    const startTime = Math.max(getEarliestDueTime(now), isIncremental ? plannedUntil : 0);
    try {
      if (await planAlerts(context, { startTime, now }, signal)) plannedUntil = now;
    } finally {
      await enqueueDeliveries(context.database);
    }
  }

  return [
    { name: 'dispatch-alerts', cronPattern: '* * * * *', run: (signal) => dispatchAlerts('sinceLastPass', signal) },
    // Finds the alerts that a new run, location, setting or subscription called for after their scheduled minute.
    { name: 'reconcile-alerts', cronPattern: '8,23,38,53 * * * *', run: (signal) => dispatchAlerts('allDue', signal) },
  ];
}

export function createAlertsFeature(context: AlertsContext): ServerFeature {
  const metrics = createAlertMetrics(context.metricsRegistry);
  return {
    mergeAccounts: mergeAlertHistory,
    recurringTasks: createDispatchTasks(context),
    jobHandlers: { [DELIVERY_JOB_NAME]: () => deliverAlerts({ ...context, metrics }) },
    registerRoutes(app) {
      app.route({
        method: 'GET',
        url: '/alerts',
        onRequest: context.authenticateRequest,
        schema: { summary: 'List the alerts of the last 90 days', response: { 200: alertHistorySchema } },
        handler: (request) => queryAlertHistory(context, request.accountId),
      });
    },
  };
}
