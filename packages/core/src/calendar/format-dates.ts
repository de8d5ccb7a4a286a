import { type CalendarDay, weekdayOf, yearOf } from './calendar-day';
import type { Instant } from './instant';
import { type TimeZone, wallTimeAt } from './time-zone';

// The names are ours because `Intl` takes them from the phone, and they differ between phones.
const WEEKDAYS = 'lun. mar. mer. jeu. ven. sam. dim.'.split(' ');
const SHORT_MONTHS = 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'.split(' ');
const MONTHS =
  'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(' ');

const monthIndex = (day: CalendarDay): number => Number(day.slice(5, 7)) - 1;
const dayOfMonth = (day: CalendarDay): string =>
  day.endsWith('-01') ? '1er' : String(Number(day.slice(8)));

/** `janv.` */
export const formatShortMonth = (day: CalendarDay): string => `${SHORT_MONTHS[monthIndex(day)]}`;

/** `janvier 2027` */
export const formatMonth = (day: CalendarDay): string =>
  `${MONTHS[monthIndex(day)]} ${yearOf(day)}`;

/** `7 janvier 2027` */
export const formatDay = (day: CalendarDay): string => `${dayOfMonth(day)} ${formatMonth(day)}`;

const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** `7 January 2027`: spelled out, since 03/04 is March to an American and April to a Briton. */
export const formatEnglishDay = (day: CalendarDay): string =>
  `${Number(day.slice(8))} ${ENGLISH_MONTHS[monthIndex(day)]} ${yearOf(day)}`;

/** `07/01/2027` */
export const formatNumericDay = (day: CalendarDay): string => day.split('-').reverse().join('/');

/** `07/01` */
export const formatDayAndMonth = (day: CalendarDay): string => formatNumericDay(day).slice(0, 5);

/** `20270107`, for files that programs read. */
export const formatCompactDay = (day: CalendarDay): string => day.replaceAll('-', '');

/** `jeu. 7 janv.` */
export const formatShortDay = (day: CalendarDay): string =>
  `${WEEKDAYS[weekdayOf(day) - 1]} ${dayOfMonth(day)} ${formatShortMonth(day)}`;

/** `jeu. 7 janv. à 14:30`, or the day in another of the forms above. */
export function formatInstant(
  moment: Instant,
  zone: TimeZone,
  formatItsDay: (day: CalendarDay) => string = formatShortDay,
): string {
  const { day, time } = wallTimeAt(moment, zone);
  return `${formatItsDay(day)} à ${time}`;
}
