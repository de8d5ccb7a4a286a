import type { PlaceSuggestion, RoadDistance } from '@vtc/core/lookups/place';
import type { Coordinates } from '@vtc/core/orders/order';
import type { Result } from 'neverthrow';

export const MOST_SUGGESTIONS = 5;

export interface Geocoder {
  /** Best match first. */
  suggest(text: string): Promise<Result<PlaceSuggestion[], 'unavailable'>>;
  /** Null when no road joins the two. */
  measure(from: Coordinates, to: Coordinates): Promise<Result<RoadDistance | null, 'unavailable'>>;
}
