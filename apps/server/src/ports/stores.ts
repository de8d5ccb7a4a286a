import type { Instant } from '@vtc/core/calendar/instant';
import type { Id } from '@vtc/core/identifiers/id';
import type { StoreName, Subscription } from '@vtc/core/premium/subscription';
import type { Result } from 'neverthrow';

export type Access = Pick<Subscription, 'status' | 'accessUntil'>;

/** A month bought with real money: neither a trial nor a test purchase. */
export interface PaidMonth {
  paymentId: string;
  endsAt: Instant;
}

/** A Premium subscription as its store describes it now. */
export interface StoreSubscription extends Access {
  /** The receipt that names it through all its renewals. */
  reference: string;
  /** The account that the app bought it for. Null if it was bought outside the app. */
  driverId: Id | null;
  isTest: boolean;
  /** The month under way, if it is a paid one. */
  paidMonth: PaidMonth | null;
  /** The reference of an older subscription that this one takes over from. */
  replaces?: string;
  /** Present while the store waits to hear that Premium was granted, failing which it refunds. */
  acknowledge?(): Promise<unknown>;
}

export type StoreAnswer<Value> = Promise<Result<Value, 'unknown' | 'unavailable'>>;

export interface Store {
  /** `isTest` is given for a subscription that has been seen before. */
  findSubscription(receipt: string, known?: { isTest: boolean }): StoreAnswer<StoreSubscription>;
  /** Whether money was taken and has not been given back. */
  isPaymentKept(paymentId: string): StoreAnswer<boolean>;
  /** Ends the address that this store posts its notifications to. */
  notificationSecret: string;
  /** The receipt that a notification is about, if any. Nothing else in it is believed. */
  receiptIn(notification: unknown): string | undefined;
}

/** A store that the operator has not set up is absent. */
export type Stores = Partial<Record<StoreName, Store>>;
