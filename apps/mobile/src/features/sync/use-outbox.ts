import type { UseQueryResult } from '@tanstack/react-query';
import type { Id } from '@vtc/core/identifiers/id';
import { and, eq } from 'drizzle-orm';
import { useLocalQuery } from '../../data/use-local-query';
import { type OutboxEntry, outbox } from '../../sync/tables';

export interface UnsentWork {
  queued: number;
  refused: OutboxEntry[];
}

export function useOutbox(): UseQueryResult<UnsentWork> {
  return useLocalQuery(['outbox'], async (db) => ({
    queued: await db.$count(outbox, eq(outbox.state, 'queued')),
    refused: await db
      .select()
      .from(outbox)
      .where(eq(outbox.state, 'refused'))
      .orderBy(outbox.position),
  }));
}

/** Whether a change to `recordId` has yet to reach the server. */
export function useHasQueuedChange(recordId: Id): boolean {
  const { data: queuedCount = 0 } = useLocalQuery(['queued changes', recordId], (db) =>
    db.$count(outbox, and(eq(outbox.recordId, recordId), eq(outbox.state, 'queued'))),
  );
  return queuedCount > 0;
}
