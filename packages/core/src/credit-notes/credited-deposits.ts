import type { Invoice } from '../invoices/invoice';
import { isLiveDeposit, isLiveFinalInvoice, standingAfterCredit } from '../invoices/standing';
import type { Cents } from '../money/cents';
import { negated, sumByRate } from '../vat/vat-breakdown';
import type { CreditNote } from './credit-note';
import { creditableByRate, splitCredit } from './split-credit';

/** `orderInvoices` is every invoice of `invoice.orderIds`, before the credit of `gross` is applied. */
export function computeCreditedDeposits(
  invoice: Invoice,
  gross: Cents,
  orderInvoices: readonly Invoice[],
): CreditNote['creditedDeposits'] {
  if (invoice.kind === 'depositInvoice') {
    // A deposit that a final invoice has deducted is already counted in sales.
    return orderInvoices.some(isLiveFinalInvoice) ? [] : splitCredit(invoice, gross);
  }
  if (standingAfterCredit(invoice, gross).status !== 'credited_full') return [];
  return sumByRate(orderInvoices.filter(isLiveDeposit).flatMap(creditableByRate)).map(negated);
}
