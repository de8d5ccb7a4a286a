import { addMinutes } from '@vtc/core/calendar/instant';
import { and, eq, getTableColumns, lt } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { Sweep } from '../jobs/job';
import type { DriverWrite } from './driver-scope';
import { placeholder, prepared, preparedInsert } from './prepared';
import { idempotencyKeys } from './tables';
import type { Outcome } from './write-path';

const KEPT_MINUTES = 180 * 24 * 60;

export interface Idempotency {
  key: string;
  /** A digest of the request, which tells a retry from another request under the same key. */
  fingerprint: string;
}

const findAnswer = prepared((db) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.ownerId, placeholder('ownerId')),
        eq(idempotencyKeys.key, placeholder('key')),
      ),
    ),
);

const keepAnswer = preparedInsert(idempotencyKeys, getTableColumns(idempotencyKeys));

/** Answers a repeated request with its first success. A refusal is not kept, and is judged anew. */
export async function once<Value>(
  { db, driver, now }: DriverWrite,
  { key, fingerprint }: Idempotency,
  run: () => Outcome<Value>,
): Outcome<Value> {
  const ownerId = driver.id;
  const [stored] = await findAnswer(db).execute({ ownerId, key });
  if (stored?.fingerprint === fingerprint) return ok(stored.answer as Value);
  if (stored) return err({ code: 'idempotency_key_reused' });

  const result = await run();
  if (result.isOk()) {
    await keepAnswer(db, { ownerId, key, fingerprint, answer: result.value, createdAt: now });
  }
  return result;
}

export const forgetOldIdempotencyKeys: Sweep = {
  name: 'forget-old-idempotency-keys',
  every: 'hour',
  async run({ db, clock }) {
    const oldest = addMinutes(clock.now(), -KEPT_MINUTES);
    await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, oldest));
  },
};
