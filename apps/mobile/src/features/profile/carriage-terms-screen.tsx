import { DEFAULT_CARRIAGE_TERMS } from '@vtc/core/law/default-carriage-terms';
import { ProfileFields } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Button } from '../../ui/button';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const TermsForm = ProfileFields.pick({ carriageTerms: true });

export function CarriageTermsScreen(): ReactNode {
  const editor = useProfileForm('carriageTerms', TermsForm, {
    carriageTerms: useProfile().carriageTerms,
  });
  const { control, setValue } = editor.form;
  return (
    <FormScreen title="Conditions de transport" {...editor}>
      <TextField
        control={control}
        name="carriageTerms"
        label="Vos conditions générales"
        hint="Elles accompagnent vos prochains documents. Les factures déjà émises ne changent pas."
        kind="paragraphs"
        lines={18}
      />
      <Button
        label="Reprendre le texte proposé"
        variant="link"
        onPress={() => setValue('carriageTerms', DEFAULT_CARRIAGE_TERMS)}
      />
    </FormScreen>
  );
}
