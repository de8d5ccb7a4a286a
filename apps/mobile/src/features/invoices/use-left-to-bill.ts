import { type Problem, toProblem } from '@vtc/core/contract/problems';
import type { Id } from '@vtc/core/identifiers/id';
import { leftToBill } from '@vtc/core/invoices/bill-deposit';
import type { Bill, Invoice } from '@vtc/core/invoices/invoice';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { Result } from 'neverthrow';
import { useLocalQuery } from '../../data/use-local-query';
import { useProfile } from '../profile/use-profile';
import { depositsOf } from './queries';

/** Undefined until they are read. */
export function useDeposits(orderIds: Id[]): Invoice[] | undefined {
  return useLocalQuery(['deposits', orderIds], (db) => depositsOf(db, orderIds)).data;
}

/** What the server will put on the invoice of these orders, worked out by the same rule. */
export function useLeftToBill(orders: BookingOrder[]): Result<Bill, Problem> | undefined {
  const profile = useProfile();
  const deposits = useDeposits(orders.map(({ id }) => id));
  return deposits && leftToBill(orders, profile, deposits).mapErr(toProblem);
}
