import { type Cents, cents } from '../money/cents';
import type { Invoice, InvoiceStatus } from './invoice';

type Figures = Pick<Invoice, 'gross' | 'credited' | 'paid' | 'overdue'>;

/** The only part of an invoice that changes after issue. */
export type Standing = Pick<Invoice, 'credited' | 'paid' | 'balance' | 'status' | 'overdue'>;

function statusOf({ gross, credited, paid, overdue }: Figures): InvoiceStatus {
  if (credited > 0) return credited === gross ? 'credited_full' : 'credited_partial';
  if (paid >= gross) return 'paid';
  return overdue ? 'overdue' : 'issued';
}

/** `overdue` is kept apart from the status, so a part-credited invoice is chased for what is left. */
export function standingOf(figures: Figures): Standing {
  const { gross, credited, paid, overdue } = figures;
  const balance = cents(gross - credited - paid);
  return { credited, paid, balance, status: statusOf(figures), overdue: overdue && balance > 0 };
}

export function standingAfterCredit(invoice: Figures, gross: Cents): Standing {
  const standing = standingOf({ ...invoice, credited: cents(invoice.credited + gross) });
  // An invoice that its deposits cover totals zero, so no figure shows that it has been cancelled.
  return invoice.gross === 0 ? { ...standing, status: 'credited_full' } : standing;
}

/** `amount` is negative for money given back. */
export function standingAfterPayment(invoice: Figures, amount: Cents): Standing {
  return standingOf({ ...invoice, paid: cents(invoice.paid + amount) });
}

export function isLiveDeposit({ kind, status }: Pick<Invoice, 'kind' | 'status'>): boolean {
  return kind === 'depositInvoice' && status !== 'credited_full';
}

export function isLiveFinalInvoice({ kind, status }: Pick<Invoice, 'kind' | 'status'>): boolean {
  return kind === 'invoice' && status !== 'credited_full';
}
