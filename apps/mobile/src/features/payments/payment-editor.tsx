import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { type Cents, cents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import { compact } from 'es-toolkit/array/compact';
import { type ReactNode, useState } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { DayField } from '../../forms/date-fields';
import { Field } from '../../forms/field';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Rows } from '../../ui/card';
import { ConnectionRequired } from '../../ui/connection-required';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { METHOD_OPTIONS } from './method-options';
import { type EntryKind, usePaymentForm } from './use-payment-form';

const WORDING = {
  payment: {
    title: 'Paiement reçu',
    noun: 'paiement',
    amount: 'Montant reçu',
    hint: 'Pour un paiement partiel, indiquez la somme reçue.',
  },
  refund: {
    title: 'Remboursement',
    noun: 'remboursement',
    amount: 'Montant remboursé',
    hint: 'Notez ici la somme que vous avez rendue au client.',
  },
};

function AllocationBadge({ allocated, balance }: { allocated?: Cents; balance: Cents }): ReactNode {
  if (!allocated) return <Badge tone="muted" label="Non réglée" />;
  if (allocated === balance) return <Badge tone="positive" label="Soldée" />;
  return <Badge tone="warning" label={`Reste\n${formatMoney(cents(balance - allocated))}`} />;
}

interface PaymentEditorProps {
  kind: EntryKind;
  /** Of one client, oldest first. */
  invoices: Invoice[];
}

export function PaymentEditor({ kind, invoices: current }: PaymentEditorProps): ReactNode {
  // As they were on opening: a second try after a lost reply must send the very same shares.
  const [invoices] = useState(current);
  const { form, record, allocations, toggle } = usePaymentForm(kind, invoices);
  const { control, formState, watch } = form;
  const { title, noun, amount, hint } = WORDING[kind];
  const isGrouped = invoices.length > 1;

  return (
    <FormScreen
      title={title}
      subtitle={compact([!isGrouped && invoices[0]?.number, invoices[0]?.clientName]).join(' · ')}
      form={form}
      action={record}
      submitLabel={`Enregistrer le ${noun}`}
    >
      <ConnectionRequired purpose={`enregistrer le ${noun}`} />
      {kind === 'refund' && invoices[0]?.status === 'credited_full' && (
        <Notice>
          Si vous refaites cette facture, ne remboursez pas encore&nbsp;: la somme reçue passera sur
          la nouvelle.
        </Notice>
      )}
      <TextField
        control={control}
        name="amount"
        kind="money"
        label={amount}
        hint={isGrouped ? 'Vérifiez sa répartition entre les factures.' : hint}
      />
      {isGrouped && (
        <Field label="Factures concernées" error={formState.errors.invoiceIds?.message}>
          <Rows>
            {invoices.map(({ id, number, dueOn, balance }) => (
              <Row
                key={id}
                title={number}
                detail={`Échéance ${formatNumericDay(dueOn)}`}
                trailing={
                  <>
                    <Amount amount={balance} />
                    <AllocationBadge
                      allocated={allocations.find(({ invoiceId }) => invoiceId === id)?.amount}
                      balance={balance}
                    />
                  </>
                }
                checked={watch('invoiceIds').includes(id)}
                onPress={() => toggle(id)}
              />
            ))}
          </Rows>
        </Field>
      )}
      <ChoiceField
        control={control}
        name="method"
        label="Moyen de paiement"
        options={METHOD_OPTIONS}
      />
      <DayField control={control} name="paidOn" label={`Date du ${noun}`} />
    </FormScreen>
  );
}
