import { systemClock } from '@vtc/core/calendar/clock';
import { Id } from '@vtc/core/identifiers/id';
import { Receipt, StoreName } from '@vtc/core/premium/subscription';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { PURCHASE_KINDS, STORE_EVENTS, standInStore } from '../../test/stand-ins/store';
import { controlForm } from '../dev-page';
import type { DevEnvironment, DevService } from '../dev-service';
import type { DevState } from '../dev-state';

const Sale = z.object({
  driverId: Id,
  store: StoreName.default('apple'),
  kind: z.enum(PURCHASE_KINDS).default('paid'),
});
const Happening = Receipt.extend({ event: z.enum(STORE_EVENTS) });

/** The side of the store that the app's stand-in talks to. It remembers its latest purchase. */
function mountStoreAccount(
  http: FastifyInstance,
  state: DevState,
  sell: (sale: unknown) => Promise<Receipt>,
): void {
  http.get('/dev/store-account', async () => ({
    price: '9,99\u00a0€',
    owned: (await state.get('ownedReceipts')) ?? [],
    unfinished: (await state.get('unfinishedReceipts')) ?? [],
  }));
  http.post('/dev/store-account/buy', async ({ body }) => {
    const sold = await sell(body);
    await state.set('ownedReceipts', [sold.receipt]);
    await state.set('unfinishedReceipts', [sold.receipt]);
    return sold;
  });
  http.post('/dev/store-account/finish', async () => {
    await state.set('unfinishedReceipts', []);
    return { done: true };
  });
}

export function storeService({ state }: DevEnvironment): DevService<'stores'> {
  // The stores keep the server's time, and the server is built after them.
  let clock = systemClock;
  let latest: Receipt = { store: 'apple', receipt: '' };
  const stores = {
    apple: standInStore(state, 'apple', () => clock.now()),
    google: standInStore(state, 'google', () => clock.now()),
  };

  async function sell(sale: unknown): Promise<Receipt> {
    const { driverId, store, kind } = Sale.parse(sale);
    latest = { store, receipt: await stores[store].sell(driverId, kind) };
    return latest;
  }

  return {
    ports: { stores },
    mountControls({ http, context }) {
      clock = context.clock;
      mountStoreAccount(http, state, sell);
      http.post('/dev/purchases', ({ body }) => sell(body));
      http.post('/dev/purchases/events', async ({ body }) => {
        const { store, receipt, event } = Happening.parse(body);
        await stores[store].apply(receipt, event);
        return { done: true };
      });
    },
    pageSection: () => `<h2>Latest purchase</h2>
<p>Events: ${STORE_EVENTS.join(', ')}. The server learns of one at its daily check, or when the driver restores purchases.</p>
${controlForm('/dev/purchases/events', 'Apply', { ...latest, event: 'renew' })}`,
  };
}
