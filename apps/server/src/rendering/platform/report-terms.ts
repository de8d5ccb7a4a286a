import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { Cents } from '@vtc/core/money/cents';
import { formatDecimal } from '@vtc/core/money/format-money';
import { compactDay } from '../factur-x/codes';
import { element, type Xml } from '../xml';

export const date = (name: string, day: CalendarDay): Xml => element(name, compactDay(day));

export const amount = (name: string, value: Cents, attributes?: Record<string, string>): Xml =>
  element(name, formatDecimal(value, '.'), attributes);
