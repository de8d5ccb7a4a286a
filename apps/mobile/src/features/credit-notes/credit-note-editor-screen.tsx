import { creditable } from '@vtc/core/credit-notes/split-credit';
import { chargesVat } from '@vtc/core/documents/legal-mentions';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import type { Cents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Card } from '../../ui/card';
import { ConnectionRequired } from '../../ui/connection-required';
import { Loaded } from '../../ui/loaded';
import { Text } from '../../ui/text';
import { BillTotals } from '../invoices/bill-card';
import { invoiceCollection } from '../invoices/tables';
import { ReasonField } from './reason-field';
import { useCreditNoteForm } from './use-credit-note-form';

const TITLE = 'Nouvel avoir';
const USUAL_REASONS = ['Geste commercial', 'Course annulée', 'Erreur de prix', 'Retard'];

function CreditNoteEditor({ invoice, gross }: { invoice: Invoice; gross?: Cents }): ReactNode {
  const { form, preview, issue } = useCreditNoteForm(invoice, gross);
  return (
    <FormScreen
      title={TITLE}
      subtitle={`${invoice.number} · ${invoice.clientName}`}
      form={form}
      action={issue}
      submitLabel="Émettre l’avoir"
    >
      <ConnectionRequired purpose="numéroter l’avoir" />
      <TextField
        control={form.control}
        name="credit"
        kind="money"
        label={chargesVat(invoice) ? 'Montant TTC' : 'Montant'}
        hint={`Le maximum, ${formatMoney(creditable(invoice))}, annule la facture.`}
      />
      <ReasonField suggestions={USUAL_REASONS} />
      {preview && (
        <Card>
          <BillTotals bill={preview} />
        </Card>
      )}
      <Text variant="caption" color="muted">
        Une fois émis, l’avoir est définitif.
      </Text>
    </FormScreen>
  );
}

/** `gross` prefills the amount. The default is all that is left to credit. */
export function CreditNoteEditorScreen({
  invoiceId,
  gross,
}: {
  invoiceId: Id;
  gross?: Cents;
}): ReactNode {
  return (
    <Loaded query={useRecord(invoiceCollection, invoiceId)} screenTitle={TITLE}>
      {(invoice) => <CreditNoteEditor invoice={invoice} gross={gross} />}
    </Loaded>
  );
}
