import type { Instant } from '@vtc/core/calendar/instant';
import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import { compactDay } from '../factur-x/codes';

/** `YYYYMMDDHHMMSS`. The tax office reads every time as Paris time, an overseas driver's too. */
export function parisTime(moment: Instant): string {
  const { day, time } = wallTimeAt(moment, 'Europe/Paris');
  const seconds = moment.slice(17, 19);
  return compactDay(day) + time.replace(':', '') + seconds;
}
