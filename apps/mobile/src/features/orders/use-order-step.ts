import { toProblem } from '@vtc/core/contract/problems';
import type { BookingOrder } from '@vtc/core/orders/order';
import { applyEvent, type OrderStep } from '@vtc/core/orders/order-life';
import { err } from 'neverthrow';
import type { Action } from '../../data/use-action';
import { useSave } from '../../data/use-save';
import { advanceOrderCommand } from './commands';

export function useOrderStep(order: BookingOrder, onDone?: () => void): Action<OrderStep> {
  return useSave(
    async (save, step: OrderStep) => {
      const next = applyEvent(order, step);
      if (next.isErr()) return err(toProblem(next.error));
      return save(advanceOrderCommand, { params: { id: order.id }, body: step });
    },
    { onDone },
  );
}
