import type { Invoice } from '../invoices/invoice';
import type { Cents } from '../money/cents';
import type { TotalsAtRate } from '../money/totals';
import { sliceOf } from '../vat/vat-breakdown';

/**
 * The net and VAT, per rate, of money received on an invoice, or given back if negative. Payments
 * use the invoice up from its end and credits from its start, so once they meet, the VAT collected
 * is exactly the VAT invoiced less the VAT credited.
 */
export function splitPayment(
  { vatBreakdown, gross, paid }: Pick<Invoice, 'vatBreakdown' | 'gross' | 'paid'>,
  amount: Cents,
): TotalsAtRate[] {
  return sliceOf(vatBreakdown, { from: gross - paid - amount, to: gross - paid });
}
