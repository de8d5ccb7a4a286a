import type { Clock } from '@vtc/core/calendar/clock';
import { PREMIUM_PRODUCT_ID } from '@vtc/core/premium/subscription';
import { err, ok } from 'neverthrow';
import type { z } from 'zod';
import type { Store, StoreAnswer } from '../../ports/stores';
import { readJson, TIMEOUT_WHILE_DRIVER_WAITS_MS } from '../http';
import { asServiceAccount, type ServiceAccount } from '../tokens/google-service-account';
import {
  NotifiedToken,
  Order,
  Purchase,
  PushedMessage,
  toSubscription,
} from './google-play-replies';

export interface GooglePlayOptions {
  packageName: string;
  account: ServiceAccount;
  notificationSecret: string;
  clock: Clock;
  baseUrl?: string;
  timeoutMs?: number;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const NO_SUCH_PURCHASE = [400, 404, 410];

/** The Google Play Developer API. */
export function googlePlay({
  packageName,
  account,
  notificationSecret,
  clock,
  baseUrl = 'https://androidpublisher.googleapis.com',
  timeoutMs = TIMEOUT_WHILE_DRIVER_WAITS_MS,
}: GooglePlayOptions): Store {
  const call = asServiceAccount({ account, scope: SCOPE, clock, timeoutMs });
  const urlOf = (collection: string, id: string): string =>
    `${baseUrl}/androidpublisher/v3/applications/${packageName}/${collection}/${encodeURIComponent(id)}`;

  async function get<Body>(url: string, shape: z.ZodType<Body>): StoreAnswer<Body> {
    const reply = await call(url);
    if (reply.isErr()) return err(reply.error);
    if (reply.value.status === 200) return readJson(reply.value, shape);
    return err(NO_SUCH_PURCHASE.includes(reply.value.status) ? 'unknown' : 'unavailable');
  }

  function acknowledge(token: string): Promise<unknown> {
    const url = urlOf(`purchases/subscriptions/${PREMIUM_PRODUCT_ID}/tokens`, token);
    const headers = { 'content-type': 'application/json' };
    return call(`${url}:acknowledge`, { method: 'POST', headers, body: '{}' });
  }

  return {
    notificationSecret,
    async findSubscription(token) {
      const purchase = await get(urlOf('purchases/subscriptionsv2/tokens', token), Purchase);
      if (purchase.isErr()) return err(purchase.error);
      const subscription = toSubscription(token, purchase.value);
      if (!subscription) return err('unknown');
      const isAwaited =
        subscription.accessUntil &&
        purchase.value.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return ok(
        isAwaited ? { ...subscription, acknowledge: () => acknowledge(token) } : subscription,
      );
    },
    async isPaymentKept(orderId) {
      const order = await get(urlOf('orders', orderId), Order);
      return order.map(
        ({ state, total }) => state === 'PROCESSED' && (total.units > 0 || total.nanos > 0),
      );
    },
    receiptIn(notification) {
      const encoded = PushedMessage.safeParse(notification).data?.message.data ?? '';
      const text = Buffer.from(encoded, 'base64').toString();
      return readJson({ text }, NotifiedToken).unwrapOr(undefined);
    },
  };
}
