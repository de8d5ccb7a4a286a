import type { Refusal } from '@vtc/core/contract/problems';
import type { Id } from '@vtc/core/identifiers/id';
import { inArray } from 'drizzle-orm';
import { err, type Result } from 'neverthrow';
import type { Context } from '../context';
import { isIdTaken, isLockContention } from './database-faults';
import { type DriverWrite, scopeOf } from './driver-scope';
import { type Idempotency, once } from './idempotency';
import { placeholder, prepared } from './prepared';
import { drivers } from './tables';

const LOCK_RETRIES = 3;

export type Outcome<Value> = Promise<Result<Value, Refusal>>;

export interface WriteRequest {
  driverId: Id;
  /** A second driver to lock, for an operation that changes both. */
  otherDriverId?: Id;
  idempotency?: Idempotency;
}

/** `other` is undefined when no second driver was asked for, or that account no longer exists. */
export type Operation<Value> = (write: DriverWrite, other?: DriverWrite) => Outcome<Value>;

const lockDrivers = prepared((db) =>
  db
    .select()
    .from(drivers)
    .where(inArray(drivers.id, [placeholder('driverId'), placeholder('otherDriverId')]))
    // Two operations on the same pair of drivers would deadlock if they locked in opposite orders.
    .orderBy(drivers.id)
    .for('no key update'),
);

function attempt<Value>(
  context: Context,
  request: WriteRequest,
  operation: Operation<Value>,
): Outcome<Value> {
  const { driverId, otherDriverId, idempotency } = request;
  return context.transaction(async (db) => {
    const locked = await lockDrivers(db).execute({ driverId, otherDriverId });
    // Read under the lock, so that a later number never bears an earlier date.
    const now = context.clock.now();
    const [write, other] = [driverId, otherDriverId].map((id): DriverWrite | undefined => {
      const driver = locked.find((row) => row.id === id);
      return driver && { ...scopeOf(db, driver, now), locked: true };
    });
    if (!write) return err({ code: 'sign_in_required' });

    const run = (): Outcome<Value> => operation(write, other);
    return idempotency ? once(write, idempotency, run) : run();
  });
}

/**
 * The one way that a driver's records change: in a transaction, behind the driver's row lock, and at
 * most once per idempotency key. An operation makes no network call, as it holds the lock.
 */
export async function writeAs<Value>(
  context: Context,
  request: WriteRequest,
  operation: Operation<Value>,
): Outcome<Value> {
  for (let retries = 0; retries <= LOCK_RETRIES; retries += 1) {
    try {
      return await attempt(context, request, operation);
    } catch (fault) {
      if (isIdTaken(fault)) return err({ code: 'id_taken' });
      if (!isLockContention(fault)) throw fault;
    }
  }
  return err({ code: 'busy' });
}
