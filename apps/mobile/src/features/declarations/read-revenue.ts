import type { DayRange } from '@vtc/core/calendar/calendar-day';
import type { OutsideTakings } from '@vtc/core/declarations/outside-takings';
import type { Revenue } from '@vtc/core/declarations/period-figures';
import type { DayTotals } from '@vtc/core/declarations/turnover';
import type { Cents } from '@vtc/core/money/cents';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Db } from '../../sync/local-database';
import { dayTotals, outsideTakings } from './tables';

type Basis = typeof dayTotals.$inferSelect.basis;

function readDays(db: Db, basis: Basis, { from, to }: DayRange): PromiseLike<DayTotals[]> {
  const { day, vatRate, net, vat } = dayTotals;
  return db
    .select({ day, vatRate, net, vat, gross: sql<Cents>`${net} + ${vat}` })
    .from(dayTotals)
    .where(and(eq(dayTotals.basis, basis), between(day, from, to)));
}

async function readTakings(db: Db, { from, to }: DayRange): Promise<OutsideTakings[]> {
  const { record, collectedOn } = outsideTakings;
  const rows = await db
    .select({ record })
    .from(outsideTakings)
    .where(between(collectedOn, from, to));
  return rows.map((row) => row.record);
}

export async function readRevenue(db: Db, period: DayRange): Promise<Revenue> {
  return {
    paid: await readDays(db, 'paid', period),
    taxable: await readDays(db, 'taxable', period),
    takings: await readTakings(db, period),
  };
}
