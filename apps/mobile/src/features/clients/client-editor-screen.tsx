import type { Client } from '@vtc/core/clients/client';
import { newClient } from '@vtc/core/clients/client';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecord } from '../../data/use-local-query';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { goBack, navigate, replaceScreen } from '../../navigation/navigate';
import type { PickedContact } from '../../ports/contacts';
import { usePorts } from '../../session/contexts';
import { Loaded } from '../../ui/loaded';
import { ContactButton } from './contact-button';
import { DuplicateNotice } from './duplicate-notice';
import { AddressFields, BillingFields, CategoryField } from './editor/client-fields';
import { SiretField } from './editor/siret-field';
import { useClientEditor } from './editor/use-client-editor';
import { VatNumberField } from './editor/vat-number-field';
import { clientCollection } from './tables';

const EDIT_TITLE = 'Modifier le client';

interface EditorProps {
  client: Client;
  isNew: boolean;
  onSaved(): void;
}

function Editor({ client, ...options }: EditorProps): ReactNode {
  const { form, register, save } = useClientEditor(client, options);
  const { control } = form;
  const { category, name, siret, phone, email } = useWatch({ control });
  const isCompany = category !== 'consumer';
  const copyContact = (contact: PickedContact): void =>
    form.reset({ ...form.getValues(), ...contact });

  return (
    <FormScreen title={options.isNew ? 'Nouveau client' : EDIT_TITLE} form={form} action={save}>
      <CategoryField />
      {options.isNew && !isCompany && <ContactButton onPick={copyContact} />}
      {category === 'frenchBusiness' && <SiretField register={register} />}
      <TextField
        control={control}
        name="name"
        label={isCompany ? 'Raison sociale' : 'Nom'}
        kind="name"
      />
      <DuplicateNotice
        typed={{ name, siret, phone, email }}
        ownId={client.id}
        actionLabel="Voir sa fiche"
        onPress={(clientId) => navigate('Client', { clientId })}
      />
      {isCompany && (
        <>
          <AddressFields />
          <VatNumberField />
          <TextField control={control} name="contactName" label="Nom du contact" kind="name" />
        </>
      )}
      <TextField control={control} name="phone" label="Téléphone" kind="phone" />
      <TextField control={control} name="email" label="E-mail" kind="email" />
      {!isCompany && <AddressFields />}
      <BillingFields />
    </FormScreen>
  );
}

function NewClientEditor({ companyId }: { companyId?: string }): ReactNode {
  const { newId } = usePorts();
  const [blank] = useState(() =>
    newClient({ id: companyId ?? newId(), type: companyId ? 'company' : 'private', name: '' }),
  );
  const showPage = (): void => replaceScreen('Client', { clientId: blank.id });
  return <Editor client={blank} isNew onSaved={companyId ? goBack : showPage} />;
}

interface ClientEditorScreenProps {
  /** Left out for a new client. */
  clientId?: string;
  /** From a form that awaits a new company under this id. */
  newCompanyId?: string;
}

export function ClientEditorScreen({ clientId, newCompanyId }: ClientEditorScreenProps): ReactNode {
  const query = useRecord(clientCollection, clientId);
  if (!clientId) return <NewClientEditor companyId={newCompanyId} />;
  return (
    <Loaded query={query} screenTitle={EDIT_TITLE}>
      {(client) => <Editor client={client} isNew={false} onSaved={goBack} />}
    </Loaded>
  );
}
