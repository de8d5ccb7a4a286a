import type { Id } from '@vtc/core/identifiers/id';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { Loaded } from '../../ui/loaded';
import { invoiceCollection } from '../invoices/tables';
import { PaymentEditor } from './payment-editor';
import type { EntryKind } from './use-payment-form';

export function PaymentEditorScreen({
  invoiceId,
  kind,
}: {
  invoiceId: Id;
  kind: EntryKind;
}): ReactNode {
  return (
    <Loaded query={useRecord(invoiceCollection, invoiceId)} screenTitle="Paiement">
      {(invoice) => <PaymentEditor kind={kind} invoices={[invoice]} />}
    </Loaded>
  );
}
