import { DateTime, IANAZone } from 'luxon';
import QuickLRU from 'quick-lru';
import { z } from 'zod';
import type { CalendarDay } from './calendar-day';
import { addMinutes, type Instant, instant } from './instant';

const OVERSEAS_ZONES = {
  971: 'America/Guadeloupe',
  972: 'America/Martinique',
  973: 'America/Cayenne',
  974: 'Indian/Reunion',
  976: 'Indian/Mayotte',
} as const;

/** Every date and time of day is read in the driver's zone, never the device's or the server's. */
export const TimeZone = z.enum(['Europe/Paris', ...Object.values(OVERSEAS_ZONES)]);
export type TimeZone = z.infer<typeof TimeZone>;

/** What a clock on the wall shows. `time` is `HH:mm`. */
export interface WallTime {
  day: CalendarDay;
  time: string;
}

export function timeZoneOfPostcode(postcode: string): TimeZone {
  const zones: Partial<Record<string, TimeZone>> = OVERSEAS_ZONES;
  return zones[postcode.slice(0, 3)] ?? 'Europe/Paris';
}

const offsetCache = new QuickLRU<string, number>({ maxSize: 1_000 });

/** Cached per UTC hour: the `Intl` lookup is slow, and these zones change offset only on the hour. */
function getOffsetMinutes(moment: Instant, zone: TimeZone): number {
  const key = `${zone} ${moment.slice(0, 'YYYY-MM-DDTHH'.length)}`;
  const offset = offsetCache.get(key) ?? IANAZone.create(zone).offset(Date.parse(moment));
  offsetCache.set(key, offset);
  return offset;
}

export function wallTimeAt(moment: Instant, zone: TimeZone): WallTime {
  const local = addMinutes(moment, getOffsetMinutes(moment, zone));
  return { day: local.slice(0, 10) as CalendarDay, time: local.slice(11, 16) };
}

export const dayAt = (moment: Instant, zone: TimeZone): CalendarDay => wallTimeAt(moment, zone).day;

/** Null for a time that the spring clock change skips. */
export function instantAt({ day, time }: WallTime, zone: TimeZone): Instant | null {
  const moment = instant(DateTime.fromISO(`${day}T${time}`, { zone }).toMillis());
  return wallTimeAt(moment, zone).time === time ? moment : null;
}

export function startOfDay(day: CalendarDay, zone: TimeZone): Instant {
  return instant(DateTime.fromISO(day, { zone }).toMillis());
}
