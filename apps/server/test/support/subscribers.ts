import { routes } from '@vtc/core/contract/routes';
import type { remoteControl } from './remote-control';
import { succeed, type TestDriver } from './test-driver';

type Server = ReturnType<typeof remoteControl>;

/** Buys a month in the stand-in store and sends the receipt, as the app does. */
export async function subscribe(server: Server, driver: TestDriver, sale = {}) {
  const receipt = await server.control('purchases', { driverId: driver.id, ...sale });
  await driver.must.submitReceipt({ body: receipt });

  /** Something happens at the store, which tells nobody. */
  const undergo = (event: string) => server.control('purchases/events', { ...receipt, event });
  return {
    receipt,
    undergo,
    async undergoAndNotify(event: string) {
      await undergo(event);
      const params = { store: receipt.store, secret: 'stand-in' };
      await succeed(server.call(routes.receiveStoreNotification, { params, body: receipt }));
      await server.runJobs();
    },
  };
}

/** Moves to noon, hours after any subscription's anniversary, and does all that is due. */
export async function liveUntil(server: Server, day: string) {
  await server.setClock(`${day}T12:00:00Z`);
  await server.runJobs();
}

export const lastPremiumDay = async (driver: TestDriver) =>
  (await driver.must.getEntitlement()).premiumUntil?.slice(0, 10) ?? null;
