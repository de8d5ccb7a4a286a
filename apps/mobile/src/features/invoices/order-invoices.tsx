import { isLiveDeposit } from '@vtc/core/invoices/standing';
import type { BookingOrder } from '@vtc/core/orders/order';
import { isOwnToBill } from '@vtc/core/orders/order-life';
import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { hasPrice } from '../orders/rides';
import { InvoiceRow } from './invoice-row';
import { invoiceCollection } from './tables';
import { useDeposits } from './use-left-to-bill';

/** Shown if `order` is cancelled with a null `cancellationFee` and has a live deposit invoice. */
export function CancelledDepositNotice({ order }: { order: BookingOrder }): ReactNode {
  const deposit = useDeposits([order.id])?.find(isLiveDeposit);
  if (!deposit || hasPrice(order)) return null;
  const openCreditNoteEditor = (): void => navigate('CreditNoteEditor', { invoiceId: deposit.id });
  const feeAdvice = isOwnToBill(order)
    ? ', ou indiquez des frais d’annulation pour garder l’acompte'
    : '';
  return (
    <Notice tone="warning" action={{ label: 'Émettre un avoir', onPress: openCreditNoteEditor }}>
      {`La facture d’acompte ${deposit.number} reste valable. Annulez-la par un avoir${feeAdvice}.`}
    </Notice>
  );
}

/** A ride's deposits and final invoice, if it has any. */
export function OrderInvoices({ order }: { order: BookingOrder }): ReactNode {
  const deposits = useDeposits([order.id]) ?? [];
  const invoices = compact([...deposits, useRecord(invoiceCollection, order.invoiceId).data]);
  if (invoices.length === 0) return null;
  return (
    <Section title="Facturation">
      <Rows>
        {invoices.map((invoice) => (
          <InvoiceRow key={invoice.id} invoice={invoice} hidesClient />
        ))}
      </Rows>
    </Section>
  );
}
