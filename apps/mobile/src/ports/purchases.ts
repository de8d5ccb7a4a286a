import type { Id } from '@vtc/core/identifiers/id';
import type { StoreName } from '@vtc/core/premium/subscription';

export interface Purchase {
  receipt: string;
  /** Tells the store that it was delivered. Until then it stays among the unfinished ones. */
  finish(): Promise<unknown>;
}

/** The phone's store. Each call rejects when the store fails or cannot be reached. */
export interface Purchases {
  store: StoreName;
  /** In the store's own wording and currency. */
  monthlyPrice(): Promise<string>;
  /** `pending` is a payment that waits for a bank or a relative to approve it. */
  subscribe(driverId: Id): Promise<Purchase | 'cancelled' | 'pending' | 'already-owned'>;
  /** The running subscriptions of the store account. It may ask the driver for their password. */
  restore(): Promise<Purchase[]>;
  unfinished(): Promise<Purchase[]>;
}
