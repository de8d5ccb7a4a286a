import { NewExtra } from '../../orders/add-extra';
import { OrderChanges } from '../../orders/change-order';
import { NewOrder } from '../../orders/new-order';
import { BookingOrder, type OrderStatus } from '../../orders/order';
import { OrderStep } from '../../orders/order-life';
import { problemKind } from '../problem-kind';
import { Done, type Routes } from '../route';

export const orderRoutes = {
  createOrder: {
    method: 'POST',
    path: '/v1/orders',
    summary: 'Book a ride. One entered after its own time is saved as done.',
    body: NewOrder,
    answer: BookingOrder,
  },
  getOrder: {
    method: 'GET',
    path: '/v1/orders/:id',
    summary: 'One order.',
    answer: BookingOrder,
  },
  changeOrder: {
    method: 'PATCH',
    path: '/v1/orders/:id',
    summary: 'Change the given fields of an order. Null clears a field.',
    body: OrderChanges,
    answer: BookingOrder,
  },
  addOrderExtra: {
    method: 'POST',
    path: '/v1/orders/:id/extras',
    summary: 'Append one extra, such as a toll, to an order.',
    body: NewExtra,
    answer: BookingOrder,
  },
  advanceOrder: {
    method: 'POST',
    path: '/v1/orders/:id/steps',
    summary: 'Confirm a draft, mark a ride done, cancel it, or restore it.',
    body: OrderStep,
    answer: BookingOrder,
  },
  deleteDraftOrder: {
    method: 'DELETE',
    path: '/v1/orders/:id',
    summary: 'Delete a draft.',
    answer: Done,
  },
} as const satisfies Routes;

const WHY_NOT: Record<OrderStatus, string> = {
  draft: 'Cette course est un brouillon : confirmez-la d’abord.',
  confirmed: 'Cette course est déjà confirmée.',
  handed_pending: 'Cette course attend la réponse d’un partenaire.',
  handed_accepted: 'Cette course a été confiée à un partenaire.',
  handed_refused: 'Votre partenaire a refusé cette course : elle reste la vôtre.',
  done: 'Cette course est déjà terminée.',
  invoiced: 'Cette course est déjà facturée. Pour la corriger, émettez un avoir.',
  cancelled: 'Cette course a été annulée.',
};

export const orderProblems = {
  order_not_found: problemKind(404, 'Cette course n’existe pas, ou a été supprimée.'),
  order_status_forbids: problemKind(
    422,
    ({ orderStatus }: { orderStatus: OrderStatus }) => WHY_NOT[orderStatus],
  ),
  order_already_invoiced: problemKind(422, 'Cette course est déjà facturée.'),
  ride_not_done: problemKind(
    422,
    'Cette course n’a pas encore eu lieu : terminez-la avant de la facturer.',
  ),
  ride_before_booking: problemKind(
    422,
    'La prise en charge doit avoir lieu après la réservation : choisissez une heure plus tardive.',
  ),
  client_fixed_by_handover: problemKind(
    422,
    'Le client d’une course partagée avec un partenaire ne peut plus changer.',
  ),
  client_fixed_by_deposit: problemKind(
    422,
    'Un acompte a été facturé à ce client : annulez-le par un avoir avant de changer de client.',
  ),
  not_booked_ahead: problemKind(
    422,
    'Cette course a été saisie après son heure de départ : elle n’a pas de justificatif.',
  ),
  vtc_registration_missing: problemKind(
    422,
    'Indiquez votre numéro au registre des VTC : il est obligatoire sur le justificatif.',
  ),
};
