import { randomUUID } from 'node:crypto';
import { addMinutes, type Instant } from '@vtc/core/calendar/instant';
import { extendByAMonth } from '@vtc/core/premium/premium-time';
import { err, ok } from 'neverthrow';
import type { DevState } from '../../dev/dev-state';
import type { Store, StoreSubscription } from '../../src/ports/stores';

export const PURCHASE_KINDS = ['paid', 'trial', 'test'] as const;
export const STORE_EVENTS = ['renew', 'cancel', 'fail-payment', 'refund'] as const;
type PurchaseKind = (typeof PURCHASE_KINDS)[number];
type StoreEvent = (typeof STORE_EVENTS)[number];

const GRACE_MINUTES = 16 * 24 * 60;

/** A store that takes no money. A subscription renews only when told to, and otherwise runs out. */
export function standInStore(memory: DevState, name: string, now: () => Instant) {
  const keyOf = (id: string) => `store:${name}:${id}`;
  const recall = (receipt: string) => memory.get<StoreSubscription>(keyOf(receipt));

  function aMonth(after: Instant | null, isPaid: boolean) {
    const month = { paymentId: randomUUID(), endsAt: extendByAMonth(after, now()) };
    return {
      status: 'renewing',
      accessUntil: month.endsAt,
      paidMonth: isPaid ? month : null,
    } as const;
  }

  async function changesFor(
    event: StoreEvent,
    { accessUntil, isTest, paidMonth }: StoreSubscription,
  ) {
    switch (event) {
      case 'renew':
        return aMonth(accessUntil, !isTest);
      case 'cancel':
        return { status: 'cancelled' };
      case 'fail-payment':
        return {
          status: 'grace',
          accessUntil: addMinutes(accessUntil ?? now(), GRACE_MINUTES),
          paidMonth: null,
        };
      case 'refund':
        await memory.set(`refund:${paidMonth?.paymentId}`, true);
        return { status: 'ended', accessUntil: null, paidMonth: null };
    }
  }

  const controls = {
    isDown: false,
    async sell(driverId: string, kind: PurchaseKind) {
      const reference = randomUUID();
      await memory.set(keyOf(reference), {
        reference,
        driverId,
        isTest: kind === 'test',
        ...aMonth(null, kind === 'paid'),
      });
      return reference;
    },
    async apply(receipt: string, event: StoreEvent) {
      const subscription = await recall(receipt);
      if (!subscription) throw new Error('This store sold no such subscription.');
      await memory.set(keyOf(receipt), {
        ...subscription,
        ...(await changesFor(event, subscription)),
      });
    },
  };

  const store: Store = {
    notificationSecret: 'stand-in',
    receiptIn: (notification) => (notification as { receipt?: string }).receipt,
    async findSubscription(receipt) {
      if (controls.isDown) return err('unavailable');
      const subscription = await recall(receipt);
      if (!subscription) return err('unknown');
      if (subscription.accessUntil && now() < subscription.accessUntil) return ok(subscription);
      const status = subscription.status === 'grace' ? 'suspended' : 'ended';
      return ok({ ...subscription, status, accessUntil: null, paidMonth: null });
    },
    async isPaymentKept(paymentId) {
      return controls.isDown ? err('unavailable') : ok(!(await memory.get(`refund:${paymentId}`)));
    },
  };

  return Object.assign(controls, store);
}
