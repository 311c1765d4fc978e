import { EventEmitter } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createPushClient } from './push-client';

function createClient(platform, initialNotification = undefined) {
  const emitter = new EventEmitter();
  const createRegistration = (eventName) => (listener) => {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  };
  const library = {
    events: () => ({
      registerRemoteNotificationsRegistered: createRegistration('registered'),
      registerRemoteNotificationsRegistrationFailed: createRegistration('failed'),
      registerNotificationReceivedForeground: createRegistration('foreground'),
      registerNotificationOpened: createRegistration('opened'),
    }),
    getInitialNotification: async () => initialNotification,
    registerRemoteNotifications: vi.fn(),
    setNotificationChannel: vi.fn(),
    postLocalNotification: vi.fn(),
  };
  return { emitter, library, client: createPushClient(library, platform) };
}

it('resolves the token, or rejects on a failure or a timeout, and removes its listeners', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { client, emitter } = createClient('android');
  const registration = client.getDeviceToken();
  emitter.emit('registered', { deviceToken: 'abc' });
  expect(await registration).toEqual({ platform: 'android', token: 'abc' });

  const failure = client.getDeviceToken();
  emitter.emit('failed', { code: 3000 });
  await expect(failure).rejects.toThrow('3000');

  const timeout = client.getDeviceToken();
  vi.runAllTimers();
  await expect(timeout).rejects.toThrow('timed out');
  expect(emitter.eventNames()).toEqual([]);
});

it.each([
  { platform: 'ios', channelCount: 0, postCount: 0 },
  { platform: 'android', channelCount: 2, postCount: 1 },
])('displays a foreground push on $platform', ({ platform, channelCount, postCount }) => {
  const { client, emitter, library } = createClient(platform);
  const complete = vi.fn();
  client.startDisplay({ audible: 'Alerts', silent: 'Silent' });
  emitter.emit('foreground', { payload: { title: 'Title' } }, complete);
  expect(library.setNotificationChannel).toHaveBeenCalledTimes(channelCount);
  expect(library.postLocalNotification.mock.calls).toEqual(Array(postCount).fill([{ title: 'Title' }]));
  expect(complete).toHaveBeenCalledWith({ alert: true, sound: true, badge: false });
});

it('reports the push that launched the app, and later taps', async () => {
  const { client, emitter } = createClient('ios', { payload: 'launch' });
  const payloads = [];
  client.subscribeToTaps((payload) => payloads.push(payload));
  await expect.poll(() => payloads).toEqual(['launch']);
  emitter.emit('opened', { payload: 'tap' }, () => {});
  expect(payloads).toEqual(['launch', 'tap']);
});
