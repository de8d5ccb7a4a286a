import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { Rows } from '../../ui/card';
import { Section } from '../../ui/section';
import { CreditNoteRow } from '../credit-notes/credit-note-row';
import { creditNotes } from '../credit-notes/tables';
import { InvoicePaymentRow } from '../payments/payment-row';
import { useInvoicePayments } from '../payments/use-invoice-payments';

export function InvoicePayments({ invoiceId }: { invoiceId: Id }): ReactNode {
  const payments = useInvoicePayments(invoiceId);
  if (payments.length === 0) return null;
  return (
    <Section title="Paiements">
      <Rows>
        {payments.map((payment) => (
          <InvoicePaymentRow key={payment.id} payment={payment} invoiceId={invoiceId} />
        ))}
      </Rows>
    </Section>
  );
}

export function InvoiceCreditNotes({ invoiceId }: { invoiceId: Id }): ReactNode {
  const { data: rows = [] } = useLocalQuery(['invoice-credit-notes', invoiceId], (db) =>
    db
      .select()
      .from(creditNotes)
      .where(eq(creditNotes.invoiceId, invoiceId))
      .orderBy(creditNotes.year, creditNotes.sequence),
  );
  if (rows.length === 0) return null;
  return (
    <Section title="Avoirs">
      <Rows>
        {rows.map(({ id, record }) => (
          <CreditNoteRow key={id} creditNote={record} hidesClient />
        ))}
      </Rows>
    </Section>
  );
}
