import type { Id } from '../identifiers/id';
import { cents } from '../money/cents';
import type { Allocation, Payment } from './payment';

/** A ledger entry before it is numbered and split by rate. Its amounts are signed. */
export interface PaymentDraft
  extends Pick<Payment, 'id' | 'kind' | 'reversedId' | 'paidOn' | 'method'> {
  allocations: Pick<Allocation, 'invoiceId' | 'amount'>[];
}

/** It keeps the payment's date, so that the mistake leaves the period in which it was counted. */
export function reversalOf(payment: Payment, id: Id): PaymentDraft {
  return {
    id,
    kind: 'reversal',
    reversedId: payment.id,
    paidOn: payment.paidOn,
    method: payment.method,
    allocations: payment.allocations.map(({ invoiceId, amount }) => ({
      invoiceId,
      amount: cents(-amount),
    })),
  };
}
