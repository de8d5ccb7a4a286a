import type { QuoteSnapshot } from '@vtc/core/documents/quote-snapshot';
import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { quotes } from './tables';

export async function findQuoteSnapshot(
  read: DriverRead,
  id: Id,
): Promise<QuoteSnapshot | undefined> {
  const [quote] = await read.db
    .select({ snapshot: quotes.snapshot })
    .from(quotes)
    .where(owned(read, quotes, eq(quotes.id, id)));
  return quote?.snapshot;
}
