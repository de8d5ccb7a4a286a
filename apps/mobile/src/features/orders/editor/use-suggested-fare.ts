import type { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import type { Cents } from '@vtc/core/money/cents';
import { suggestedFare } from '@vtc/core/orders/suggested-fare';
import { useState } from 'react';
import { amountAsTyped } from '../../../forms/typed-values';
import { useMatchingFlatFare } from '../../flat-fares/use-flat-fares';
import { useProfile } from '../../profile/use-profile';
import type { OrderForm } from './order-form';
import { useSuggestion } from './use-suggestion';
import { useTypedRide } from './use-typed-ride';

/** Prefills the price: from the route's flat fare if it has one, or else from the driver's rates. */
export function useSuggestedFare(form: OrderForm): { flatFare?: FlatFare; metered: Cents | null } {
  const profile = useProfile();
  const metered = suggestedFare(useTypedRide(form), profile);
  const flatFare = useMatchingFlatFare(form);

  // A flat fare brings its own basis, so a suggestion that replaces it must bring the usual one back.
  const [hasMatched, setMatched] = useState(false);
  if (flatFare && !hasMatched) setMatched(true);
  const priceBasis = hasMatched ? (flatFare ?? profile).priceBasis : undefined;

  useSuggestion(form, 'fare', amountAsTyped(flatFare?.fare ?? metered), priceBasis);
  return { flatFare, metered };
}
