import { formatDay } from '@vtc/core/calendar/format-dates';
import type { Id } from '@vtc/core/identifiers/id';
import { type Cents, sumCents } from '@vtc/core/money/cents';
import type { Payment } from '@vtc/core/payments/payment';
import { PAYMENT_METHOD_LABELS } from '@vtc/core/payments/payment-method-labels';
import { countOf } from '@vtc/core/text/count-of';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';

function Movement({ amount }: { amount: Cents }): ReactNode {
  return (
    <>
      <Amount amount={amount} />
      {amount < 0 && <Badge label="Remboursé" tone="warning" />}
    </>
  );
}

/** For a list that is grouped by day. */
export function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { id, method, amount, allocations } = payment;
  const invoiceLabel =
    allocations.length === 1
      ? allocations[0]?.invoiceNumber
      : countOf(allocations.length, 'facture');
  return (
    <Row
      title={uniq(allocations.map(({ clientName }) => clientName)).join(', ')}
      detail={`${PAYMENT_METHOD_LABELS[method]}\n${invoiceLabel}`}
      trailing={<Movement amount={amount} />}
      onPress={() => navigate('Payment', { paymentId: id })}
    />
  );
}

/** The share of a payment that went to one invoice. */
export function InvoicePaymentRow({
  payment,
  invoiceId,
}: {
  payment: Payment;
  invoiceId: Id;
}): ReactNode {
  const shares = payment.allocations.filter((share) => share.invoiceId === invoiceId);
  return (
    <Row
      title={PAYMENT_METHOD_LABELS[payment.method]}
      detail={`Le ${formatDay(payment.paidOn)}`}
      trailing={<Movement amount={sumCents(shares, ({ amount }) => amount)} />}
      onPress={() => navigate('Payment', { paymentId: payment.id })}
    />
  );
}
