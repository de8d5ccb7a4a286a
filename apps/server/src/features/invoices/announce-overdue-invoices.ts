import type { Invoice } from '@vtc/core/invoices/invoice';
import { sumCents } from '@vtc/core/money/cents';
import { formatMoney } from '@vtc/core/money/format-money';
import type { Notification } from '@vtc/core/notifications/notification';
import { between, eq, sql } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { drivers } from '../../database/tables';
import { writeAs } from '../../database/write-path';
import type { Sweep } from '../../jobs/job';
import { notify } from '../notifications/notify';
import { invoiceRecords, overdueNotices } from './tables';

const DAYTIME = { from: '08:00', to: '21:00' };

function overdueNotification(late: readonly Invoice[]): Notification {
  const body = `Il reste ${formatMoney(sumCents(late, (invoice) => invoice.balance))} à encaisser.`;
  const [only, another] = late;
  return only && !another
    ? { title: `Facture ${only.number} en retard`, body, opens: { kind: 'invoice', id: only.id } }
    : { title: `${late.length} factures en retard`, body, opens: { kind: 'overdueInvoices' } };
}

async function announceToDriver(write: DriverWrite): Promise<void> {
  const notices = await write.db
    .delete(overdueNotices)
    .where(owned(write, overdueNotices))
    .returning();
  const ids = notices.map(({ invoiceId }) => invoiceId);
  const stillLate = (await invoiceRecords.findAll(write, ids)).filter(({ overdue }) => overdue);
  if (stillLate.length > 0) await notify(write, overdueNotification(stillLate));
}

/** An invoice becomes overdue at midnight, which is no reason to wake its driver. */
export const announceOverdueInvoices: Sweep = {
  name: 'announce-overdue-invoices',
  every: 'hour',
  async run(context) {
    const localTime = sql`(${context.clock.now()}::timestamptz at time zone ${drivers.timeZone})::time`;
    const awake = await context.db
      .selectDistinct({ driverId: drivers.id })
      .from(overdueNotices)
      .innerJoin(drivers, eq(drivers.id, overdueNotices.ownerId))
      .where(between(localTime, DAYTIME.from, DAYTIME.to));
    for (const driver of awake) {
      await writeAs(context, driver, async (write) => ok(await announceToDriver(write)));
    }
  },
};
