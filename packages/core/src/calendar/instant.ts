import { z } from 'zod';

/** A moment, always spelled as `2027-01-07T13:30:00.000Z`, so that instants compare as text. */
export const Instant = z.iso
  .datetime({ offset: true, abort: true, error: 'Indiquez une date et une heure valides.' })
  .overwrite((text) => new Date(text).toJSON())
  // Checked in UTC, and well inside the range of days, so that its day is valid in every zone.
  .regex(/^(19[7-9]|2[0-8]\d)\d/, { abort: true, error: 'Cette date est trop lointaine.' })
  .brand<'Instant'>();
export type Instant = z.infer<typeof Instant>;

const MINUTE_MS = 60_000;

export function instant(moment: Date | number | string): Instant {
  return new Date(moment).toISOString() as Instant;
}

export function addMinutes(start: Instant, minutes: number): Instant {
  return instant(Date.parse(start) + minutes * MINUTE_MS);
}

export function minutesBetween(start: Instant, end: Instant): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}
