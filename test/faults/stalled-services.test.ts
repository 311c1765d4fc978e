import { CURRENT_LOCATION_ID } from '@pressure-log/core/locations';
import { toEpochHour } from '@pressure-log/core/time';
import { expect, it, onTestFinished } from 'vitest';
import { startFcmServer } from '../mocks/fcm-server';
import { startSmtpServer } from '../mocks/smtp-server';
import { expectRecovery, startMixedLoad } from './mixed-load';
import { startPostgresCluster } from './postgres-cluster';
import { startServer } from './production-server';

/** Both exceed the pool, so a connection that is held during a send would block the other requests. */
const EMAIL_COUNT = 30;
const ALERT_COUNT = 50;

const INSERT_ALERTS = `
  with account as (insert into accounts select from generate_series(1, ${ALERT_COUNT}) returning id),
  session as (insert into sessions (account_id, refresh_token_hash) select id, id from account returning *),
  device as (
    insert into device_tokens (account_id, session_id, token, platform, registered_at)
    select account_id, id, id, 'android', now() from session),
  location as (
    insert into locations (account_id, version, field_timestamps, id, name, lat, lon, time_zone, alerts_on,
      follows_device, created_at)
    select id, 1, '{}', $1, '', 0, 0, 'UTC', true, true, now() from account)
  insert into alert_events (account_id, location_id, lat, lon, time_zone, threshold_tenths, sent_at, kind, drop_date,
    scheduled_at, forecast_drop_tenths, drop_tenths, start_hour, steepest_hour, end_hour, is_continuation)
  select id, $1, 0, 0, 'UTC', 40, now(), 'morning', current_date, $2, 60, 60, $3, $3, $3 + 6, false from account`;
const DELIVER_PENDING_ALERTS = `
  update alert_events set next_attempt_at = now() where next_attempt_at is not null;
  select graphile_worker.add_job('deliver-alerts')`;

it('keeps serving while SMTP and FCM stall, and delivers once they answer', async () => {
  const [cluster, smtp, fcm] = await Promise.all([startPostgresCluster(), startSmtpServer(), startFcmServer()]);
  onTestFinished(() => Promise.all([cluster.close(), smtp.close(), fcm.close()]));
  const { serviceAccount } = fcm.senderOptions;
  const server = await startServer(cluster.url, {
    environment: {
      ...smtp.environment,
      FCM_MOCK_URL: fcm.url,
      FCM_PROJECT_ID: serviceAccount.project_id,
      FCM_CLIENT_EMAIL: serviceAccount.client_email,
      FCM_PRIVATE_KEY: serviceAccount.private_key,
    },
  });
  const { accessToken } = await server.createAccount();
  const requestCode = (index) =>
    server.sendRequest('POST', '/account/email-code', { accessToken, body: { email: `user${index}@example.com` } });
  const load = await startMixedLoad(server);

  const { getReply } = fcm;
  fcm.getReply = () => null;
  smtp.isStalled = true;
  await cluster.queryRows(INSERT_ALERTS, [CURRENT_LOCATION_ID, Date.now(), toEpochHour(Date.now()) + 1]);
  await cluster.queryRows(DELIVER_PENDING_ALERTS);
  // Five requests per address, which is the hourly limit of codes.
  const codeReplies = await Promise.all(Array.from({ length: EMAIL_COUNT }, (_, index) => requestCode(index % 6)));
  expect(codeReplies).toMatchObject(Array(EMAIL_COUNT).fill({ status: 503, body: { code: 'email_unavailable' } }));
  await expect.poll(server.readMetrics).toContain(`reason="NoResponse"} ${ALERT_COUNT}\n`);
  const metrics = await server.readMetrics();
  expect(metrics).toContain(`alert_outbox_depth ${ALERT_COUNT}\n`);
  expect(metrics).not.toContain('route="/sync",status="503"');

  fcm.getReply = getReply;
  smtp.isStalled = false;
  expect((await requestCode(0)).status).toBe(204);
  await load.waitForWrites();
  await cluster.queryRows(DELIVER_PENDING_ALERTS);
  await expect.poll(server.readMetrics).toContain('alert_outbox_depth 0\n');
  expect(await server.readMetrics()).toContain(`alert_delay_seconds_count{kind="morning"} ${ALERT_COUNT}\n`);
  await expectRecovery(load, cluster);
});
