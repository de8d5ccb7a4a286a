import { formatIban } from '@vtc/core/identifiers/iban';
import { ProfileFields } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const IbanForm = ProfileFields.pick({ iban: true });

export function IbanScreen(): ReactNode {
  const editor = useProfileForm('iban', IbanForm, { iban: formatIban(useProfile().iban) });
  return (
    <FormScreen title="Compte bancaire" {...editor}>
      <TextField
        control={editor.form.control}
        name="iban"
        label="IBAN"
        hint="Les factures déjà émises gardent l’ancien IBAN."
        kind="code"
      />
    </FormScreen>
  );
}
