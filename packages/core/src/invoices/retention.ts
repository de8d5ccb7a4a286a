import { type CalendarDay, periodOf, shiftDay } from '../calendar/calendar-day';
import type { Instant } from '../calendar/instant';
import { dayAt } from '../calendar/time-zone';

/** Code de commerce, article L123-22. */
export const retainUntil = (issuedOn: CalendarDay): CalendarDay =>
  shiftDay(issuedOn, { years: 10 });

const LAST_ZONE_TO_END_A_YEAR = 'America/Guadeloupe';

/**
 * What was to be retained until before this day may be destroyed. The law counts the ten years from
 * the close of the year, so a record outlasts its `retainUntil` to the end of that year.
 */
export const purgeBefore = (now: Instant): CalendarDay =>
  periodOf(dayAt(now, LAST_ZONE_TO_END_A_YEAR), 'year').from;
