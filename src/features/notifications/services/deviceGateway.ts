import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushGateway, Subject } from './pushGateway';

/** app.config.ts names it as the channel for pushes too. */
const CHANNEL = 'updates';

async function prepareChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('channel', { ns: 'notifications' }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const pushTriggerOf = ({ trigger }: Notifications.NotificationRequest) =>
  trigger && 'type' in trigger && trigger.type === 'push' ? trigger : null;

function subjectOf(request: Notifications.NotificationRequest): Subject | null {
  // On iOS the library fills in a push's `data` only from a `body` key of its payload.
  const { sessionId, studentId } = { ...pushTriggerOf(request)?.payload, ...request.content.data };
  return typeof sessionId === 'string' && typeof studentId === 'string' ? { sessionId, studentId } : null;
}

export const deviceGateway: PushGateway = {
  async register() {
    // Android 13 asks for permission only once the app has a channel.
    await prepareChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    if (status !== 'granted') return null;
    // It throws on Android without Firebase settings, and in Expo Go.
    return Notifications.getDevicePushTokenAsync().then(
      ({ data }) => data,
      () => null,
    );
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  onOpen(handler) {
    function open({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const subject = subjectOf(notification.request);
      if (subject) handler(subject);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) open(launchedBy);
    return () => subscription.remove();
  },

  onPush(shouldShow) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const subject = subjectOf(request);
        // The app's own local notifications pass through here too.
        const shows = subject && pushTriggerOf(request) ? await shouldShow(subject) : true;
        return {
          shouldShowBanner: shows,
          shouldShowList: shows,
          shouldPlaySound: shows,
          shouldSetBadge: false,
        };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  async permission() {
    // Android reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart.
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    return canAskAgain && !granted ? 'askable' : 'blocked';
  },

  async show(title, subject) {
    await prepareChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: subject.sessionId,
      content: { title, data: { ...subject }, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },

  async tray() {
    return (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => {
      const subject = subjectOf(request);
      return subject
        ? { subject, dismiss: () => Notifications.dismissNotificationAsync(request.identifier) }
        : [];
    });
  },
};
