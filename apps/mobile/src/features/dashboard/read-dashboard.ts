import { type CalendarDay, periodOf, shiftDay } from '@vtc/core/calendar/calendar-day';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { type Cents, ZERO } from '@vtc/core/money/cents';
import { desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { rangeRight } from 'es-toolkit/math/rangeRight';
import type { Db } from '../../sync/local-database';
import { clients } from '../clients/tables';
import { INVOICE_FILTERS, type Owed, oldestInvoices, owedOn } from '../invoices/queries';
import { clientTotals, monthTotals } from './tables';

const MONTHS_CHARTED = 6;
const TOP_CLIENTS = 5;
const OVERDUE_LISTED = 5;

export type MonthTotal = typeof monthTotals.$inferSelect;
type ClientTotal = typeof clientTotals.$inferSelect;

export interface DashboardFigures {
  collectedThisMonth: Cents;
  /** Oldest first, ending with this month. */
  months: MonthTotal[];
  toBePaid: Owed;
  overdue: Owed;
  oldestOverdue: Invoice[];
  topClients: ClientTotal[];
}

async function lastMonths(db: Db, today: CalendarDay): Promise<MonthTotal[]> {
  const { from } = periodOf(today, 'month');
  const months = rangeRight(MONTHS_CHARTED).map((ago) => shiftDay(from, { months: -ago }));
  const totals = await db.select().from(monthTotals).where(inArray(monthTotals.month, months));
  return months.map(
    (month) => totals.find((total) => total.month === month) ?? { month, collected: ZERO },
  );
}

function topClients(db: Db): PromiseLike<ClientTotal[]> {
  return db
    .select({
      clientId: clientTotals.clientId,
      clientName: sql<string>`coalesce(${clients.record} ->> '$.name', ${clientTotals.clientName})`,
      invoiced: clientTotals.invoiced,
    })
    .from(clientTotals)
    .leftJoin(clients, eq(clients.id, clientTotals.clientId))
    .where(gt(clientTotals.invoiced, ZERO))
    .orderBy(desc(clientTotals.invoiced))
    .limit(TOP_CLIENTS);
}

export async function readDashboard(db: Db, today: CalendarDay): Promise<DashboardFigures> {
  const months = await lastMonths(db, today);
  return {
    collectedThisMonth: months.at(-1)?.collected ?? ZERO,
    months,
    toBePaid: await owedOn(db, INVOICE_FILTERS.toBePaid),
    overdue: await owedOn(db, INVOICE_FILTERS.overdue),
    oldestOverdue: await oldestInvoices(db, INVOICE_FILTERS.overdue, OVERDUE_LISTED),
    topClients: await topClients(db),
  };
}
