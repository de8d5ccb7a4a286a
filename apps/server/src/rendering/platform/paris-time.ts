import { formatCompactDay } from '@vtc/core/calendar/format-dates';
import type { Instant } from '@vtc/core/calendar/instant';
import { wallTimeAt } from '@vtc/core/calendar/time-zone';

/** `YYYYMMDDHHMMSS`. The tax office reads every time as Paris time, an overseas driver's too. */
export function parisTime(moment: Instant): string {
  const { day, time } = wallTimeAt(moment, 'Europe/Paris');
  const seconds = moment.slice(17, 19);
  return formatCompactDay(day) + time.replace(':', '') + seconds;
}
