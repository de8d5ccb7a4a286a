import type { BookingOrder } from '@vtc/core/orders/order';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { Rows } from '../../ui/card';
import { Section } from '../../ui/section';
import { InvoiceRow } from './invoice-row';
import { invoiceCollection } from './tables';
import { useDeposits } from './use-left-to-bill';

/** A ride's deposits and final invoice, if it has any. */
export function OrderInvoices({ order }: { order: BookingOrder }): ReactNode {
  const deposits = useDeposits([order.id]) ?? [];
  const invoices = compact([...deposits, useRecord(invoiceCollection, order.invoiceId).data]);
  if (invoices.length === 0) return null;
  return (
    <Section title="Facturation">
      <Rows>
        {invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
      </Rows>
    </Section>
  );
}
