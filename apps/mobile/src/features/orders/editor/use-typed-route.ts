import type { Destination } from '@vtc/core/orders/route-link';
import { isEqual } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import type { CopiedValues, OrderForm } from './order-form';

interface TypedRoute {
  places: Destination[];
  /** The form's `copiedValues`, if `places` is no longer the route that they belong to. */
  staleValues: CopiedValues | undefined;
}

export function useTypedRoute({ control, getValues }: OrderForm): TypedRoute {
  const [pickup, stops, dropoff] = useWatch({ control, name: ['pickup', 'stops', 'dropoff'] });
  const places = [pickup, ...stops.map(({ place }) => place), dropoff];
  const addresses = places.map(({ address }) => address);
  const copiedValues = getValues('copiedValues');
  return {
    places,
    staleValues: isEqual(addresses, copiedValues.addresses) ? undefined : copiedValues,
  };
}
