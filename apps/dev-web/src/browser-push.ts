import type { Notification } from '@vtc/core/notifications/notification';
import type { Push, PushListener } from '@vtc/mobile/src/ports/push';
import { standInPush } from '@vtc/mobile/test/stand-ins/stand-in-push';

const SHOWN_MS = 8_000;

let appListener: PushListener | undefined;

/** Drawn over the app, as a phone would draw it. */
function showBanner({ title, body }: Notification, open: () => void): void {
  document.getElementById('notification')?.remove();
  const banner = document.createElement('button');
  const heading = document.createElement('b');
  heading.textContent = title;
  banner.id = 'notification';
  banner.ariaLabel = `Notification : ${title}. ${body}`;
  banner.style.cssText = `position: fixed; z-index: 10000; inset: 8px 8px auto; margin: auto;
    width: min(100% - 16px, 420px); display: grid; padding: 12px 16px; border: 0;
    border-radius: 18px; background: #2c2c2e; color: #fff; font: 15px/1.3 system-ui; text-align: left`;
  banner.append(heading, body);
  banner.onclick = () => {
    banner.remove();
    open();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
}

/** As on a phone, a tap on a local notification reaches the same listener as a tap on a push. */
export function showLocalNotification(notification: Notification): void {
  showBanner(notification, () => appListener?.onOpened(notification.opens));
}

/** To try the app with notifications refused, set `localStorage.pushDenied = 1` and reload. */
export function browserPush(serverUrl: string): Push {
  const token = localStorage.getItem('pushToken') ?? crypto.randomUUID();
  localStorage.setItem('pushToken', token);
  const permission = localStorage.getItem('pushDenied') ? 'denied' : 'granted';
  const push = standInPush(serverUrl, { token, permission, show: showBanner });
  return {
    ...push,
    listen(listener) {
      appListener = listener;
      return push.listen(listener);
    },
  };
}
