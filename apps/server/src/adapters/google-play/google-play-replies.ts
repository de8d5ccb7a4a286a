import { Instant } from '@vtc/core/calendar/instant';
import { Id } from '@vtc/core/identifiers/id';
import { PREMIUM_PRODUCT_ID, SubscriptionStatus } from '@vtc/core/premium/subscription';
import { z } from 'zod';
import type { StoreSubscription } from '../../ports/stores';

const STATUSES: Partial<Record<string, SubscriptionStatus>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
  SUBSCRIPTION_STATE_PENDING: 'suspended',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'ended',
};

const Account = z.object({ obfuscatedExternalAccountId: Id.nullable().catch(null) }).optional();

export const Purchase = z.object({
  subscriptionState: z.preprocess((state) => STATUSES[String(state)], SubscriptionStatus),
  acknowledgementState: z.string().optional(),
  externalAccountIdentifiers: Account,
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: Account }).optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: Instant.optional(),
      latestSuccessfulOrderId: z.string().optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
type Purchase = z.infer<typeof Purchase>;

export const Order = z.object({
  state: z.string(),
  total: z.object({ units: z.coerce.number().default(0), nanos: z.number().default(0) }),
});

export const PushedMessage = z.object({ message: z.object({ data: z.string() }) });

const AboutPurchase = z.object({ purchaseToken: z.string() }).optional();
export const NotifiedToken = z
  .object({ subscriptionNotification: AboutPurchase, voidedPurchaseNotification: AboutPurchase })
  .transform(
    (data) => (data.subscriptionNotification ?? data.voidedPurchaseNotification)?.purchaseToken,
  );

/** Undefined for a purchase of something other than Premium. */
export function toSubscription(token: string, purchase: Purchase): StoreSubscription | undefined {
  const item = purchase.lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
  if (!item) return undefined;

  const { expiryTime: endsAt = null, latestSuccessfulOrderId: paymentId } = item;
  const status = purchase.subscriptionState;
  const isPaidUp = status === 'renewing' || status === 'cancelled';
  const isTest = Boolean(purchase.testPurchase);
  const isFree = isTest || Boolean(item.offerPhase?.freeTrial);
  // A driver who subscribes again from the Play Store is named only by the purchase that expired.
  const account =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    reference: token,
    driverId: account?.obfuscatedExternalAccountId ?? null,
    status,
    accessUntil: isPaidUp || status === 'grace' ? endsAt : null,
    isTest,
    paidMonth: isPaidUp && !isFree && paymentId && endsAt ? { paymentId, endsAt } : null,
    replaces: purchase.linkedPurchaseToken,
  };
}
