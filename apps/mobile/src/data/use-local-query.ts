import { keepPreviousData, type UseQueryResult, useQuery } from '@tanstack/react-query';
import type { Id } from '@vtc/core/identifiers/id';
import type { RecordKind, RecordOf } from '@vtc/core/sync/records';
import { useWorkspace } from '../session/contexts';
import { type Collection, findRecord } from '../sync/collection';
import type { Db } from '../sync/local-database';
import { LOCAL_QUERIES } from './query-client';

/**
 * Reads SQLite, again whenever anything in it changes. Nothing is cached for a closed screen, so a
 * form never opens on old values. While the key changes, as in a search, the last result stays.
 */
export function useLocalQuery<Value>(
  key: unknown[],
  read: (db: Db) => PromiseLike<Value>,
): UseQueryResult<Value> {
  const { db } = useWorkspace().device;
  return useQuery({
    queryKey: [LOCAL_QUERIES, ...key],
    queryFn: async () => read(db),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

/** Its data is null when the phone has no such record. */
export function useRecord<Kind extends RecordKind>(
  collection: Collection<Kind>,
  id: Id | null | undefined,
): UseQueryResult<RecordOf<Kind> | null> {
  return useLocalQuery([collection.kind, id], async (db) =>
    id ? findRecord(db, collection, id) : null,
  );
}
