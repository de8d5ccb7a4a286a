import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';
import { CalendarDay } from '../../calendar/calendar-day';
import { formatDay } from '../../calendar/format-dates';
import { Id } from '../../identifiers/id';
import type { Cents } from '../../money/cents';
import { formatMoney } from '../../money/format-money';
import { Price } from '../../money/price';
import { Payment, PaymentMethod } from '../../payments/payment';
import { LIMITS } from '../limits';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

/** A payment or a refund. Amounts are positive in both. */
export const NewPayment = z.object({
  id: Id,
  paidOn: CalendarDay,
  method: PaymentMethod,
  allocations: z
    .array(z.object({ invoiceId: Id, amount: Price }))
    .min(1, 'Choisissez au moins une facture.')
    .max(
      LIMITS.invoicesPerPayment,
      `Un paiement règle ${LIMITS.invoicesPerPayment} factures au plus.`,
    )
    .refine(
      (allocations) => uniqBy(allocations, (each) => each.invoiceId).length === allocations.length,
      'Une facture figure deux fois.',
    ),
});
export type NewPayment = z.infer<typeof NewPayment>;

const LedgerCheck = z.object({
  /** How many entries were found intact, from the first on. */
  intactEntries: z.int(),
  /** What is wrong with the next one. `unchained` is a record that the ledger never received. */
  fault: z.enum(['altered', 'missing', 'unchained']).nullable(),
  /** The hash of the last intact entry, which vouches for all before it. */
  hash: z.string(),
});
export type LedgerCheck = z.infer<typeof LedgerCheck>;

export const paymentRoutes = {
  recordPayment: {
    method: 'POST',
    path: '/v1/payments',
    summary: 'Record money received, on one or several invoices.',
    body: NewPayment,
    answer: Payment,
  },
  recordRefund: {
    method: 'POST',
    path: '/v1/refunds',
    summary: 'Record money given back on invoices that were paid and then credited.',
    body: NewPayment,
    answer: Payment,
  },
  reversePayment: {
    method: 'POST',
    path: '/v1/payments/:id/reversal',
    summary: 'Undo a payment or a refund by an opposite entry, with the same payment date.',
    body: z.object({ id: Id }),
    answer: Payment,
  },
  checkLedger: {
    method: 'GET',
    path: '/v1/ledger/check',
    summary: 'Check the hash chain of the driver’s invoices, credit notes and payments.',
    isBulk: true,
    answer: LedgerCheck,
  },
} as const satisfies Routes;

interface InvoiceLimit {
  invoiceNumber: string;
  limit: Cents;
}

export const paymentProblems = {
  payment_not_found: problemKind(404, 'Ce paiement n’existe pas.'),
  payment_in_future: problemKind(422, ({ today }: { today: CalendarDay }) => {
    return `La date ne peut pas dépasser aujourd’hui, le ${formatDay(today)}.`;
  }),
  payment_exceeds_balance: problemKind(422, ({ invoiceNumber, limit }: InvoiceLimit) => {
    return `Le paiement ne peut pas dépasser ${formatMoney(limit)}, le reste dû sur la facture ${invoiceNumber}.`;
  }),
  refund_exceeds_overpayment: problemKind(422, ({ invoiceNumber, limit }: InvoiceLimit) => {
    return `Le remboursement ne peut pas dépasser ${formatMoney(limit)}, le trop-perçu sur la facture ${invoiceNumber}. Pour rembourser plus, émettez d’abord un avoir.`;
  }),
  payment_already_reversed: problemKind(422, 'Ce paiement est déjà annulé.'),
  payment_refunded: problemKind(
    422,
    'Ce paiement a été remboursé. Annulez d’abord le remboursement.',
  ),
};
