import { ok, type Result } from 'neverthrow';
import type { z } from 'zod';
import { checkInput } from '../contract/check-input';
import type { Refusal } from '../contract/problems';
import { changeOrder, OrderChanges } from './change-order';
import { type BookingOrder, Extra } from './order';

export const NewExtra = Extra.required({ id: true });
export type NewExtra = z.infer<typeof NewExtra>;

/** Appends instead of replacing `order.extras`, so extras added on two offline phones both stay. */
export function addExtra(order: BookingOrder, extra: NewExtra): Result<BookingOrder, Refusal> {
  if (order.extras.some(({ id }) => id === extra.id)) return ok(order);
  return checkInput(OrderChanges, { extras: [...order.extras, extra] }).andThen((changes) =>
    changeOrder(order, changes),
  );
}
