import { z } from 'zod';
import { Id } from '../identifiers/id';
import { IssuedDocument } from '../invoices/invoice';
import { TotalsAtRate } from '../money/totals';

/** Its amounts are positive: they are what the client is given back. */
export const CreditNote = IssuedDocument.extend({
  invoiceId: Id,
  invoiceNumber: z.string(),
  reason: z.string(),
  /**
   * The part of this credit that reduces outstanding deposits, not sales. Negative when it cancels
   * a final invoice, whose deposits are then outstanding again.
   */
  creditedDeposits: z.array(TotalsAtRate),
});
export type CreditNote = z.infer<typeof CreditNote>;
