import { type Problem, toProblem } from '@vtc/core/contract/problems';
import { changeOrder, type OrderChanges } from '@vtc/core/orders/change-order';
import type { BookingOrder } from '@vtc/core/orders/order';
import { err, ok, type Result } from 'neverthrow';
import type { Device } from '../../sync/device';
import { changeOrderCommand } from './commands';

/** Refuses at once what the server would refuse later, while the driver can still correct it. */
export async function saveChanges(
  save: Device['save'],
  order: BookingOrder,
  changes: OrderChanges,
): Promise<Result<void, Problem>> {
  if (Object.keys(changes).length === 0) return ok();
  const changed = changeOrder(order, changes);
  if (changed.isErr()) return err(toProblem(changed.error));
  return save(changeOrderCommand, { params: { id: order.id }, body: changes });
}
