import { nativePush } from '@vtc/mobile/src/adapters/native-push';
import type { Push } from '@vtc/mobile/src/ports/push';
import { standInPush } from '@vtc/mobile/test/stand-ins/stand-in-push';

/** Pushes come from the dev server. Pickup alerts are real, so the permission and the taps are too. */
export function devPhonePush(serverUrl: string): Push {
  const { token, unregister, listen } = standInPush(serverUrl);
  return {
    ...nativePush,
    token,
    unregister,
    listen(listener) {
      const stopTaps = nativePush.listen(listener);
      const stopPushes = listen(listener);
      return () => {
        stopTaps();
        stopPushes();
      };
    },
  };
}
