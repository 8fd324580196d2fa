// The shapes here follow the library's native serializers. No phone has run this code.
import '@/lib/i18n/setup';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceGateway } from './deviceGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const subject = { sessionId: 'session', studentId: 'student' };
const granted = { status: 'granted', granted: true, canAskAgain: true };
const local = { request: { identifier: 'local', content: { data: subject }, trigger: null } };
const foreign = {
  request: { identifier: 'other', content: { data: { sessionId: 7 } }, trigger: { type: 'push' } },
};
const push = {
  request: Platform.select({
    ios: {
      identifier: 'push',
      content: { data: null },
      trigger: { type: 'push', payload: { aps: {}, ...subject } },
    },
    android: {
      identifier: 'push',
      content: { data: { title: 'New', ...subject } },
      trigger: { type: 'push' },
    },
  }),
};

beforeEach(() => Object.values(Notifications).forEach((member) => member?.mockReset?.()));

test('registering gives the native token, after making the channel that Android needs in order to ask', async () => {
  let channelsWhenAsked;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsWhenAsked = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return granted;
  });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  expect(await deviceGateway.register()).toBe('native-token');
  expect(channelsWhenAsked).toEqual(Platform.select({ android: ['updates'], ios: [] }));
});

test('there is no token when permission is denied, or when the device has none to give', async () => {
  Notifications.requestPermissionsAsync
    .mockResolvedValueOnce({ status: 'denied' })
    .mockResolvedValue(granted);
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error('Default FirebaseApp is not initialized'),
  );

  expect(await deviceGateway.register()).toBeNull();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(await deviceGateway.register()).toBeNull();
});

test.each([
  ['granted', 'allowed', granted],
  ['askable', 'iOS has not asked', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['askable', 'Android has not asked', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', 'refused for good', { status: 'denied', granted: false, canAskAgain: false }],
  ['blocked', 'allowed but switched off', { status: 'denied', granted: true, canAskAgain: true }],
])('the permission is %s when %s', async (permission, _, reply) => {
  Notifications.getPermissionsAsync.mockResolvedValue(reply);
  expect(await deviceGateway.permission()).toBe(permission);
});

test('the tap that launched the app is reported once, and so is each later tap that names a session', () => {
  const remove = jest.fn();
  const { addNotificationResponseReceivedListener: listen, getLastNotificationResponse: last } =
    Notifications;
  listen.mockReturnValue({ remove });
  last.mockReturnValue({ notification: push });
  Notifications.clearLastNotificationResponse.mockImplementation(() => last.mockReturnValue(null));
  const opened = jest.fn();

  deviceGateway.onOpen(opened)();
  expect(remove).toHaveBeenCalledTimes(1);
  deviceGateway.onOpen(opened);
  expect(opened.mock.calls).toEqual([[subject]]);

  const [tap] = listen.mock.lastCall;
  tap({ notification: foreign });
  tap({ notification: local });
  expect(opened.mock.calls).toEqual([[subject], [subject]]);
});

test('the open app can hold back a push, and its own notifications always show', async () => {
  const shouldShow = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  deviceGateway.onPush(shouldShow);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const showing = (shows) => ({ shouldShowBanner: shows, shouldShowList: shows, shouldPlaySound: shows });

  expect(await handleNotification(push)).toMatchObject(showing(true));
  expect(await handleNotification(push)).toMatchObject(showing(false));
  expect(await handleNotification(local)).toMatchObject(showing(true));
  expect(shouldShow.mock.calls).toEqual([[subject], [subject]]);
});

test('a local notification carries its session, and the tray finds pushed and local ones', async () => {
  await deviceGateway.show('<b>Maryam</b>', subject);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { title: '<b>Maryam</b>', data: subject }, trigger: { channelId: 'updates' } },
  ]);

  Notifications.getPresentedNotificationsAsync.mockResolvedValue([foreign, push, local]);
  const tray = await deviceGateway.tray();
  expect(tray).toMatchObject([{ subject }, { subject }]);
  await tray[0].dismiss();
  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['push']]);
});
