import { systemClock } from '@vtc/core/calendar/clock';
import { Id } from '@vtc/core/identifiers/id';
import { Receipt, StoreName } from '@vtc/core/premium/subscription';
import { z } from 'zod';
import { PURCHASE_KINDS, STORE_EVENTS, standInStore } from '../../test/stand-ins/store';
import { controlForm } from '../dev-page';
import type { DevEnvironment, DevService } from '../dev-service';

const Sale = z.object({
  driverId: Id,
  store: StoreName.default('apple'),
  kind: z.enum(PURCHASE_KINDS).default('paid'),
});
const Happening = Receipt.extend({ event: z.enum(STORE_EVENTS) });

export function storeService({ state }: DevEnvironment): DevService<'stores'> {
  // The stores keep the server's time, and the server is built after them.
  let clock = systemClock;
  let latest: Receipt = { store: 'apple', receipt: '' };
  const stores = {
    apple: standInStore(state, 'apple', () => clock.now()),
    google: standInStore(state, 'google', () => clock.now()),
  };

  return {
    ports: { stores },
    mountControls({ http, context }) {
      clock = context.clock;
      http.post('/dev/purchases', async ({ body }) => {
        const { driverId, store, kind } = Sale.parse(body);
        latest = { store, receipt: await stores[store].sell(driverId, kind) };
        return latest;
      });
      http.post('/dev/purchases/events', async ({ body }) => {
        const { store, receipt, event } = Happening.parse(body);
        await stores[store].apply(receipt, event);
        return { done: true };
      });
    },
    pageSection: () =>
      `<h2>Latest purchase</h2><p>Events: ${STORE_EVENTS.join(', ')}. The server learns of one at its daily check, or when the driver restores purchases.</p>${controlForm('/dev/purchases/events', 'Apply', { ...latest, event: 'renew' })}`,
  };
}
