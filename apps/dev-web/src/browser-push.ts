import type { Push } from '@vtc/mobile/src/ports/push';
import { standInPush } from '@vtc/mobile/test/stand-ins/stand-in-push';

export function browserPush(serverUrl: string): Push {
  return standInPush(serverUrl);
}
