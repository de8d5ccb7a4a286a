import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { TextField } from '../../../forms/text-field';
import { usePorts } from '../../../session/contexts';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Inline, Stack } from '../../../ui/layout';
import { useProfile } from '../../profile/use-profile';
import { priceUnit } from '../price-unit';
import type { OrderForm } from './order-form';
import { useTypedRide } from './use-typed-ride';
import { VatRateField } from './vat-rate-field';

const BLANK_EXTRA = { label: '', quantity: '1', unitPrice: '', vatRate: null };

export function ExtraFields({ form }: { form: OrderForm }): ReactNode {
  const { control } = form;
  const { newId } = usePorts();
  const extras = useFieldArray({ control, name: 'extras' });
  const ride = useTypedRide(form);
  const unit = priceUnit(ride.priceBasis, rideVatRate(ride, useProfile()));
  return (
    <>
      {extras.fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`extras.${index}.label`}
            label="Supplément"
            placeholder="Siège bébé, bagages…"
          />
          <Inline wrap align="flex-start">
            <Stack grow minWidth={80}>
              <TextField
                control={control}
                name={`extras.${index}.quantity`}
                label="Quantité"
                kind="decimal"
              />
            </Stack>
            <Stack grow minWidth={140}>
              <TextField
                control={control}
                name={`extras.${index}.unitPrice`}
                label="Montant unitaire"
                kind="money"
                unit={unit}
              />
            </Stack>
          </Inline>
          <VatRateField form={form} name={`extras.${index}.vatRate`} label="TVA du supplément" />
          <Inline>
            <Button
              variant="link"
              icon={X}
              label="Retirer ce supplément"
              onPress={() => extras.remove(index)}
            />
          </Inline>
        </Card>
      ))}
      <Inline>
        <Button
          variant="link"
          icon={Plus}
          label="Ajouter un supplément"
          onPress={() => extras.append({ ...BLANK_EXTRA, id: newId() })}
        />
      </Inline>
    </>
  );
}
