import { err, ok, type Result } from 'neverthrow';
import type { Refusal } from '../contract/problems';
import type { Invoice } from '../invoices/invoice';
import { type Cents, cents } from '../money/cents';
import type { Payment } from './payment';

/** What the client still owes. */
export function payable({ balance }: Pick<Invoice, 'balance'>): Cents {
  return cents(Math.max(balance, 0));
}

/** What the driver owes back, after crediting an invoice that was already paid. */
export function refundable({ balance }: Pick<Invoice, 'balance'>): Cents {
  return cents(Math.max(-balance, 0));
}

export type OverLimit = Refusal<
  'payment_exceeds_balance' | 'refund_exceeds_overpayment' | 'payment_refunded'
>;

/** Whether an entry of this kind may put a signed `amount` on the invoice. */
export function checkAllocation(
  kind: Payment['kind'],
  invoice: Invoice,
  amount: Cents,
): Result<void, OverLimit> {
  const invoiceNumber = invoice.number;
  if (kind === 'payment' && amount > payable(invoice)) {
    return err({ code: 'payment_exceeds_balance', invoiceNumber, limit: payable(invoice) });
  }
  if (kind === 'refund' && -amount > refundable(invoice)) {
    return err({ code: 'refund_exceeds_overpayment', invoiceNumber, limit: refundable(invoice) });
  }
  return invoice.paid + amount < 0 ? err({ code: 'payment_refunded' }) : ok();
}
