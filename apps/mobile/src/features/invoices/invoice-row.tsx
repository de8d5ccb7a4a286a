import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { cents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { invoiceBadge } from './invoice-badge';

export function InvoiceRow({
  invoice,
  hidesClient,
}: {
  invoice: Invoice;
  hidesClient?: boolean;
}): ReactNode {
  const { id, kind, number, clientName, issuedOn, dueOn, gross, balance } = invoice;
  const showsBalance = balance !== 0 && Math.abs(balance) < gross;
  const name = compact([number, kind === 'depositInvoice' && 'Acompte']).join(' · ');
  const date =
    balance > 0 ? `Échéance ${formatNumericDay(dueOn)}` : `Émise le ${formatNumericDay(issuedOn)}`;
  return (
    <Row
      title={hidesClient ? name : clientName}
      detail={hidesClient ? date : `${name}\n${date}`}
      trailing={
        <>
          <Amount amount={showsBalance ? cents(Math.abs(balance)) : gross} />
          {showsBalance && (
            <Text variant="small" color="muted" tabular>
              sur {formatMoney(gross)}
            </Text>
          )}
          <Badge {...invoiceBadge(invoice)} />
        </>
      }
      onPress={() => navigate('Invoice', { invoiceId: id })}
    />
  );
}
