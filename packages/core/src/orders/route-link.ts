import { z } from 'zod';
import type { Coordinates } from './order';

export const MapsApp = z.enum(['waze', 'google', 'apple']);
export type MapsApp = z.infer<typeof MapsApp>;

export interface Destination {
  address: string;
  coordinates: Coordinates | null;
}

export function routeLink(app: MapsApp, { address, coordinates }: Destination): string {
  const place = encodeURIComponent(coordinates ? `${coordinates.lat},${coordinates.lng}` : address);
  return {
    waze: `https://waze.com/ul?${coordinates ? 'll' : 'q'}=${place}&navigate=yes`,
    google: `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=driving`,
    apple: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
  }[app];
}
