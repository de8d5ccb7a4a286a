import { type NewOrder, newOrder } from '@vtc/core/orders/new-order';
import type { BookingOrder } from '@vtc/core/orders/order';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { takeNextNumber } from '../numbering/take-next-number';
import { getProfile } from '../profile/get-profile';
import { clientToBook } from './client-to-book';
import { orderRecords } from './tables';

/** Drafts take no number, so that deleting one leaves no gap. */
export async function numbered(write: DriverWrite, order: BookingOrder): Promise<BookingOrder> {
  if (order.number || order.status === 'draft') return order;
  const { number } = await takeNextNumber(write, 'order');
  return { ...order, number };
}

export async function insertOrder(write: DriverWrite, order: BookingOrder): Promise<BookingOrder> {
  return orderRecords.insert(write, await numbered(write, { ...order, receivedAt: write.now }));
}

export async function createOrder(write: DriverWrite, input: NewOrder): Outcome<BookingOrder> {
  if (!(await clientToBook(write, input.clientId))) return err({ code: 'client_not_found' });
  const profile = await getProfile(write);
  if (profile.isErr()) return err(profile.error);
  return ok(await insertOrder(write, newOrder(input, profile.value)));
}
