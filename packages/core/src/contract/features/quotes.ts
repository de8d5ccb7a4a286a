import { z } from 'zod';
import { Id } from '../../identifiers/id';
import { BookingOrder } from '../../orders/order';
import { NewQuote } from '../../quotes/new-quote';
import { Quote } from '../../quotes/quote';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

export const quoteRoutes = {
  issueQuote: {
    method: 'POST',
    path: '/v1/quotes',
    summary: 'Number and freeze a quote for a future ride.',
    body: NewQuote,
    answer: Quote,
  },
  acceptQuote: {
    method: 'POST',
    path: '/v1/quotes/:id/accept',
    summary: 'Book the quoted ride. A quote already accepted answers with the order that it made.',
    body: z.object({ orderId: Id }),
    answer: BookingOrder,
  },
  declineQuote: {
    method: 'POST',
    path: '/v1/quotes/:id/decline',
    summary: 'Note that the client has declined a quote.',
    answer: Quote,
  },
} as const satisfies Routes;

export const quoteProblems = {
  quote_not_found: problemKind(404, 'Ce devis est introuvable.'),
  quoted_ride_is_past: problemKind(
    422,
    'Un devis porte sur une course à venir\u00a0: choisissez une date plus tardive.',
  ),
  quote_expired: problemKind(422, 'Ce devis a expiré\u00a0: refaites-le pour réserver la course.'),
  quote_already_accepted: problemKind(
    422,
    'Ce devis est déjà accepté. Si le client renonce, annulez la course.',
  ),
};
