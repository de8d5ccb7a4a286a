import type { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import type { Cents } from '@vtc/core/money/cents';
import { convertToRideBasis, suggestedFare } from '@vtc/core/orders/suggested-fare';
import { useState } from 'react';
import { amountAsTyped } from '../../../forms/typed-values';
import { useMatchingFlatFare } from '../../flat-fares/use-flat-fares';
import { useProfile } from '../../profile/use-profile';
import type { OrderForm } from './order-form';
import { useSuggestion } from './use-suggestion';
import { useTypedRide } from './use-typed-ride';

/** Prefills the price: from the route's flat fare if it has one, or else from the driver's rates. */
export function useSuggestedFare(
  form: OrderForm,
  isSavedOrder: boolean,
): { flatFare?: FlatFare; metered: Cents | null } {
  const profile = useProfile();
  const ride = useTypedRide(form);
  const fareFromRates = suggestedFare(ride, profile);
  const metered = fareFromRates && convertToRideBasis(fareFromRates, ride, profile);
  const flatFare = useMatchingFlatFare(form);

  // A saved order's price was agreed with the client: it follows the rates only if it came from them.
  const [followsRates] = useState(
    () => !isSavedOrder || amountAsTyped(metered) === form.getValues('fare'),
  );
  const fare = flatFare?.fare ?? (followsRates ? metered : null);
  useSuggestion(form, 'fare', {
    value: isSavedOrder && !fare ? undefined : amountAsTyped(fare),
    priceBasis: flatFare?.priceBasis,
    replacesStalePrefill: flatFare !== undefined && !isSavedOrder,
  });
  return { flatFare, metered };
}
