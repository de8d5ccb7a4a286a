import { ANDROID_CHANNEL_ID, DeviceToken } from '@vtc/core/notifications/notification';
import { noop } from 'es-toolkit/function/noop';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Push, PushPermission } from '../ports/push';

const SHOWN_IN_FOREGROUND: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android 13 and later answer `denied` before the driver has ever been asked. */
async function permission(): Promise<PushPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain ? 'undetermined' : status;
}

export const nativePush: Push = {
  permission,

  async askPermission() {
    if ((await permission()) === 'undetermined') await Notifications.requestPermissionsAsync();
    else await Linking.openSettings();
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
