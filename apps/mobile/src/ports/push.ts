import type { DeviceToken } from '@vtc/core/notifications/notification';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushListener {
  /** A notification has come while the app is open. */
  onReceived(): void;
  /** A notification has been tapped, even one that launched the app. */
  onOpened(data: unknown): void;
}

export interface Push {
  permission(): Promise<PushPermission>;
  /** Shows the system's prompt or, once that can no longer be shown, the app's system settings. */
  askPermission(): Promise<void>;
  /** Null while the phone cannot get one, as with no network. */
  token(): Promise<DeviceToken | null>;
  /** Stops deliveries to the token, whether or not the server hears of it. */
  unregister(): Promise<void>;
  /** Returns how to stop listening. */
  listen(listener: PushListener): () => void;
}
