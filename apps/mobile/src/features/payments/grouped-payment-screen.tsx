import { LIMITS } from '@vtc/core/contract/limits';
import type { Id } from '@vtc/core/identifiers/id';
import { and } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { Loaded } from '../../ui/loaded';
import { INVOICE_FILTERS, isOfClient, oldestInvoices } from '../invoices/queries';
import { PaymentEditor } from './payment-editor';

/** One payment over any of a client's unpaid invoices. */
export function GroupedPaymentScreen({ clientId }: { clientId: Id }): ReactNode {
  const unpaid = useLocalQuery(['unpaid-invoices', clientId], (db) =>
    oldestInvoices(
      db,
      and(isOfClient(clientId), INVOICE_FILTERS.toBePaid),
      LIMITS.invoicesPerPayment,
    ),
  );
  return (
    <Loaded query={unpaid} screenTitle="Paiement">
      {(invoices) => <PaymentEditor kind="payment" invoices={invoices} />}
    </Loaded>
  );
}
