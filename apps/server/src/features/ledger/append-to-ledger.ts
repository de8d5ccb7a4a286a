import { retainUntil } from '@vtc/core/invoices/retention';
import type { RecordOf } from '@vtc/core/sync/records';
import { sql } from 'drizzle-orm';
import type { DriverWrite } from '../../database/driver-scope';
import { placeholder, preparedWrite } from '../../database/prepared';
import { type ChainedKind, digestOf, nextHash } from './digest';
import { ledgerEntries, ledgers } from './tables';

// PostgreSQL works out `nextHash` itself, which spares two round trips under the driver's lock.
const appendEntry = preparedWrite(sql`
  with ledger as (
    insert into ${ledgers} (owner_id, last_position, last_hash)
    values (${placeholder('ownerId')}, 1, ${placeholder('firstHash')})
    on conflict (owner_id) do update set
      last_position = ${ledgers.lastPosition} + 1,
      last_hash = encode(sha256(convert_to(${ledgers.lastHash} || ${placeholder('digest')}, 'UTF8')), 'hex')
    returning *
  )
  insert into ${ledgerEntries} (owner_id, position, hash, kind, record_id, retain_until)
  select owner_id, last_position, last_hash,
    ${placeholder('kind')}, ${placeholder('recordId')}, ${placeholder('retainUntil')}
  from ledger`);

export async function appendToLedger<Kind extends ChainedKind>(
  { db, driver, today }: DriverWrite,
  kind: Kind,
  record: RecordOf<Kind>,
): Promise<void> {
  const digest = digestOf(kind, record);
  await appendEntry(db, {
    ownerId: driver.id,
    kind,
    recordId: record.id,
    digest,
    firstHash: nextHash('', digest),
    retainUntil: retainUntil(today),
  });
}
