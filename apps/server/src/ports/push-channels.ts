import type { DeviceToken, Notification } from '@vtc/core/notifications/notification';
import type { Result } from 'neverthrow';

export interface PushFailure {
  /** Only `unavailable` is worth another try. `refused` points to the settings or the message. */
  code: 'dead_token' | 'refused' | 'unavailable';
  /** The service's own word for it, for the log. */
  reason?: string;
}

export interface PushChannel {
  send(token: string, notification: Notification): Promise<Result<void, PushFailure>>;
}

/** APNs and FCM. Either is null where the operator has not set it up. */
export type PushChannels = Record<DeviceToken['platform'], PushChannel | null>;
