import type { Notification } from 'expo-notifications';
import { Platform } from 'react-native';
import { getCurrentTranslator } from '../stores/language';
import type { PushEvent, PushGateway } from './services';

const ANDROID_CHANNEL_ID = 'default';

// Importing expo-notifications registers native listeners, so a browser must never load it.
const loadNotifications = () => import('expo-notifications');

function toPushEvent(notification: Notification, isTapped: boolean): PushEvent {
  const link = notification.request.content.data?.link;
  return { link: typeof link === 'string' ? link : null, isTapped };
}

async function subscribeToNotifications(listener: (event: PushEvent) => void) {
  const Notifications = await loadNotifications();
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  function handleTap({ notification }: { notification: Notification }): void {
    Notifications.clearLastNotificationResponse();
    listener(toPushEvent(notification, true));
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);
  return [
    Notifications.addNotificationReceivedListener((notification) =>
      listener(toPushEvent(notification, false)),
    ),
    Notifications.addNotificationResponseReceivedListener(handleTap),
  ];
}

const nativePushGateway: PushGateway = {
  async register(options) {
    const Notifications = await loadNotifications();
    // Android 13 shows no permission prompt until a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: getCurrentTranslator().t('common.appName'),
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const permission = options?.canPrompt
      ? await Notifications.requestPermissionsAsync()
      : await Notifications.getPermissionsAsync();
    if (!permission.granted) return null;
    // The call rejects in a build that has no push credentials.
    return Notifications.getDevicePushTokenAsync().then(
      (token) => String(token.data),
      () => null,
    );
  },
  onReceive(listener) {
    const pendingSubscriptions = subscribeToNotifications(listener);
    return () =>
      void pendingSubscriptions.then((subscriptions) =>
        subscriptions.forEach((subscription) => subscription.remove()),
      );
  },
};

export const devicePushGateway = Platform.OS === 'web' ? undefined : nativePushGateway;
