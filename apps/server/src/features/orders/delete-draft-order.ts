import type { Done } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import { statusForbids } from '@vtc/core/orders/order-life';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { orderRecords } from './tables';

export async function deleteDraftOrder(write: DriverWrite, id: Id): Outcome<Done> {
  const order = await orderRecords.find(write, id);
  if (!order) return err({ code: 'order_not_found' });
  if (order.status !== 'draft') return err(statusForbids(order));
  await orderRecords.delete(write, id);
  return ok({});
}
