import { parseAmount } from '@vtc/core/money/parse-amount';
import type { PriceBasis } from '@vtc/core/money/price';
import { priceTotals } from '@vtc/core/vat/price-totals';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import { VatRate } from '@vtc/core/vat/vat-rate';
import { amountAsTyped } from '../../../forms/typed-values';
import { useProfile } from '../../profile/use-profile';
import type { OrderForm } from './order-form';
import { useTypedRide } from './use-typed-ride';

/** For a basis set by the app, not the driver: the extras are converted, so they keep their value. */
export function usePriceBasisSetter(form: OrderForm): (priceBasis: PriceBasis) => void {
  const profile = useProfile();
  const ride = useTypedRide(form);
  return (priceBasis) => {
    const { priceBasis: previousBasis, extras } = form.getValues();
    if (priceBasis === previousBasis) return;
    form.setValue('priceBasis', priceBasis);

    for (const [index, extra] of extras.entries()) {
      const unitPrice = parseAmount(extra.unitPrice);
      if (unitPrice.isErr()) continue;
      const vatRate = VatRate.safeParse(extra.vatRate).data ?? ride.vatRate;
      const totals = priceTotals(
        unitPrice.value,
        previousBasis,
        rideVatRate({ ...ride, vatRate }, profile),
      );
      form.setValue(`extras.${index}.unitPrice`, amountAsTyped(totals[priceBasis]));
    }
  };
}
