import { expect, it } from 'vitest';
import { createNotifications } from './notifications';

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])('maps the status %s to %s', async (status, expected) => {
  const getResponse = async () => ({ status, settings: {} });
  const permissions = { checkNotifications: getResponse, requestNotifications: getResponse };
  const notifications = createNotifications({ events: () => ({}) }, permissions, 'ios');
  expect([await notifications.hasPermission(), await notifications.requestPermission()]).toEqual([expected, expected]);
});
