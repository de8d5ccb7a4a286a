import { formatDay } from '@vtc/core/calendar/format-dates';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { formatMoney } from '@vtc/core/money/format-money';
import { refundable } from '@vtc/core/payments/payment-limits';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { invoiceBadge } from './invoice-badge';

function standingInWords(invoice: Invoice): string | null {
  const { balance, gross, dueOn, overdue, status } = invoice;
  if (balance === 0) return null;
  if (balance < 0) {
    const carried = status === 'credited_full' ? ', ou à reporter en refacturant la course' : '';
    return `${formatMoney(refundable(invoice))} à rembourser${carried}`;
  }
  const deadline = `${overdue ? 'Échue depuis le' : 'Échéance le'} ${formatDay(dueOn)}`;
  return balance === gross ? deadline : `Reste dû\u00a0: ${formatMoney(balance)}\n${deadline}`;
}

export function InvoiceSign({ invoice }: { invoice: Invoice }): ReactNode {
  const { id: invoiceId, clientName, gross, balance } = invoice;
  const standing = standingInWords(invoice);
  return (
    <Sign>
      <Stack gap="xs">
        <Text variant="strong">{clientName}</Text>
        <Inline spread wrap>
          <Amount amount={gross} variant="display" />
          <Badge {...invoiceBadge(invoice)} />
        </Inline>
        {standing && (
          <Text variant="caption" color="muted">
            {standing}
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
    </Sign>
  );
}
