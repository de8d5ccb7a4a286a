import { formatPhone } from '@vtc/core/identifiers/phone';
import { formatSiret, Siret } from '@vtc/core/identifiers/siret';
import { companyMentionsGiven, ProfileFields } from '@vtc/core/profile/profile';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { amountAsTyped } from '../../forms/typed-values';
import { BusinessFields } from './business-fields';
import { BusinessFormFields } from './business-form';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const BusinessForm = BusinessFormFields.extend({
  siret: Siret,
  tradeName: ProfileFields.shape.tradeName,
}).superRefine(companyMentionsGiven);

export function BusinessScreen(): ReactNode {
  const profile = useProfile();
  const editor = useProfileForm('business', BusinessForm, {
    ...pick(profile, ['legalName', 'legalForm', 'tradeName', 'rcsCity', 'address']),
    siret: formatSiret(profile.siret),
    phone: formatPhone(profile.phone),
    shareCapital: amountAsTyped(profile.shareCapital),
  });
  const { control } = editor.form;
  return (
    <FormScreen title="Entreprise" {...editor}>
      <TextField control={control} name="siret" label="SIRET" kind="digits" />
      <BusinessFields />
      <TextField
        control={control}
        name="tradeName"
        label="Nom commercial"
        kind="name"
        placeholder="Facultatif"
      />
    </FormScreen>
  );
}
