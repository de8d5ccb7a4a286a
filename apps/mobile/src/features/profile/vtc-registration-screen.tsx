import { VtcRegistration } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Text } from '../../ui/text';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const VtcRegistrationForm = z.object({ vtcRegistration: VtcRegistration });

export function VtcRegistrationScreen(): ReactNode {
  const editor = useProfileForm('vtcRegistration', VtcRegistrationForm, {
    vtcRegistration: useProfile().vtcRegistration ?? '',
  });
  return (
    <FormScreen title="Registre des VTC" {...editor}>
      <Text color="muted">
        Sans ce numéro, un justificatif de réservation ne vaut rien lors d’un contrôle.
      </Text>
      <TextField
        control={editor.form.control}
        name="vtcRegistration"
        label="Numéro au registre des VTC"
        hint="Il commence par EVTC, et figure sur votre macaron."
        kind="code"
      />
    </FormScreen>
  );
}
