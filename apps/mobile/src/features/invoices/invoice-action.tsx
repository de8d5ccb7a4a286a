import { invoiceRoutes } from '@vtc/core/contract/features/invoices';
import type { Invoice } from '@vtc/core/invoices/invoice';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { ProblemNotice } from '../../ui/notice';
import { IssueControls, type PaidWith } from './issue-controls';
import { useLeftToBill } from './use-left-to-bill';

interface InvoiceOrdersProps {
  /** Of one client. */
  orders: BookingOrder[];
  isBrief?: boolean;
  onIssued(invoice: Invoice): void;
}

export function InvoiceOrders({ orders, isBrief, onIssued }: InvoiceOrdersProps): ReactNode {
  const bill = useLeftToBill(orders);
  const expectedGross = bill?.unwrapOr(undefined)?.gross;
  const issue = useServerAction(
    invoiceRoutes.issueInvoice,
    (paidWith: PaidWith, id) => ({
      body: { id, orderIds: orders.map((order) => order.id), paidWith, expectedGross },
    }),
    { onDone: onIssued },
  );

  if (!bill) return null;
  if (bill.isErr()) return <ProblemNotice problem={bill.error} />;
  return (
    <IssueControls
      label="Facturer"
      bill={bill.value}
      clientId={orders[0]?.clientId}
      action={issue}
      isBrief={isBrief}
    />
  );
}

interface InvoiceActionProps {
  order: BookingOrder;
  /** For a card, which has no room for the choice of payment. */
  isBrief?: boolean;
}

/** « Facturer », for one ride. It opens the invoice. */
export function InvoiceAction({ order, isBrief }: InvoiceActionProps): ReactNode {
  return (
    <InvoiceOrders
      key={order.id}
      orders={[order]}
      isBrief={isBrief}
      onIssued={({ id }) => navigate('Invoice', { invoiceId: id })}
    />
  );
}
