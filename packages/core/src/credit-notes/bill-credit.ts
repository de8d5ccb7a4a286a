import { err, ok, type Result } from 'neverthrow';
import { formatNumericDay } from '../calendar/format-dates';
import type { Refusal } from '../contract/problems';
import { sharedReference } from '../documents/bill-facts';
import { billOf, lumpSumBill } from '../invoices/bill';
import type { Bill, Invoice } from '../invoices/invoice';
import type { Cents } from '../money/cents';
import { creditable, splitCredit } from './split-credit';

/** A credit of the whole invoice repeats its lines; any other has one line per rate. */
export function billCredit(
  invoice: Invoice,
  gross: Cents,
): Result<Bill, Refusal<'credit_exceeds_invoice'>> {
  const limit = creditable(invoice);
  if (gross > limit || invoice.status === 'credited_full') {
    return err({ code: 'credit_exceeds_invoice', limit });
  }
  if (gross === invoice.gross) return ok(billOf(invoice.lines, invoice.vatBreakdown));
  return ok(
    lumpSumBill(splitCredit(invoice, gross), {
      kind: 'credit',
      servedOn: invoice.lines[0]?.servedOn ?? invoice.issuedOn,
      label: `Avoir sur la facture ${invoice.number} du ${formatNumericDay(invoice.issuedOn)}`,
      clientReference: sharedReference(invoice, 'clientReference'),
      orderNumber: sharedReference(invoice, 'orderNumber'),
    }),
  );
}
