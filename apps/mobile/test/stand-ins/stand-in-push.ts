import type { Notification } from '@vtc/core/notifications/notification';
import { Alert } from 'react-native';
import type { Push, PushListener, PushPermission } from '../../src/ports/push';

const POLL_EVERY_MS = 1_500;

interface StandInPushOptions {
  token?: string;
  /** Until the driver is asked, who then always agrees. */
  permission?: PushPermission;
  show?(notification: Notification, open: () => void): void;
}

function showAlert({ title, body }: Notification, open: () => void): void {
  Alert.alert(title, body, [{ text: 'Fermer' }, { text: 'Ouvrir', onPress: open }]);
}

/** Fetches this phone's notifications from the dev server's tray, while the app is open. */
export function standInPush(serverUrl: string, options: StandInPushOptions = {}): Push {
  const { token = `phone-${Date.now()}`, show = showAlert } = options;
  let { permission = 'granted' } = options;

  async function deliver({ onReceived, onOpened }: PushListener): Promise<void> {
    const notifications: Notification[] = await fetch(`${serverUrl}/dev/push/collect`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token }),
    })
      .then((response) => (response.ok ? response.json() : []))
      .catch(() => []);
    if (permission !== 'granted') return;
    for (const notification of notifications) {
      onReceived();
      show(notification, () => onOpened(notification.opens));
    }
  }

  return {
    permission: async () => permission,
    async askPermission() {
      permission = 'granted';
    },
    token: async () => ({ platform: 'ios', token }),
    unregister: async () => {},
    listen(listener) {
      const timer = setInterval(() => deliver(listener), POLL_EVERY_MS);
      return () => clearInterval(timer);
    },
  };
}
