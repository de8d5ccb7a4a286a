import { DateTime, type DurationLikeObject } from 'luxon';
import { z } from 'zod';

/** A day on the driver's calendar, as `2027-01-07`. Days compare as text. */
export const CalendarDay = z.iso
  .date({ abort: true, error: 'Indiquez une date valide.' })
  .regex(/^(19|2\d)\d\d/, 'Cette date est trop lointaine.')
  .brand<'CalendarDay'>();
export type CalendarDay = z.infer<typeof CalendarDay>;

/** Both ends are included. */
export interface DayRange {
  from: CalendarDay;
  to: CalendarDay;
}

type CalendarSpan = Pick<DurationLikeObject, 'days' | 'months' | 'years'>;

const toDateTime = (day: CalendarDay): DateTime =>
  DateTime.fromMillis(Date.parse(day), { zone: 'utc' });
const toDay = (dateTime: DateTime): CalendarDay => dateTime.toISODate() as CalendarDay;

export const calendarDay = (text: string): CalendarDay => CalendarDay.parse(text);

export const yearOf = (day: CalendarDay): number => Number(day.slice(0, 4));

/** Monday is 1 and Sunday is 7. */
export const weekdayOf = (day: CalendarDay): number => toDateTime(day).weekday;

export function shiftDay(day: CalendarDay, span: CalendarSpan): CalendarDay {
  return toDay(toDateTime(day).plus(span));
}

export function periodOf(day: CalendarDay, unit: 'month' | 'quarter' | 'year'): DayRange {
  const dateTime = toDateTime(day);
  return { from: toDay(dateTime.startOf(unit)), to: toDay(dateTime.endOf(unit)) };
}

export const getYearRange = (year: number): DayRange =>
  periodOf(calendarDay(`${year}-01-01`), 'year');
