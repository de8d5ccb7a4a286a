import { invoiceRoutes, type PaymentAtIssue } from '@vtc/core/contract/features/invoices';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { type Cents, cents, sumCents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { Notice, ProblemNotice } from '../../ui/notice';
import { DepositMismatchNotice } from './deposit-mismatch-notice';
import { IssueControls } from './issue-controls';
import { type CarriedAmount, useCarriedAmount } from './use-carried-amount';
import { useDeposits, useLeftToBill } from './use-left-to-bill';

interface InvoiceOrdersProps {
  /** Of one client. */
  orders: BookingOrder[];
  isBrief?: boolean;
  openInvoice(invoice: Invoice): void;
}

function describeCarriedAmount({ amount, coversOtherRides }: CarriedAmount, gross: Cents): string {
  const receivedText = `${formatMoney(amount)} déjà reçus`;
  if (amount <= gross) return `${receivedText} passent sur cette facture.`;
  const purpose = coversOtherRides
    ? 'pour les autres courses à refacturer, ou sinon à rembourser'
    : 'à rembourser';
  return `${receivedText}\u00a0: il restera ${formatMoney(cents(amount - gross))} ${purpose}.`;
}

export function InvoiceOrders({ orders, isBrief, openInvoice }: InvoiceOrdersProps): ReactNode {
  const bill = useLeftToBill(orders);
  const carried = useCarriedAmount(orders);
  const deposits = useDeposits(orders.map(({ id }) => id)) ?? [];
  const unpaidDeposits = sumCents(deposits, ({ balance }) => cents(Math.max(balance, 0)));
  const expectedGross = bill?.unwrapOr(undefined)?.gross;
  const issue = useServerAction(
    invoiceRoutes.issueInvoice,
    (payment: PaymentAtIssue, id) => ({
      body: { id, orderIds: orders.map((order) => order.id), ...payment, expectedGross },
    }),
    { navigateOnDone: openInvoice },
  );

  if (!bill || !carried) return null;
  if (bill.isErr() && orders.length === 1)
    return <DepositMismatchNotice problem={bill.error} deposits={deposits} />;
  if (bill.isErr()) return <ProblemNotice problem={bill.error} />;
  const { gross, lines } = bill.value;
  return (
    <>
      {carried.amount > 0 && <Notice>{describeCarriedAmount(carried, gross)}</Notice>}
      {unpaidDeposits > 0 && (
        <Notice tone="warning">{`${formatMoney(unpaidDeposits)} d’acompte restent à encaisser.`}</Notice>
      )}
      <IssueControls
        label="Facturer"
        bill={bill.value}
        clientId={orders[0]?.clientId}
        action={issue}
        rideDay={orders.length === 1 ? lines[0]?.servedOn : undefined}
        hidesPaymentChoice={isBrief || carried.amount >= gross}
      />
    </>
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
      openInvoice={({ id }) => navigate('Invoice', { invoiceId: id })}
    />
  );
}
