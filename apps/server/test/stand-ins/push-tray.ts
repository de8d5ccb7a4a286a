import type { Notification } from '@vtc/core/notifications/notification';
import { ok } from 'neverthrow';
import type { PushChannel } from '../../src/ports/push-channels';

const KEPT_PER_PHONE = 100;

export interface PushTray extends PushChannel {
  /** What has come for a phone since it last asked, oldest first. */
  collect(token: string): Notification[];
}

/** Holds notifications in memory until their phone comes for them. */
export function pushTray(onPush?: (notification: Notification) => void): PushTray {
  const waiting = new Map<string, Notification[]>();
  return {
    async send(token, notification) {
      waiting.set(token, [...(waiting.get(token) ?? []), notification].slice(-KEPT_PER_PHONE));
      onPush?.(notification);
      return ok();
    },
    collect(token) {
      const notifications = waiting.get(token) ?? [];
      waiting.delete(token);
      return notifications;
    },
  };
}
