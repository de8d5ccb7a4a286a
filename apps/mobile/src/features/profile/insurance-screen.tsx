import { Insurance } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Text } from '../../ui/text';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const InsuranceForm = z.object({ insurance: Insurance });
const BLANK = { insurer: '', contact: '', policyNumber: '', coverage: 'France' };

export function InsuranceScreen(): ReactNode {
  const editor = useProfileForm('insurance', InsuranceForm, {
    insurance: useProfile().insurance ?? BLANK,
  });
  const { control } = editor.form;
  return (
    <FormScreen title="Assurance professionnelle" {...editor}>
      <Text color="muted">
        Vos factures doivent mentionner votre assurance de responsabilité civile professionnelle.
        Tout est sur votre attestation.
      </Text>
      <TextField control={control} name="insurance.insurer" label="Assureur" kind="name" />
      <TextField control={control} name="insurance.contact" label="Adresse de l’assureur" />
      <TextField
        control={control}
        name="insurance.policyNumber"
        label="Numéro du contrat"
        kind="code"
      />
      <TextField control={control} name="insurance.coverage" label="Zone couverte" />
    </FormScreen>
  );
}
