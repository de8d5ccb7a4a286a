import { Mediator } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Text } from '../../ui/text';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const MediatorForm = z.object({ mediator: Mediator });
const BLANK = { name: '', address: '', website: '' };

export function MediatorScreen(): ReactNode {
  const editor = useProfileForm('mediator', MediatorForm, {
    mediator: useProfile().mediator ?? BLANK,
  });
  const { control } = editor.form;
  return (
    <FormScreen title="Médiateur" {...editor}>
      <Text color="muted">
        Si vous transportez des particuliers, vous devez désigner un médiateur de la consommation.
        Vos documents le citeront.
      </Text>
      <TextField control={control} name="mediator.name" label="Nom du médiateur" kind="name" />
      <TextField control={control} name="mediator.address" label="Adresse postale" />
      <TextField control={control} name="mediator.website" label="Site internet" kind="url" />
    </FormScreen>
  );
}
