import { z } from 'zod';
import { LIMITS } from '../contract/limits';
import { Coordinates } from '../orders/order';
import { line } from '../text/text-fields';

/** A place as a ride holds it. */
export const Place = z.object({ label: line(LIMITS.address), coordinates: Coordinates.nullable() });
export type Place = z.infer<typeof Place>;

export const PlaceSuggestion = z.object({
  label: z.string(),
  coordinates: Coordinates,
  /** False for the middle of a town, a street or an airfield, where nobody is picked up. */
  isExact: z.boolean(),
});
export type PlaceSuggestion = z.infer<typeof PlaceSuggestion>;

export const RoadDistance = z.object({
  distanceMeters: z.int(),
  /** True when worked out from the straight line, with no road map. */
  isEstimate: z.boolean(),
});
export type RoadDistance = z.infer<typeof RoadDistance>;
