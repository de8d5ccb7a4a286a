import { NewClient } from '@vtc/core/clients/client';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useSave } from '../../data/use-save';
import { DraftNotice } from '../../forms/draft-notice';
import { TextField } from '../../forms/text-field';
import { useDraftForm } from '../../forms/use-draft-form';
import { usePorts } from '../../session/contexts';
import { Button } from '../../ui/button';
import { ProblemNotice } from '../../ui/notice';
import { createClientCommand } from './commands';
import { ContactButton } from './contact-button';
import { DuplicateNotice } from './duplicate-notice';

const QuickClient = NewClient.pick({ name: true, phone: true, email: true });

interface QuickClientFormProps {
  onPick(clientId: string): void;
  onCompany(): void;
}

/** A person in two fields, without leaving the ride. */
export function QuickClientForm({ onPick, onCompany }: QuickClientFormProps): ReactNode {
  const [id] = useState(usePorts().newId);
  const { control, handleSubmit, reset, draft } = useDraftForm('quick-client', QuickClient, {
    name: '',
    phone: '',
    email: '',
  });
  const [name, phone, email] = useWatch({ control, name: ['name', 'phone', 'email'] });
  const add = useSave(
    (save, person: z.infer<typeof QuickClient>) =>
      save(createClientCommand, { body: { id, type: 'private', ...person } }),
    {
      onDone() {
        draft.forget();
        onPick(id);
      },
    },
  );
  const [showsEmail, setShowsEmail] = useState(false);
  if (email && !showsEmail) setShowsEmail(true);

  return (
    <>
      <DraftNotice draft={draft} />
      <ContactButton onPick={(contact) => reset(contact)} />
      <TextField control={control} name="name" label="Nom" kind="name" />
      <TextField
        control={control}
        name="phone"
        label="Téléphone"
        kind="phone"
        hint="Il figure sur le justificatif de réservation."
      />
      {showsEmail && <TextField control={control} name="email" label="E-mail" kind="email" />}
      <DuplicateNotice
        typed={{ name, phone: phone ?? '' }}
        ownId={id}
        actionLabel="Choisir ce client"
        onPress={onPick}
      />
      <ProblemNotice problem={add.problem} />
      <Button
        label="Ajouter ce client"
        isPending={add.isPending}
        onPress={handleSubmit((person) => add.run(person))}
      />
      <Button label="C’est une entreprise" variant="link" onPress={onCompany} />
    </>
  );
}
