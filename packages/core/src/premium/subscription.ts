import { z } from 'zod';
import { Instant } from '../calendar/instant';

/** The monthly subscription has this id in both stores. */
export const PREMIUM_PRODUCT_ID = 'premium_monthly';

export const StoreName = z.enum(['apple', 'google'], 'Cette boutique est inconnue.');
export type StoreName = z.infer<typeof StoreName>;

/** As it reads after « sur » or « par ». */
export const STORE_LABELS: Record<StoreName, string> = {
  apple: 'l’App Store',
  google: 'Google Play',
};

const UNREADABLE_RECEIPT = 'Cette preuve d’achat est illisible.';

/** Names a purchase, by Apple's transaction id or Google's purchase token, and proves nothing. */
export const Receipt = z.object({
  store: StoreName,
  receipt: z.string(UNREADABLE_RECEIPT).regex(/^\w[\w.:-]{0,1999}$/, UNREADABLE_RECEIPT),
});
export type Receipt = z.infer<typeof Receipt>;

/**
 * After a failed payment the store first keeps access open (`grace`), then closes it but goes on
 * trying (`suspended`). A `cancelled` subscription runs to the end of what was paid for.
 */
export const SubscriptionStatus = z.enum(['renewing', 'cancelled', 'grace', 'suspended', 'ended']);
export type SubscriptionStatus = z.infer<typeof SubscriptionStatus>;

export const Subscription = z.object({
  store: StoreName,
  status: SubscriptionStatus,
  /** Null once it is suspended or has ended. */
  accessUntil: Instant.nullable(),
});
export type Subscription = z.infer<typeof Subscription>;
