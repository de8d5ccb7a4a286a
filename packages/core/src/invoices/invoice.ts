import { z } from 'zod';
import { CalendarDay } from '../calendar/calendar-day';
import { Instant } from '../calendar/instant';
import { Id } from '../identifiers/id';
import { Cents } from '../money/cents';
import { Totals, TotalsAtRate } from '../money/totals';
import { VatRate } from '../vat/vat-rate';

export const InvoiceLine = z.object({
  /**
   * `depositBilled` is the line of a deposit invoice, and `credit` that of a part credit. The final
   * invoice has a `depositDeducted` line, whose quantity is -1 and whose net is negative.
   */
  kind: z.enum([
    'transfer',
    'hourlyHire',
    'extra',
    'cancellationFee',
    'depositBilled',
    'depositDeducted',
    'credit',
  ]),
  orderId: Id.nullable(),
  servedOn: CalendarDay,
  /** « Transport de personnes du 07/01/2027 : Gare de Lyon – Orly » */
  label: z.string(),
  passengerName: z.string().nullable(),
  clientReference: z.string().nullable(),
  orderNumber: z.string().nullable(),
  quantity: z.number(),
  net: Cents,
  vatRate: VatRate,
});
export type InvoiceLine = z.infer<typeof InvoiceLine>;

/** Lines with the totals that they add up to. */
export const Bill = Totals.extend({
  lines: z.array(InvoiceLine),
  vatBreakdown: z.array(TotalsAtRate),
});
export type Bill = z.infer<typeof Bill>;

/** What invoices and credit notes have in common. None of it changes after issue. */
export const IssuedDocument = Bill.extend({
  id: Id,
  number: z.string(),
  /** Documents are ordered by `year` and `sequence`, never by the text of their number. */
  year: z.int(),
  sequence: z.int(),
  issuedAt: Instant,
  issuedOn: CalendarDay,
  retainUntil: CalendarDay,
  clientId: Id,
  clientName: z.string(),
  /** True if its VAT is due at issue, not at payment. A credit note inherits its invoice's value. */
  vatOnDebits: z.boolean(),
});
export type IssuedDocument = z.infer<typeof IssuedDocument>;

export const InvoiceStatus = z.enum([
  'issued',
  'paid',
  'overdue',
  'credited_partial',
  'credited_full',
]);
export type InvoiceStatus = z.infer<typeof InvoiceStatus>;

export const Invoice = IssuedDocument.extend({
  kind: z.enum(['invoice', 'depositInvoice']),
  orderIds: z.array(Id),
  dueOn: CalendarDay,
  credited: Cents,
  paid: Cents,
  /** `gross − credited − paid`. Below zero, the driver owes the client a refund. */
  balance: Cents,
  status: InvoiceStatus,
  overdue: z.boolean(),
});
export type Invoice = z.infer<typeof Invoice>;
