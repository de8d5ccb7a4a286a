import type { Refusal } from '@vtc/core/contract/problems';
import { routes } from '@vtc/core/contract/routes';
import { addExtra } from '@vtc/core/orders/add-extra';
import { changeOrder } from '@vtc/core/orders/change-order';
import { newOrder } from '@vtc/core/orders/new-order';
import type { BookingOrder } from '@vtc/core/orders/order';
import { applyEvent } from '@vtc/core/orders/order-life';
import type { Result } from 'neverthrow';
import type { Command } from '../../sync/command';

interface RuleHandlers<Body> {
  validate(order: BookingOrder, request: { body: Body }): Result<BookingOrder, Refusal>;
  apply(order: BookingOrder | null, request: { body: Body }): BookingOrder | null;
}

/** A refusal by `rule` is shown before queuing. On replay, it leaves the order unchanged. */
function buildRuleHandlers<Body>(
  rule: (order: BookingOrder, body: Body) => Result<BookingOrder, Refusal>,
): RuleHandlers<Body> {
  return {
    validate: (order, { body }) => rule(order, body),
    apply: (order, { body }) => order && rule(order, body).unwrapOr(order),
  };
}

export const createOrderCommand: Command<typeof routes.createOrder, 'order'> = {
  route: routes.createOrder,
  kind: 'order',
  label: 'Nouvelle course',
  // The app always names the basis, as the profile's may change before the order is sent.
  apply: (order, { body }) => order ?? newOrder(body, { priceBasis: 'net' }),
};

export const changeOrderCommand: Command<typeof routes.changeOrder, 'order'> = {
  route: routes.changeOrder,
  kind: 'order',
  label: 'Modification d’une course',
  ...buildRuleHandlers(changeOrder),
};

export const addExtraCommand: Command<typeof routes.addOrderExtra, 'order'> = {
  route: routes.addOrderExtra,
  kind: 'order',
  label: 'Ajout d’un supplément',
  ...buildRuleHandlers(addExtra),
};

export const advanceOrderCommand: Command<typeof routes.advanceOrder, 'order'> = {
  route: routes.advanceOrder,
  kind: 'order',
  label: 'Changement d’état d’une course',
  ...buildRuleHandlers(applyEvent),
};

export const deleteDraftCommand: Command<typeof routes.deleteDraftOrder, 'order'> = {
  route: routes.deleteDraftOrder,
  kind: 'order',
  label: 'Suppression d’un brouillon',
  apply: (order) => (order?.status === 'draft' ? null : order),
};
