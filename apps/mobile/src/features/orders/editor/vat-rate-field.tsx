import { dayAt } from '@vtc/core/calendar/time-zone';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import { vatRatesOffered } from '@vtc/core/vat/territory-rates';
import { formatRate } from '@vtc/core/vat/vat-rate';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../../forms/field';
import { Choice } from '../../../ui/choice';
import { useProfile } from '../../profile/use-profile';
import type { OrderForm } from './order-form';
import { useTypedRide } from './use-typed-ride';

interface VatRateFieldProps {
  form: OrderForm;
  name: 'vatRate' | `extras.${number}.vatRate`;
  label: string;
}

/** Until a rate is picked, it shows the one that applies. A driver who charges no VAT sees nothing. */
export function VatRateField({ form, name, label }: VatRateFieldProps): ReactNode {
  const profile = useProfile();
  const ride = useTypedRide(form);
  const { field } = useController({ control: form.control, name });
  if (rideVatRate({ ...ride, vatRate: null }, profile) === 0) return null;
  const options = vatRatesOffered(
    profile.address.postcode,
    dayAt(ride.scheduledAt, profile.timeZone),
  )
    .filter((rate) => rate > 0)
    .map((rate) => ({ value: rate, label: formatRate(rate) }));
  return (
    <Field label={label}>
      <Choice
        label={label}
        options={options}
        value={field.value ?? rideVatRate(ride, profile)}
        onChange={field.onChange}
      />
    </Field>
  );
}
