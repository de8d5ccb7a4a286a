import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { NewPayment } from '@vtc/core/contract/features/payments';
import { toProblem } from '@vtc/core/contract/problems';
import { Id } from '@vtc/core/identifiers/id';
import { type Cents, cents, sumCents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import { Price } from '@vtc/core/money/price';
import type { PaymentMethod } from '@vtc/core/payments/payment';
import { z } from 'zod';
import { typedAmount } from '../../forms/typed-values';

export interface TypedPayment {
  invoiceIds: Id[];
  amount: string;
  /** The last `amount` that the app filled in. It is a form value so that a draft saves it. */
  proposedAmount: string;
  paidOn: string;
  method: PaymentMethod;
}

export type CheckedPayment = Omit<NewPayment, 'id'>;

/** An amount for each invoice. */
export type Shares = NewPayment['allocations'];

export const totalOf = (shares: Shares): Cents => sumCents(shares, ({ amount }) => amount);

export const amongInvoices = (shares: Shares, invoiceIds: Id[]): Shares =>
  shares.filter(({ invoiceId }) => invoiceIds.includes(invoiceId));

/**
 * An amount equal to one of `dues` pays that invoice. Any other goes to the oldest first (Code
 * civil, article 1342-10).
 */
export function allocatePayment(received: Cents, dues: Shares): Shares {
  const exactMatch = dues.find(({ amount }) => amount === received);
  if (exactMatch) return [exactMatch];
  let left: number = received;
  return dues.flatMap((due) => {
    const amount = cents(Math.min(due.amount, left));
    left -= amount;
    return amount > 0 ? { ...due, amount } : [];
  });
}

/** The form of a payment or a refund. `dues` is the most that each invoice takes, oldest first. */
export function typedPayment(
  dues: Shares,
  today: CalendarDay,
): z.ZodType<CheckedPayment, TypedPayment> {
  const inFuture = toProblem({ code: 'payment_in_future', today }).detail;
  return z
    .object({
      invoiceIds: z.array(Id).min(1, 'Choisissez au moins une facture.'),
      amount: typedAmount(Price),
      proposedAmount: z.string(),
      paidOn: NewPayment.shape.paidOn.refine((day) => day <= today, inFuture),
      method: NewPayment.shape.method,
    })
    .transform(({ invoiceIds, amount, paidOn, method }, check) => {
      const chosen = amongInvoices(dues, invoiceIds);
      if (amount > totalOf(chosen)) {
        const limit = formatMoney(totalOf(chosen));
        const message =
          chosen.length < dues.length
            ? `Les factures cochées totalisent ${limit}\u00a0: cochez-en une autre, ou corrigez le montant.`
            : `Le montant ne peut pas dépasser ${limit}.`;
        check.addIssue({ code: 'custom', path: ['amount'], message });
      }
      return { paidOn, method, allocations: allocatePayment(amount, chosen) };
    });
}
