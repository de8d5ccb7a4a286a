import type { Purchase, Purchases } from '../../src/ports/purchases';

/**
 * Buys from the dev server's stand-in store. As with a real store, the purchases are kept there, so
 * they outlive the app. Every phone is signed in to the same store account.
 */
export function standInPurchases(serverUrl: string): Purchases {
  async function control(path: string, body?: object) {
    const post = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(`${serverUrl}/dev/store-account${path}`, body && post);
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  }

  const toPurchase = (receipt: string): Purchase => ({
    receipt,
    finish: () => control('/finish', {}),
  });

  return {
    store: 'apple',
    monthlyPrice: async () => (await control('')).price,
    subscribe: async (driverId) => toPurchase((await control('/buy', { driverId })).receipt),
    restore: async () => (await control('')).owned.map(toPurchase),
    unfinished: async () => (await control('')).unfinished.map(toPurchase),
  };
}
