import { type CalendarDay, shiftDay } from '../calendar/calendar-day';

/** Code de commerce, article L123-22. The purge then waits for the close of that year. */
export const retainUntil = (issuedOn: CalendarDay): CalendarDay =>
  shiftDay(issuedOn, { years: 10 });
