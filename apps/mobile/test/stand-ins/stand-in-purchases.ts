import type { Purchases } from '../../src/ports/purchases';

export function standInPurchases(_serverUrl: string): Purchases {
  return {};
}
