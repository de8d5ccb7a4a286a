import { z } from 'zod';
import { CreditNote } from '../../credit-notes/credit-note';
import { Id } from '../../identifiers/id';
import type { Cents } from '../../money/cents';
import { formatMoney } from '../../money/format-money';
import { Price } from '../../money/price';
import { line } from '../../text/text-fields';
import { LIMITS } from '../limits';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

/** `id` is that of the credit note to issue. */
export const Correction = z.object({
  id: Id,
  reason: line(LIMITS.notes, 'Indiquez le motif de l’avoir.'),
});
export type Correction = z.infer<typeof Correction>;

export const NewCreditNote = Correction.extend({ invoiceId: Id, gross: Price });
export type NewCreditNote = z.infer<typeof NewCreditNote>;

export const creditNoteRoutes = {
  issueCreditNote: {
    method: 'POST',
    path: '/v1/credit-notes',
    summary: 'Credit an invoice, whole or in part. A fully credited invoice frees its orders.',
    body: NewCreditNote,
    answer: CreditNote,
  },
  correctInvoice: {
    method: 'POST',
    path: '/v1/invoices/:id/correction',
    summary: 'Credit all that is left of an invoice, so that its orders can be invoiced again.',
    body: Correction,
    answer: CreditNote,
  },
} as const satisfies Routes;

export const creditNoteProblems = {
  credit_exceeds_invoice: problemKind(422, ({ limit }: { limit: Cents }) =>
    limit > 0
      ? `L’avoir ne peut pas dépasser ${formatMoney(limit)} TTC.`
      : `Cette facture est déjà annulée par avoir\u00a0: il reste ${formatMoney(limit)} à créditer.`,
  ),
  deposit_already_deducted: problemKind(422, ({ invoiceNumber }: { invoiceNumber: string }) => {
    return `Cet acompte est déjà déduit de la facture ${invoiceNumber}. Corrigez d’abord celle-ci.`;
  }),
};
