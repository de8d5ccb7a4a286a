import { isSubset } from 'es-toolkit/array/isSubset';
import type { Id } from '../identifiers/id';
import type { Invoice } from '../invoices/invoice';
import { cents, sumCents } from '../money/cents';
import type { Payment } from './payment';
import { type PaymentDraft, reversalOf } from './payment-draft';

/**
 * Of the earlier invoices of its orders, those whose money goes to the replacement. One client's
 * money never pays for a ride that has been taken off their invoice and billed to another.
 */
export function paidInvoicesReplacedBy(
  replacement: Pick<Invoice, 'clientId' | 'orderIds'>,
  earlier: readonly Invoice[],
): Invoice[] {
  return earlier.filter(
    ({ status, paid, clientId, orderIds }) =>
      status === 'credited_full' &&
      paid > 0 &&
      (clientId === replacement.clientId || isSubset(replacement.orderIds, orderIds)),
  );
}

interface CarryOver {
  replaced: readonly Invoice[];
  replacement: Invoice;
  newId(): Id;
}

/**
 * The entries that move payments, oldest first, to a replacement until it is paid. The ledger is
 * append-only, so each is reversed and entered again, with its own date and method.
 */
export function carryOver(
  payments: readonly Payment[],
  { replaced, replacement, newId }: CarryOver,
): PaymentDraft[] {
  const held = new Map<Id, number>(replaced.map(({ id, paid }) => [id, paid]));
  let unpaid: number = replacement.balance;

  return payments.flatMap((payment) => {
    const kept = payment.allocations.map(({ invoiceId, amount }) => {
      const available = held.get(invoiceId) ?? 0;
      const moved = Math.min(amount, available, unpaid);
      held.set(invoiceId, available - moved);
      unpaid -= moved;
      return { invoiceId, amount: cents(amount - moved) };
    });
    const amount = cents(payment.amount - sumCents(kept, (each) => each.amount));
    if (amount === 0) return [];
    const allocations = [...kept, { invoiceId: replacement.id, amount }].filter(
      (each) => each.amount > 0,
    );
    return [reversalOf(payment, newId()), { ...payment, id: newId(), allocations }];
  });
}
