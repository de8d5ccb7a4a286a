import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { type Instant, instant } from '@vtc/core/calendar/instant';
import { type Cents, cents } from '@vtc/core/money/cents';
import { customType } from 'drizzle-orm/pg-core';

export const centsColumn = customType<{ data: Cents; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: (stored) => cents(Number(stored)),
});

export const instantColumn = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: instant,
});

export const bytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const dayColumn = customType<{ data: CalendarDay }>({ dataType: () => 'date' });
