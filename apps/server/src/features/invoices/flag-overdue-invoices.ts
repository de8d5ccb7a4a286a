import type { Invoice } from '@vtc/core/invoices/invoice';
import { standingOf } from '@vtc/core/invoices/standing';
import { sumCents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import type { Notification } from '@vtc/core/notifications/notification';
import { and, eq, lt, sql } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { drivers } from '../../database/tables';
import { writeAs } from '../../database/write-path';
import type { Sweep } from '../../jobs/job';
import { notify } from '../notifications/notify';
import { saveStandings } from './save-standings';
import { invoiceRecords, invoices } from './tables';

const isAwaited = sql`${invoices.balance} > 0 and not ${invoices.overdue}`;

function overdueNotification(late: readonly Invoice[]): Notification {
  const body = `Il reste ${formatMoney(sumCents(late, (invoice) => invoice.balance))} à encaisser.`;
  const [only, another] = late;
  return only && !another
    ? { title: `Facture ${only.number} en retard`, body, opens: { kind: 'invoice', id: only.id } }
    : { title: `${late.length} factures en retard`, body, opens: { kind: 'overdueInvoices' } };
}

async function flagForDriver(write: DriverWrite): Promise<void> {
  const late = await invoiceRecords.findWhere(
    write,
    and(isAwaited, lt(invoices.dueOn, write.today)),
  );
  if (late.length === 0) return;
  await saveStandings(
    write,
    late.map((invoice) => ({ id: invoice.id, ...standingOf({ ...invoice, overdue: true }) })),
  );
  await notify(write, overdueNotification(late));
}

/** Hourly, since the day after a due date starts at another hour in each driver's zone. */
export const flagOverdueInvoices: Sweep = {
  name: 'flag-overdue-invoices',
  every: 'hour',
  async run(context) {
    const now = sql`${context.clock.now()}::timestamptz`;
    const owed = await context.db
      .selectDistinct({ driverId: drivers.id })
      .from(invoices)
      .innerJoin(drivers, eq(drivers.id, invoices.ownerId))
      .where(
        and(
          isAwaited,
          // True of every late invoice whatever its zone, and so able to use the index.
          sql`${invoices.dueOn} <= (${now} at time zone 'UTC')::date`,
          sql`${invoices.dueOn} < (${now} at time zone ${drivers.timeZone})::date`,
        ),
      );
    for (const driver of owed) {
      await writeAs(context, driver, async (write) => ok(await flagForDriver(write)));
    }
  },
};
