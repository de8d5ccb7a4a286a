import { instantAt, startOfDay } from '@vtc/core/calendar/time-zone';
import type { RideSlot } from '@vtc/core/orders/agenda';
import { parseDistance } from '@vtc/core/orders/distance';
import { parseDuration } from '@vtc/core/orders/duration';
import type { OrderFields } from '@vtc/core/orders/order';
import { useWatch } from 'react-hook-form';
import { useProfile } from '../../profile/use-profile';
import type { OrderForm } from './order-form';

type TypedRide = RideSlot & Pick<OrderFields, 'kind' | 'vatRate' | 'priceBasis'>;

/** As much of the ride as can be read from a form that is still being filled in. */
export function useTypedRide({ control }: OrderForm): TypedRide {
  const { timeZone } = useProfile();
  const [kind, vatRate, priceBasis, wallTime, distance, duration] = useWatch({
    control,
    name: ['kind', 'vatRate', 'priceBasis', 'scheduledAt', 'distanceMeters', 'durationMinutes'],
  });
  return {
    kind,
    vatRate,
    priceBasis,
    scheduledAt: instantAt(wallTime, timeZone) ?? startOfDay(wallTime.day, timeZone),
    distanceMeters: parseDistance(distance ?? '').unwrapOr(null),
    durationMinutes: kind === 'hourlyHire' ? parseDuration(duration ?? '').unwrapOr(null) : null,
  };
}
