import { billingEmailOf } from '@vtc/core/clients/billing-email';
import { routes } from '@vtc/core/contract/routes';
import { Email } from '@vtc/core/identifiers/email';
import type { MailingPurpose } from '@vtc/core/sending/mailing';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { type ServerAction, useServerAction } from '../../data/use-server-action';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import type { Addressed } from './queries';

const MailingForm = z.object({ recipient: Email, keepsRecipient: z.boolean() });
type MailingForm = z.infer<typeof MailingForm>;

export interface MailingIntent {
  purpose: MailingPurpose;
  /** After a refusal, the new address replaces the client’s unless the driver says otherwise. */
  correctsAddress?: boolean;
}

interface MailingEditor {
  form: DraftForm<z.input<typeof MailingForm>, MailingForm>;
  send: ServerAction<MailingForm>;
  isNewAddress: boolean;
}

export function useMailingForm(
  { document, client }: Addressed,
  { purpose, correctsAddress = false }: MailingIntent,
): MailingEditor {
  const known = billingEmailOf(client) ?? '';
  const form = useDraftForm(`mailing.${document.id}`, MailingForm, {
    recipient: known,
    keepsRecipient: correctsAddress || !known,
  });
  const send = useServerAction(
    routes.createMailing,
    (values: MailingForm, id) => ({ body: { ...values, id, documentId: document.id, purpose } }),
    {
      onDone: form.draft.forget,
      navigateOnDone: goBack,
    },
  );
  const typed = useWatch({ control: form.control, name: 'recipient' });
  return { form, send, isNewAddress: typed !== '' && typed !== known };
}
