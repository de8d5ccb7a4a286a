import { formatDay } from '@vtc/core/calendar/format-dates';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { formatMoney } from '@vtc/core/money/format-money';
import { refundable } from '@vtc/core/payments/payment-limits';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { PaidCopyButton } from '../documents/paid-copy-button';
import { orderCollection } from '../orders/tables';
import { invoiceBadge } from './invoice-badge';

function describeBalance(invoice: Invoice, canInvoiceAgain: boolean): string | null {
  const { balance, gross, dueOn, overdue } = invoice;
  if (balance === 0) return null;
  if (balance < 0) {
    const carryOverHint = canInvoiceAgain ? ', ou à reporter en refacturant la course' : '';
    return `${formatMoney(refundable(invoice))} à rembourser${carryOverHint}`;
  }
  const deadline = `${overdue ? 'Échue depuis le' : 'Échéance le'} ${formatDay(dueOn)}`;
  return balance === gross
    ? deadline
    : `Reste dû sur un total de ${formatMoney(gross)}\n${deadline}`;
}

export function InvoiceSign({ invoice }: { invoice: Invoice }): ReactNode {
  const { id: invoiceId, clientName, gross, balance, status, orderIds } = invoice;
  const order = useRecord(orderCollection, status === 'credited_full' ? orderIds[0] : null).data;
  const balanceText = describeBalance(invoice, order?.invoiceId === null);
  return (
    <Sign>
      <Stack gap="xs">
        <Text variant="strong">{clientName}</Text>
        <Inline spread wrap>
          <Amount amount={balance > 0 ? balance : gross} variant="display" />
          <Badge {...invoiceBadge(invoice)} />
        </Inline>
        {balanceText && (
          <Text variant="caption" color="muted">
            {balanceText}
          </Text>
        )}
      </Stack>
      {balance > 0 && (
        <Button
          label="Marquer payée"
          onPress={() => navigate('PaymentEditor', { invoiceId, kind: 'payment' })}
        />
      )}
      {balance < 0 && (
        <Button
          label="Rembourser"
          onPress={() => navigate('PaymentEditor', { invoiceId, kind: 'refund' })}
        />
      )}
      {status === 'paid' && <PaidCopyButton invoice={invoice} />}
    </Sign>
  );
}
