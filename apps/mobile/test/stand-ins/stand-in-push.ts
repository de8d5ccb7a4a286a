import type { Push } from '../../src/ports/push';

export function standInPush(_serverUrl: string): Push {
  return {};
}
