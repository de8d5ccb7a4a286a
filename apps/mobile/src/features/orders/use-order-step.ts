import type { BookingOrder } from '@vtc/core/orders/order';
import type { OrderStep } from '@vtc/core/orders/order-life';
import type { Action } from '../../data/use-action';
import { useSave } from '../../data/use-save';
import { advanceOrderCommand } from './commands';

export function useOrderStep({ id }: BookingOrder): Action<OrderStep> {
  return useSave((save, body: OrderStep) => save(advanceOrderCommand, { params: { id }, body }));
}
