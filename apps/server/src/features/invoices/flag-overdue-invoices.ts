import { standingOf } from '@vtc/core/invoices/standing';
import { and, eq, lt, sql } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { drivers } from '../../database/tables';
import { writeAs } from '../../database/write-path';
import type { Sweep } from '../../jobs/job';
import { saveStandings } from './save-standings';
import { invoiceRecords, invoices, overdueNotices } from './tables';

const isAwaited = sql`${invoices.balance} > 0 and not ${invoices.overdue}`;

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
  await write.db.execute(sql`
    insert into ${overdueNotices} (owner_id, invoice_id)
    select ${write.driver.id}::uuid, unnest(${sql.param(late.map(({ id }) => id))}::uuid[])
    on conflict do nothing`);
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
