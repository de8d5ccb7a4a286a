import { isUnpaid } from '@vtc/core/documents/billing-document';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { documentMessage, reminderMessage } from '@vtc/core/sending/client-message';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../data/use-local-query';
import { CheckField } from '../../forms/choice-field';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Card, Rows } from '../../ui/card';
import { ConnectionRequired } from '../../ui/connection-required';
import { Loaded } from '../../ui/loaded';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { IS_FULLY_CREDITED, oldestInvoices } from '../invoices/queries';
import { useProfile } from '../profile/use-profile';
import { LinkSection } from './link-section';
import { MailingRow } from './mailing-row';
import { type Addressed, findAddressed } from './queries';
import { type MailingIntent, useMailingForm } from './use-mailing-form';
import { useMailings } from './use-mailings';

const TITLES = { document: 'Envoyer au client', reminder: 'Relancer le client' };

interface SendingProps extends Addressed {
  intent: MailingIntent;
  creditedInvoices: Invoice[];
}

function Sending({ intent, creditedInvoices, ...addressed }: SendingProps): ReactNode {
  const { purpose } = intent;
  const { document, client } = addressed;
  const profile = useProfile();
  const mailings = useMailings(document.id);
  const { form, send, isNewAddress } = useMailingForm(addressed, intent);

  function textWith(link?: string): string {
    const letterhead = { profile, language: client.language, link };
    return purpose === 'reminder' && isUnpaid(document)
      ? reminderMessage([document], letterhead).text
      : documentMessage(document, letterhead, creditedInvoices).text;
  }

  return (
    <FormScreen
      title={TITLES[purpose]}
      subtitle={`${document.number} · ${client.name}`}
      form={form}
      action={send}
      submitLabel="Envoyer l’e-mail"
    >
      <ConnectionRequired purpose="envoyer ce document" />
      <TextField
        control={form.control}
        name="recipient"
        kind="email"
        label="E-mail du client"
        hint="Le PDF est joint, et les réponses vous parviennent."
      />
      {isNewAddress && (
        <CheckField
          control={form.control}
          name="keepsRecipient"
          label="Retenir cette adresse"
          hint="Pour les prochaines factures de ce client."
        />
      )}
      <LinkSection {...addressed} textWith={textWith} />
      <Section title="Ce que lit le client">
        <Card>
          <Text selectable>{textWith()}</Text>
        </Card>
      </Section>
      {mailings.length > 0 && (
        <Section title="Envois précédents">
          <Rows>
            {mailings.map((mailing) => (
              <MailingRow key={mailing.id} mailing={mailing} />
            ))}
          </Rows>
        </Section>
      )}
    </FormScreen>
  );
}

export function SendingScreen({
  documentId,
  ...intent
}: MailingIntent & { documentId: Id }): ReactNode {
  const query = useLocalQuery(['addressed', documentId, intent.purpose], async (db) => {
    const addressed = await findAddressed(db, documentId);
    const creditedInvoices =
      intent.purpose === 'reminder' ? [] : await oldestInvoices(db, IS_FULLY_CREDITED);
    return addressed && { ...addressed, creditedInvoices };
  });
  return (
    <Loaded query={query} screenTitle={TITLES[intent.purpose]}>
      {(records) => <Sending {...records} intent={intent} />}
    </Loaded>
  );
}
