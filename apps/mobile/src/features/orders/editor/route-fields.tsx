import { LIMITS } from '@vtc/core/contract/limits';
import { isPrecisePlace } from '@vtc/core/lookups/is-precise-place';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Button } from '../../../ui/button';
import { Inline, Stack } from '../../../ui/layout';
import { PlaceField } from '../../lookups/place-field';
import { NO_PLACE, type OrderForm } from './order-form';

const PICKUP_HINT = 'Précisez l’adresse\u00a0: elle figure sur le justificatif.';

export function RouteFields({ form: { control } }: { form: OrderForm }): ReactNode {
  const stops = useFieldArray({ control, name: 'stops' });
  const isHire = useWatch({ control, name: 'kind' }) === 'hourlyHire';
  const [pickup, prefills] = useWatch({ control, name: ['pickup', 'prefills'] });
  // A flat fare can name a whole town.
  const isPrefilled = pickup.address !== '' && pickup.address === prefills.fare.addresses[0];
  const pickupHint = isPrefilled && !isPrecisePlace(pickup) ? PICKUP_HINT : undefined;
  return (
    <>
      <PlaceField control={control} name="pickup" label="Prise en charge" hint={pickupHint} />
      {stops.fields.map(({ id }, index) => (
        <Stack key={id} gap="none">
          <PlaceField
            control={control}
            name={`stops.${index}.place`}
            label={`Étape ${index + 1}`}
          />
          <Inline>
            <Button
              variant="link"
              icon={X}
              label={`Retirer l’étape ${index + 1}`}
              onPress={() => stops.remove(index)}
            />
          </Inline>
        </Stack>
      ))}
      <Stack gap="none">
        <PlaceField
          control={control}
          name="dropoff"
          label={isHire ? 'Destination (facultative)' : 'Destination'}
        />
        {stops.fields.length < LIMITS.stopsPerOrder && (
          <Inline>
            <Button
              variant="link"
              icon={Plus}
              label="Ajouter une étape"
              onPress={() => stops.append({ place: NO_PLACE })}
            />
          </Inline>
        )}
      </Stack>
    </>
  );
}
