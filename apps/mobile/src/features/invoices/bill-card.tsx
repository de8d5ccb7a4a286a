import { chargesVat } from '@vtc/core/documents/legal-mentions';
import type { Bill, InvoiceLine } from '@vtc/core/invoices/invoice';
import { formatMoney } from '@vtc/core/money/format-money';
import { countOf } from '@vtc/core/text/count-of';
import { formatRate } from '@vtc/core/vat/vat-rate';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Amount } from '../../ui/amount';
import { Card } from '../../ui/card';
import { AmountRow } from '../../ui/fact';
import { Fold } from '../../ui/fold';
import { Inline, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

const MOST_LINES_UNFOLDED = 6;

const hasSeveralRates = ({ vatBreakdown }: Bill): boolean => vatBreakdown.length > 1;

function Line({ line, showsRate }: { line: InvoiceLine; showsRate: boolean }): ReactNode {
  const { label, quantity, passengerName, clientReference, vatRate, net } = line;
  const details = compact([
    Math.abs(quantity) !== 1 && `Quantité\u00a0: ${String(quantity).replace('.', ',')}`,
    passengerName,
    clientReference && `Réf.\u00a0${clientReference}`,
    showsRate && `TVA ${formatRate(vatRate)}`,
  ]);
  return (
    <Inline align="flex-start" gap="md">
      <Stack gap="none" grow>
        <Text variant="caption">{label}</Text>
        {details.length > 0 && (
          <Text variant="caption" color="muted">
            {details.join(' · ')}
          </Text>
        )}
      </Stack>
      <Amount amount={net} variant="label" />
    </Inline>
  );
}

function Lines({ bill }: { bill: Bill }): ReactNode {
  const lines = [...bill.lines.entries()].map(([position, line]) => (
    <Line key={position} line={line} showsRate={hasSeveralRates(bill)} />
  ));
  if (lines.length <= MOST_LINES_UNFOLDED) return lines;
  return <Fold title={`Détail des ${countOf(lines.length, 'ligne')}`}>{lines}</Fold>;
}

/** Under the franchise there is one total, and no word of HT or TTC. */
export function BillTotals({ bill }: { bill: Bill }): ReactNode {
  if (!chargesVat(bill)) return <AmountRow label="Total" amount={bill.gross} isTotal />;
  return (
    <Stack gap="xs">
      <AmountRow label="Total HT" amount={bill.net} />
      {bill.vatBreakdown.map(({ vatRate, net, vat }) => {
        const base = hasSeveralRates(bill) ? ` sur ${formatMoney(net)}` : '';
        return <AmountRow key={vatRate} label={`TVA ${formatRate(vatRate)}${base}`} amount={vat} />;
      })}
      <AmountRow label="Total TTC" amount={bill.gross} isTotal />
    </Stack>
  );
}

export function BillCard({ bill }: { bill: Bill }): ReactNode {
  return (
    <Card>
      <Lines bill={bill} />
      <View style={{ height: 1, backgroundColor: useColors().rule }} />
      <BillTotals bill={bill} />
    </Card>
  );
}
