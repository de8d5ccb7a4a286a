import { type CalendarDay, shiftDay, yearOf } from '@vtc/core/calendar/calendar-day';
import { formatShortDay } from '@vtc/core/calendar/format-dates';
import { memoize } from 'es-toolkit/function/memoize';
import { upperFirst } from 'es-toolkit/string/upperFirst';

const namedDaysAround = memoize(
  (today: CalendarDay) =>
    new Map([
      [shiftDay(today, { days: -1 }), 'Hier'],
      [today, 'Aujourd’hui'],
      [shiftDay(today, { days: 1 }), 'Demain'],
    ]),
);

export function formatRideDay(day: CalendarDay, today: CalendarDay): string {
  const name = namedDaysAround(today).get(day);
  if (name) return name;
  const shortDay = upperFirst(formatShortDay(day));
  return yearOf(day) === yearOf(today) ? shortDay : `${shortDay} ${yearOf(day)}`;
}
