import type { Refusal } from '@vtc/core/contract/problems';
import type { Id } from '@vtc/core/identifiers/id';
import type { BookingOrder } from '@vtc/core/orders/order';
import { err, ok, type Result } from 'neverthrow';
import type { DriverRead } from '../../database/driver-scope';
import { orderRecords } from './tables';

export async function getOrder(
  read: DriverRead,
  id: Id,
): Promise<Result<BookingOrder, Refusal<'order_not_found'>>> {
  const order = await orderRecords.find(read, id);
  return order ? ok(order) : err({ code: 'order_not_found' });
}
