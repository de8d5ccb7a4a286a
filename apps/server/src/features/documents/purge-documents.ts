import { purgeBefore } from '@vtc/core/invoices/retention';
import { and, eq, inArray, lt, notExists, or, sql } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import type { Sweep } from '../../jobs/job';
import { archivedLogos } from '../logo/tables';
import { type DocumentKey, FORMATS, fileKey, isDocument } from './stored-files';
import { documents } from './tables';

const BATCH = 200;

async function deleteRows(context: Context, expired: readonly DocumentKey[]): Promise<void> {
  const owners = expired.map(({ ownerId }) => ownerId);
  const carriesLogo = and(
    eq(documents.ownerId, archivedLogos.ownerId),
    eq(documents.logoHash, archivedLogos.hash),
  );
  await context.transaction(async (db) => {
    await db.execute(sql`set local vtc.purge = 'on'`);
    await db.delete(documents).where(or(...expired.map(isDocument)));
    const isUnused = notExists(db.select({ id: documents.id }).from(documents).where(carriesLogo));
    await db.delete(archivedLogos).where(and(inArray(archivedLogos.ownerId, owners), isUnused));
    return ok();
  });
}

export const purgeDocuments: Sweep = {
  name: 'purge-documents',
  every: 'hour',
  async run(context) {
    for (;;) {
      const expired = await context.db
        .select({ ownerId: documents.ownerId, id: documents.id, number: documents.number })
        .from(documents)
        .where(lt(documents.retainUntil, purgeBefore(context.clock.now())))
        .limit(BATCH);
      if (expired.length === 0) return;
      // Files first: once its row is gone, nothing would lead back to a file left behind.
      const keys = expired.flatMap((document) =>
        FORMATS.map((format) => fileKey(document, format)),
      );
      await Promise.all(keys.map((key) => context.files.delete(key)));
      await deleteRows(context, expired);
    }
  },
};
