import { randomUUID } from 'node:crypto';
import { OrderFields } from '@vtc/core/orders/order';
import { anOrder } from '@vtc/core/test/example-orders';

/** By default 50 € HT, valid for 15 days, for 10 May 2027 at 10:00 in Paris. */
export const aQuoteFor = (client, { validityDays = 15, ...ride } = {}) => ({
  body: {
    id: randomUUID(),
    validityDays,
    ride: OrderFields.parse(
      anOrder({ clientId: client.id, scheduledAt: '2027-05-10T08:00:00Z', ...ride }),
    ),
  },
});
