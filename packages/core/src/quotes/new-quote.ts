import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod';
import { type CalendarDay, shiftDay } from '../calendar/calendar-day';
import { earlierOf } from '../calendar/earlier-and-later';
import { dayAt, type TimeZone, wallTimeAt } from '../calendar/time-zone';
import { Id } from '../identifiers/id';
import { billOrders } from '../invoices/bill-orders';
import type { Bill } from '../invoices/invoice';
import { formatDuration } from '../orders/duration';
import { lacksDropoff, MISSING_DROPOFF } from '../orders/new-order';
import { OrderFields } from '../orders/order';
import { countOf } from '../text/count-of';
import type { VatProfile } from '../vat/ride-vat-rate';

export const NewQuote = z.object({
  id: Id,
  ride: OrderFields.refine((ride) => !lacksDropoff(ride), {
    path: ['dropoff'],
    error: MISSING_DROPOFF,
  }),
  validityDays: z
    .int()
    .min(1, 'Un devis est valable un jour au moins.')
    .max(365, 'Un devis est valable un an au plus.'),
});
export type NewQuote = z.infer<typeof NewQuote>;

/** No offer outlives the day of its ride. */
export function lastValidDay(
  { ride, validityDays }: NewQuote,
  today: CalendarDay,
  zone: TimeZone,
): CalendarDay {
  return earlierOf(shiftDay(today, { days: validityDays }), dayAt(ride.scheduledAt, zone));
}

/** Priced as its invoice will be. The ride's line also says what the price was given for. */
export function billQuote(ride: OrderFields, profile: VatProfile): Bill {
  const bill = billOrders([ride], profile);
  const terms = compact([
    `départ à\u00a0${wallTimeAt(ride.scheduledAt, profile.timeZone).time}`,
    ride.durationMinutes && `durée ${formatDuration(ride.durationMinutes)}`,
    countOf(ride.passengers, 'passager'),
  ]).join(', ');
  const lines = bill.lines.map((line) =>
    line.kind === ride.kind ? { ...line, label: `${line.label} (${terms})` } : line,
  );
  return { ...bill, lines };
}
