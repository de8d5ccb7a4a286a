import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { Instant } from '../calendar/instant';
import { Id } from '../identifiers/id';
import { Cents } from '../money/cents';
import { TotalsAtRate } from '../money/totals';

export const PaymentMethod = z.enum(
  ['card', 'cash', 'transfer', 'cheque'],
  'Choisissez un moyen de paiement.',
);
export type PaymentMethod = z.infer<typeof PaymentMethod>;

/** The part of a payment that settles one invoice. */
export const Allocation = z.object({
  invoiceId: Id,
  invoiceNumber: z.string(),
  clientId: Id,
  clientName: z.string(),
  amount: Cents,
  /** `amount`, split by the invoice's rates: VAT on services falls due when it is collected. */
  vatBreakdown: z.array(TotalsAtRate),
  /** Copied from the invoice. If true, this VAT was already due when the invoice was issued. */
  vatOnDebits: z.boolean(),
});
export type Allocation = z.infer<typeof Allocation>;

/**
 * One entry of the driver's append-only ledger. Amounts are signed, so money collected over any
 * period is the plain sum of its entries: a refund is negative, and a reversal mirrors what it undoes.
 */
export const Payment = z.object({
  id: Id,
  sequence: z.int(),
  kind: z.enum(['payment', 'refund', 'reversal']),
  reversedId: Id.nullable(),
  recordedAt: Instant,
  paidOn: CalendarDay,
  method: PaymentMethod,
  amount: Cents,
  allocations: z.array(Allocation),
});
export type Payment = z.infer<typeof Payment>;
