import type { ChangePage } from '@vtc/core/contract/features/sync';
import type { Change, RecordKind } from '@vtc/core/sync/records';
import { gte } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { changes } from '../../database/tables';
import type { Feeds } from '../feature';

const PAGE_SIZE = 500;

type Stamp = Pick<Change, 'kind' | 'id'>;

async function loadKind(
  read: DriverRead,
  feeds: Feeds,
  kind: RecordKind,
  stamps: Stamp[],
): Promise<Change[]> {
  const feed = feeds[kind];
  invariant(feed, `a feature feeds ${kind} records`);
  const ids = stamps.filter((stamp) => stamp.kind === kind).map(({ id }) => id);
  const records = new Map((await feed.findAll(read, ids)).map((record) => [record.id, record]));
  return ids.map((id) => ({ kind, id, record: records.get(id) ?? null }));
}

/**
 * Records are read after their stamps, so one may be newer than the cursor says. It then comes
 * again on a later page, which is harmless. Undefined for a cursor beyond the driver's last revision.
 */
export async function listChanges(
  read: DriverRead,
  feeds: Feeds,
  cursor = '',
): Promise<ChangePage | undefined> {
  const { epoch, backupRevision } = read.driver;
  const [, seenEpoch = epoch, seen = 0] = /^(.+)\.(\d{1,15})$/.exec(cursor) ?? [];
  const after = seenEpoch === epoch ? Number(seen) : 0;
  // The cursor's own stamp is still there, unless a later one has replaced it.
  const fromCursor = await read.db
    .select({ kind: changes.kind, id: changes.id, revision: changes.revision })
    .from(changes)
    .where(owned(read, changes, gte(changes.revision, after)))
    .orderBy(changes.revision)
    .limit(PAGE_SIZE + 1);
  if (after > 0 && fromCursor.length === 0) return undefined;
  const next = fromCursor.filter(({ revision }) => revision > after).slice(0, PAGE_SIZE);
  // A page never mixes what a backup held with what was written since.
  const fromBackup = next.filter(({ revision }) => revision <= backupRevision);
  const stamps = fromBackup.length > 0 ? fromBackup : next;

  const kinds = uniq(stamps.map(({ kind }) => kind));
  const byKind = await Promise.all(kinds.map((kind) => loadKind(read, feeds, kind, stamps)));
  return {
    changes: byKind.flat(),
    cursor: `${epoch}.${stamps.at(-1)?.revision ?? after}`,
    hasMore: next.length === PAGE_SIZE || stamps.length < next.length,
    total: after === 0 ? await read.db.$count(changes, owned(read, changes)) : null,
    isCallerAhead: seenEpoch !== epoch && Number(seen) > backupRevision,
    isFromBackup: fromBackup.length > 0,
  };
}
