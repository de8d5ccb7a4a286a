import type { PriceBasis } from '@vtc/core/money/price';
import { convertExtra } from '@vtc/core/orders/convert-price-basis';
import { amountAsTyped } from '../../../forms/typed-values';
import { useProfile } from '../../profile/use-profile';
import { type OrderForm, TypedExtra } from './order-form';
import { useTypedRide } from './use-typed-ride';

/** For a basis set by the app, not the driver: the extras are converted, so they keep their value. */
export function usePriceBasisSetter(form: OrderForm): (priceBasis: PriceBasis) => void {
  const profile = useProfile();
  const ride = useTypedRide(form);
  return (priceBasis) => {
    if (priceBasis === form.getValues('priceBasis')) return;
    form.setValue('priceBasis', priceBasis);

    for (const [index, typedExtra] of form.getValues('extras').entries()) {
      const extra = TypedExtra.safeParse(typedExtra).data;
      if (!extra) continue;
      const { quantity, unitPrice } = convertExtra(extra, priceBasis, ride, profile);
      form.setValue(`extras.${index}.quantity`, String(quantity));
      form.setValue(`extras.${index}.unitPrice`, amountAsTyped(unitPrice));
    }
  };
}
