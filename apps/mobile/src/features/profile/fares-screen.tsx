import { Price } from '@vtc/core/money/price';
import { orNull } from '@vtc/core/text/text-fields';
import type { ReactNode } from 'react';
import { FormScreen } from '../../forms/form-screen';
import { TextField } from '../../forms/text-field';
import { amountAsTyped, typedAmount } from '../../forms/typed-values';
import { FareFields, FareForm } from './fare-fields';
import { useProfile } from './use-profile';
import { useProfileForm } from './use-profile-form';

const AllFaresForm = FareForm.extend({
  hourlyRate: orNull(typedAmount(Price)),
  waitingRate: orNull(typedAmount(Price)),
});

export function FaresScreen(): ReactNode {
  const profile = useProfile();
  const editor = useProfileForm('fares', AllFaresForm, {
    priceBasis: profile.priceBasis,
    perKmRate: amountAsTyped(profile.perKmRate),
    minFare: amountAsTyped(profile.minFare),
    hourlyRate: amountAsTyped(profile.hourlyRate),
    waitingRate: amountAsTyped(profile.waitingRate),
  });
  const { control } = editor.form;
  return (
    <FormScreen title="Tarifs" {...editor}>
      <FareFields chargesVat={profile.vatRate > 0} />
      <TextField
        control={control}
        name="hourlyRate"
        label="Tarif horaire de mise à disposition"
        kind="money"
        placeholder="Facultatif"
      />
      <TextField
        control={control}
        name="waitingRate"
        label="Tarif horaire d’attente"
        kind="money"
        placeholder="Facultatif"
      />
    </FormScreen>
  );
}
