import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotificationAdapter } from './notificationAdapter';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  EventType: { PRESS: 1 },
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    requestPermission: jest.fn(),
  },
}));

const notification = { data: { tripId: 'trip-1' } };

function createAdapter(platform) {
  jest.clearAllMocks();
  Platform.OS = platform;
  return createNotificationAdapter();
}

test.each([
  ['android', 0],
  ['ios', 1],
])('on %s, starting twice posts %i tracking notifications', async (platform, count) => {
  const adapter = createAdapter(platform);

  await adapter.showTracking();
  await adapter.showTracking();

  expect(notifee.displayNotification).toHaveBeenCalledTimes(count);
});

test('an alert has a channel with sound, and opens the app with its trip', async () => {
  await createAdapter('android').showAlert({ title: 'Trip', body: 'Body', tripId: 'trip-1' });

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(channel).toMatchObject({ importance: 4, sound: 'default' });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    android: { channelId: channel.id, pressAction: { id: 'default' } },
  });
});

test.each([
  ['android', 'A &amp; &lt;b>B'],
  ['ios', 'A & <b>B'],
])('on %s an address stays text', async (platform, body) => {
  await createAdapter(platform).showAlert({ title: 'Trip', body: 'A & <b>B', tripId: null });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(body);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('a press reaches %s', async (method) => {
  const listener = jest.fn();
  createAdapter('ios').onPress(listener);

  await notifee[method].mock.lastCall[0]({ type: EventType.PRESS, detail: { notification } });

  expect(listener).toHaveBeenCalledWith('trip-1');
});

test('the press that launched the Android app opens its trip', async () => {
  const adapter = createAdapter('android');
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });

  expect(await new Promise(adapter.onPress)).toBe('trip-1');
});

test('on Android the permission is undetermined until it has been requested', async () => {
  const adapter = createAdapter('android');
  const authorizationStatus = AuthorizationStatus.DENIED;
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await adapter.getPermission()).toBe('undetermined');

  await adapter.requestPermission();

  expect(await adapter.getPermission()).toBe('denied');
});
