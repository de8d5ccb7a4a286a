import { priceOrder } from '@vtc/core/invoices/bill-orders';
import type { InvoiceLine } from '@vtc/core/invoices/invoice';
import type { BookingOrder } from '@vtc/core/orders/order';
import { allows } from '@vtc/core/orders/order-life';
import { formatRate } from '@vtc/core/vat/vat-rate';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { AmountRow } from '../../ui/fact';
import { Stack } from '../../ui/layout';
import { useDeposits } from '../invoices/use-left-to-bill';
import { useProfile } from '../profile/use-profile';
import { QuickExtras } from './quick-extras';

const SHORT_LABELS: Partial<Record<InvoiceLine['kind'], string>> = {
  transfer: 'Course',
  hourlyHire: 'Mise à disposition',
  cancellationFee: 'Frais d’annulation',
};

export function OrderPrice({ order }: { order: BookingOrder }): ReactNode {
  const deposits = useDeposits([order.id]) ?? [];
  const { lines, vatBreakdown, vat, gross } = priceOrder(order, useProfile(), deposits);
  const rows = [
    ...lines.map(({ kind, label, net }) => ({
      label: `${SHORT_LABELS[kind] ?? label}${vat > 0 ? ' HT' : ''}`,
      amount: net,
    })),
    ...vatBreakdown
      .filter((part) => part.vat > 0)
      .map((part) => ({ label: `TVA ${formatRate(part.vatRate)}`, amount: part.vat })),
  ].map((row, position) => ({ ...row, position }));

  return (
    <Card>
      <Stack gap="xs">
        {rows.map(({ position, ...row }) => (
          <AmountRow key={position} {...row} />
        ))}
        <AmountRow label={vat > 0 ? 'Total TTC' : 'Total'} amount={gross} isTotal />
      </Stack>
      {allows(order, 'complete') && <QuickExtras order={order} />}
    </Card>
  );
}
