import { type CalendarDay, yearOf } from '../calendar/calendar-day';

/** The last year whose finance and social-security acts the rates and thresholds here reflect. */
export const CHECKED_YEAR = 2026;

export const reliesOnEarlierFigures = (day: CalendarDay): boolean => yearOf(day) > CHECKED_YEAR;
