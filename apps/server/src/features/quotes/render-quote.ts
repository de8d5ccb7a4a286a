import type { Id } from '@vtc/core/identifiers/id';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { quotes } from './tables';

/** Renders the PDF from the quote's snapshot. Returns undefined if the driver has no quote `id`. */
export async function renderQuote(
  read: DriverRead,
  id: Id,
  { renderer }: Context,
): Promise<{ fileName: string; content: Buffer } | undefined> {
  const [quote] = await read.db
    .select({ number: quotes.number, snapshot: quotes.snapshot, logo: quotes.logo })
    .from(quotes)
    .where(owned(read, quotes, eq(quotes.id, id)));
  if (!quote) return undefined;
  const content = await renderer.quote(quote.snapshot, quote.logo);
  return { fileName: `${quote.number}.pdf`, content };
}
