import { retainUntil } from '@vtc/core/invoices/retention';
import type { RecordOf } from '@vtc/core/sync/records';
import { sql } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { type ChainedKind, digestOf, nextHash } from './digest';
import { ledgerEntries, ledgers } from './tables';

export async function appendToLedger<Kind extends ChainedKind>(
  { db, driver, today }: DriverWrite,
  kind: Kind,
  record: RecordOf<Kind>,
): Promise<void> {
  const digest = digestOf(kind, record);
  // PostgreSQL works out `nextHash` itself, which spares two round trips under the driver's lock.
  await db.execute(sql`
    with ledger as (
      insert into ${ledgers} (owner_id, last_position, last_hash)
      values (${driver.id}, 1, ${nextHash('', digest)})
      on conflict (owner_id) do update set
        last_position = ${ledgers.lastPosition} + 1,
        last_hash = encode(sha256(convert_to(${ledgers.lastHash} || ${digest}, 'UTF8')), 'hex')
      returning *
    )
    insert into ${ledgerEntries} (owner_id, position, hash, kind, record_id, retain_until)
    select owner_id, last_position, last_hash, ${kind}, ${record.id}, ${retainUntil(today)}
    from ledger`);
}
