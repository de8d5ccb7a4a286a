import { routes } from '@vtc/core/contract/routes';
import { addExtra } from '@vtc/core/orders/add-extra';
import { changeOrder } from '@vtc/core/orders/change-order';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { advanceOrder } from './advance-order';
import { createOrder } from './create-order';
import { deleteDraftOrder } from './delete-draft-order';
import { editOrder } from './edit-order';
import { getOrder } from './get-order';
import { orderRecords } from './tables';

export const orderFeature: Feature = {
  handlers: [
    onWrite(routes.createOrder, (write, { body }) => createOrder(write, body)),
    onRead(routes.getOrder, (read, { params }) => getOrder(read, params.id)),
    onWrite(routes.changeOrder, (write, { params, body }) =>
      editOrder(write, params.id, (order) => changeOrder(order, body)),
    ),
    onWrite(routes.addOrderExtra, (write, { params, body }) =>
      editOrder(write, params.id, (order) => addExtra(order, body)),
    ),
    onWrite(routes.advanceOrder, (write, { params, body }) => advanceOrder(write, params.id, body)),
    onWrite(routes.deleteDraftOrder, (write, { params }) => deleteDraftOrder(write, params.id)),
  ],
  feeds: { order: orderRecords },
};
