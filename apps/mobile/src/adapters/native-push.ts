import { ANDROID_CHANNEL_ID, DeviceToken } from '@vtc/core/notifications/notification';
import { noop } from 'es-toolkit';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Push } from '../ports/push';

const SHOWN_IN_FOREGROUND: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export const nativePush: Push = {
  permission: async () => (await Notifications.getPermissionsAsync()).status,

  async askPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) await Linking.openSettings();
    else await Notifications.requestPermissionsAsync();
  },

  token: () =>
    Notifications.getDevicePushTokenAsync()
      .then(({ type, data }) => DeviceToken.parse({ platform: type, token: data }))
      .catch(() => null),

  unregister: () => Notifications.unregisterForNotificationsAsync().catch(noop),

  listen({ onReceived, onOpened }) {
    Notifications.setNotificationHandler({ handleNotification: async () => SHOWN_IN_FOREGROUND });
    // Android shows its permission prompt only once a channel exists. On iOS this does nothing.
    void Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Courses et factures',
      importance: Notifications.AndroidImportance.HIGH,
    });

    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onOpened(response.notification.request.content.data);
    }
    open(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(open);
    const arrivals = Notifications.addNotificationReceivedListener(onReceived);
    return () => {
      taps.remove();
      arrivals.remove();
    };
  },
};
