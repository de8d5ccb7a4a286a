import type { CalendarDay } from '../calendar/calendar-day';

type Row<Figures> = Figures & { since: string; source: string };

/** Legal figures, oldest first. A change in the law adds a row with its source; old rows stay. */
export type Dated<Figures> = readonly [Row<Figures>, ...Row<Figures>[]];

/** Days before the first row take the first row. */
export function inForceOn<Figures>(rows: Dated<Figures>, day: CalendarDay): Row<Figures> {
  return rows.findLast((row) => row.since <= day) ?? rows[0];
}
