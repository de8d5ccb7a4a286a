import type { CalendarDay } from './calendar-day';
import type { Instant } from './instant';

const inOrder = <Time extends Instant | CalendarDay>(one: Time, other: Time): [Time, Time] =>
  one < other ? [one, other] : [other, one];

export const earlierOf = <Time extends Instant | CalendarDay>(one: Time, other: Time): Time =>
  inOrder(one, other)[0];

export const laterOf = <Time extends Instant | CalendarDay>(one: Time, other: Time): Time =>
  inOrder(one, other)[1];
