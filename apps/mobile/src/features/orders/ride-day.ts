import { type CalendarDay, shiftDay, yearOf } from '@vtc/core/calendar/calendar-day';
import { formatShortDay } from '@vtc/core/calendar/format-dates';
import { upperFirst } from 'es-toolkit';

export function formatRideDay(day: CalendarDay, today: CalendarDay): string {
  if (day === today) return 'Aujourd’hui';
  if (day === shiftDay(today, { days: 1 })) return 'Demain';
  if (day === shiftDay(today, { days: -1 })) return 'Hier';
  const shortDay = upperFirst(formatShortDay(day));
  return yearOf(day) === yearOf(today) ? shortDay : `${shortDay} ${yearOf(day)}`;
}
