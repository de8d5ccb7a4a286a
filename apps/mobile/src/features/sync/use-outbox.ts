import { eq } from 'drizzle-orm';
import { useLocalQuery } from '../../data/use-local-query';
import { type OutboxEntry, outbox } from '../../sync/tables';

interface UnsentWork {
  queued: number;
  refused: OutboxEntry[];
}

export function useOutbox(): UnsentWork {
  const { data } = useLocalQuery(['outbox'], async (db) => ({
    queued: await db.$count(outbox, eq(outbox.state, 'queued')),
    refused: await db
      .select()
      .from(outbox)
      .where(eq(outbox.state, 'refused'))
      .orderBy(outbox.position),
  }));
  return data ?? { queued: 0, refused: [] };
}
