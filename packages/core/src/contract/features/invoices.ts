import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { CalendarDay } from '../../calendar/calendar-day';
import type { BuyerMention } from '../../clients/missing-mention';
import { Id } from '../../identifiers/id';
import { Invoice } from '../../invoices/invoice';
import { Cents } from '../../money/cents';
import { formatMoney } from '../../money/format-money';
import { Price } from '../../money/price';
import { PaymentMethod } from '../../payments/payment';
import { FREE_INVOICES_PER_MONTH } from '../../premium/free-tier';
import { LIMITS } from '../limits';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

export const NewInvoice = z.object({
  id: Id,
  orderIds: z
    .array(Id)
    .min(1, 'Choisissez au moins une course.')
    .max(LIMITS.ordersPerInvoice, `Une facture compte ${LIMITS.ordersPerInvoice} courses au plus.`)
    .refine((ids) => uniq(ids).length === ids.length, 'Une course figure deux fois.'),
  /** Issues the invoice as already paid, by this method. */
  paidWith: PaymentMethod.nullish(),
  /** The date of the `paidWith` payment. Defaults to today. */
  paidOn: CalendarDay.optional(),
  /** The total shown to the driver. If set, the request is refused when the server's differs. */
  expectedGross: Cents.optional(),
});
export type NewInvoice = z.infer<typeof NewInvoice>;

export type PaymentAtIssue = Pick<NewInvoice, 'paidWith' | 'paidOn'>;

export const NewDepositInvoice = NewInvoice.omit({ orderIds: true, expectedGross: true }).extend({
  orderId: Id,
  gross: Price,
});
export type NewDepositInvoice = z.infer<typeof NewDepositInvoice>;

export const invoiceRoutes = {
  issueInvoice: {
    method: 'POST',
    path: '/v1/invoices',
    summary:
      'Invoice orders of one client, less their deposits. Payments left on a fully credited invoice of these orders move to it.',
    body: NewInvoice,
    answer: Invoice,
  },
  getInvoice: {
    method: 'GET',
    path: '/v1/invoices/:id',
    summary: 'One invoice, with its balance and status.',
    answer: Invoice,
  },
  issueDepositInvoice: {
    method: 'POST',
    path: '/v1/deposit-invoices',
    summary: 'Invoice a deposit on an order. Its final invoice deducts it.',
    body: NewDepositInvoice,
    answer: Invoice,
  },
} as const satisfies Routes;

export const invoiceProblems = {
  client_incomplete: problemKind(422, ({ missing }: { missing: BuyerMention }) => {
    const mention = missing === 'siret' ? 'son SIRET' : 'son adresse';
    return `La facture d’une entreprise doit porter ${mention}\u00a0: complétez la fiche de ce client.`;
  }),
  invoice_not_found: problemKind(404, 'Cette facture n’existe pas.'),
  invoice_quota_reached: problemKind(
    402,
    `Vous avez émis vos ${FREE_INVOICES_PER_MONTH} factures gratuites ce mois-ci. Passez à Premium pour facturer sans limite.`,
  ),
  invoice_total_changed: problemKind(422, ({ gross }: { gross: Cents }) => {
    return `Le montant vient de changer\u00a0: il est de ${formatMoney(gross)}. Vérifiez-le, puis facturez de nouveau.`;
  }),
  orders_of_several_clients: problemKind(422, 'Une facture regroupe les courses d’un seul client.'),
  deposit_exceeds_price: problemKind(422, ({ limit }: { limit: Cents }) => {
    return `L’acompte ne peut pas dépasser ce qui reste à facturer, soit ${formatMoney(limit)} TTC.`;
  }),
  deposits_above_price: problemKind(422, ({ excess }: { excess: Cents }) => {
    return `Les acomptes sont trop élevés de ${formatMoney(excess)}. Émettez d’abord un avoir de ce montant sur la facture d’acompte.`;
  }),
  deposit_at_other_rate: problemKind(
    422,
    'L’acompte n’a pas les mêmes taux de TVA que cette facture. Annulez-le d’abord par un avoir : son paiement sera repris.',
  ),
  numbering_started: problemKind(
    422,
    'Vous avez déjà émis une facture\u00a0: le prochain numéro ne peut plus être modifié.',
  ),
};
