import type { RoadDistance } from '@vtc/core/lookups/place';
import { formatKilometers } from '@vtc/core/orders/distance';
import { round } from 'es-toolkit/math/round';
import { useRoadDistance } from '../../lookups/use-road-distance';
import type { OrderForm } from './order-form';
import { useSuggestion } from './use-suggestion';
import { useTypedRoute } from './use-typed-route';

/** Prefills the distance, rounded to 100 m. Returns undefined while pending, null if the lookup fails. */
export function useSuggestedDistance(
  form: OrderForm,
  isSavedOrder: boolean,
): RoadDistance | null | undefined {
  const exact = useRoadDistance(useTypedRoute(form));
  const measured = exact && { ...exact, distanceMeters: round(exact.distanceMeters, -2) };

  const fallbackValue = measured === null && !isSavedOrder ? '' : undefined;
  useSuggestion(form, 'distanceMeters', {
    value: measured?.distanceMeters ? formatKilometers(measured.distanceMeters) : fallbackValue,
    replacesStalePrefill: !isSavedOrder,
  });
  return measured;
}
