import type { Invoice } from '../invoices/invoice';
import { type Cents, cents } from '../money/cents';
import type { TotalsAtRate } from '../money/totals';
import { sliceOf } from '../vat/vat-breakdown';

type Credited = Pick<Invoice, 'gross' | 'credited' | 'vatBreakdown'>;

/** The largest credit note that an invoice can still take, TTC. */
export function creditable({ gross, credited }: Pick<Invoice, 'gross' | 'credited'>): Cents {
  return cents(gross - credited);
}

/** Each credit starts where the last ended, so together they give back exactly the invoice's VAT. */
export function splitCredit({ vatBreakdown, credited }: Credited, gross: Cents): TotalsAtRate[] {
  return sliceOf(vatBreakdown, { from: credited, to: credited + gross });
}

export function creditableByRate(invoice: Credited): TotalsAtRate[] {
  return splitCredit(invoice, creditable(invoice));
}
