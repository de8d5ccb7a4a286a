import { type DayRange, yearOf } from '@vtc/core/calendar/calendar-day';
import { type Cents, cents } from '@vtc/core/money/cents';
import { and, between, count, sql, sum } from 'drizzle-orm';
import type { Db } from '../../sync/local-database';
import { creditNotes } from '../credit-notes/tables';
import { invoices } from '../invoices/tables';

interface PeriodFigures {
  invoices: number;
  creditNotes: number;
  /** Net of credit notes. */
  gross: Cents;
}

export async function readPeriod(db: Db, { from, to }: DayRange): Promise<PeriodFigures> {
  const [invoiced] = await db
    .select({ count: count(), gross: sum(invoices.gross).mapWith(Number) })
    .from(invoices)
    .where(between(invoices.issuedOn, from, to));
  const [credited] = await db
    .select({
      count: count(),
      gross: sum(sql`${creditNotes.record} ->> '$.gross'`).mapWith(Number),
    })
    .from(creditNotes)
    .where(
      and(
        between(creditNotes.year, yearOf(from), yearOf(to)),
        between(sql`${creditNotes.record} ->> '$.issuedOn'`, from, to),
      ),
    );
  return {
    invoices: invoiced?.count ?? 0,
    creditNotes: credited?.count ?? 0,
    gross: cents((invoiced?.gross ?? 0) - (credited?.gross ?? 0)),
  };
}
