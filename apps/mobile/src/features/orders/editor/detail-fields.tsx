import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { TextField } from '../../../forms/text-field';
import { Fold } from '../../../ui/fold';
import { ExtraFields } from './extra-fields';
import type { OrderForm } from './order-form';
import { VatRateField } from './vat-rate-field';

const FOLDED = [
  'passengerName',
  'passengerPhone',
  'travelNumber',
  'clientReference',
  'notes',
  'extras',
] as const;

export function DetailFields({ form }: { form: OrderForm }): ReactNode {
  const { control, getValues } = form;
  const { errors } = useFormState({ control });
  return (
    <Fold
      title="Passager, vol, notes, suppléments"
      startsOpen={FOLDED.some((name) => getValues(name)?.length)}
      mustShow={FOLDED.some((name) => errors[name])}
    >
      <TextField
        control={control}
        name="passengerName"
        kind="name"
        label="Nom du passager"
        hint="Si ce n’est pas le client lui-même."
      />
      <TextField
        control={control}
        name="passengerPhone"
        kind="phone"
        label="Téléphone du passager"
      />
      <TextField
        control={control}
        name="travelNumber"
        kind="code"
        label="Numéro de vol ou de train"
      />
      <TextField
        control={control}
        name="clientReference"
        label="Référence du client"
        hint="Dossier, chambre… Elle figure sur la facture."
      />
      <TextField control={control} name="notes" kind="paragraphs" label="Notes" />
      <VatRateField form={form} name="vatRate" label="TVA de la course" />
      <ExtraFields form={form} />
    </Fold>
  );
}
