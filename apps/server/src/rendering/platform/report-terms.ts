import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatCompactDay } from '@vtc/core/calendar/format-dates';
import type { Cents } from '@vtc/core/money/cents';
import { formatDecimal } from '@vtc/core/money/format-money';
import { element, type Xml } from '../xml';

export const date = (name: string, day: CalendarDay): Xml => element(name, formatCompactDay(day));

export const amount = (name: string, value: Cents, attributes?: Record<string, string>): Xml =>
  element(name, formatDecimal(value, '.'), attributes);
