import type { Destination } from '@vtc/core/orders/route-link';
import { useWatch } from 'react-hook-form';
import type { OrderForm } from './order-form';

/** The pickup, the stops and the drop-off, in order. */
export function useTypedRoute({ control }: OrderForm): Destination[] {
  const [pickup, stops, dropoff] = useWatch({ control, name: ['pickup', 'stops', 'dropoff'] });
  return [pickup, ...stops.map(({ place }) => place), dropoff];
}
