import type { Id } from '@vtc/core/identifiers/id';
import type { Payment } from '@vtc/core/payments/payment';
import { useLocalQuery } from '../../data/use-local-query';
import { paymentsOfInvoice } from './queries';

/** Latest first, without reversed entries. Empty while the query is pending. */
export function useInvoicePayments(invoiceId: Id): Payment[] {
  const { data: rows = [] } = useLocalQuery(['invoice-payments', invoiceId], (db) =>
    paymentsOfInvoice(db, invoiceId),
  );
  return rows.map(({ payment }) => payment);
}
