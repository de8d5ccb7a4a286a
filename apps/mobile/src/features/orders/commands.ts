import { routes } from '@vtc/core/contract/routes';
import { addExtra } from '@vtc/core/orders/add-extra';
import { changeOrder } from '@vtc/core/orders/change-order';
import { newOrder } from '@vtc/core/orders/new-order';
import { applyEvent } from '@vtc/core/orders/order-life';
import type { Command } from '../../sync/command';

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
  validate: (order, { body }) => changeOrder(order, body),
  apply: (order, { body }) => order && changeOrder(order, body).unwrapOr(order),
};

export const addExtraCommand: Command<typeof routes.addOrderExtra, 'order'> = {
  route: routes.addOrderExtra,
  kind: 'order',
  label: 'Ajout d’un supplément',
  validate: (order, { body }) => addExtra(order, body),
  apply: (order, { body }) => order && addExtra(order, body).unwrapOr(order),
};

export const advanceOrderCommand: Command<typeof routes.advanceOrder, 'order'> = {
  route: routes.advanceOrder,
  kind: 'order',
  label: 'Changement d’état d’une course',
  validate: (order, { body }) => applyEvent(order, body),
  apply: (order, { body }) => order && applyEvent(order, body).unwrapOr(order),
};

export const deleteDraftCommand: Command<typeof routes.deleteDraftOrder, 'order'> = {
  route: routes.deleteDraftOrder,
  kind: 'order',
  label: 'Suppression d’un brouillon',
  apply: (order) => (order?.status === 'draft' ? null : order),
};
