import type { Id } from '@vtc/core/identifiers/id';
import type { Standing } from '@vtc/core/invoices/standing';
import { sql } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { invoices } from './tables';

export async function saveStandings(
  { db, driver }: DriverWrite,
  standings: readonly (Standing & { id: Id })[],
): Promise<void> {
  const ids = standings.map(({ id }) => id);
  await db.execute(sql`
    update ${invoices} set (credited, paid, balance, status, overdue) =
      (saved.credited, saved.paid, saved.balance, saved.status, saved.overdue)
    from json_populate_recordset(null::${invoices}, ${JSON.stringify(standings)}) as saved
    where ${invoices.ownerId} = ${driver.id} and ${invoices.id} = any(${sql.param(ids)})
      and ${invoices.id} = saved.id`);
}
