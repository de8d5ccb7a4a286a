import { Vehicle } from '@vtc/core/profile/profile';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { Text } from '../../ui/text';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const VehicleForm = z.object({ vehicle: Vehicle });
const BLANK = { model: '', plate: '' };

export function VehicleScreen(): ReactNode {
  const editor = useProfileForm('vehicle', VehicleForm, { vehicle: useProfile().vehicle ?? BLANK });
  const { control } = editor.form;
  return (
    <FormScreen title="Véhicule" {...editor}>
      <Text color="muted">
        Vos messages le décrivent au passager, qui vous reconnaît plus vite.
      </Text>
      <TextField
        control={control}
        name="vehicle.model"
        label="Modèle et couleur"
        placeholder="Berline noire"
      />
      <TextField
        control={control}
        name="vehicle.plate"
        label="Immatriculation"
        kind="code"
        placeholder="AB-123-CD"
      />
    </FormScreen>
  );
}
