import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Drizzle's wrapper quotes the query's parameters, which hold client data: log what it wraps. */
export function rootFault(fault: unknown): unknown {
  return fault instanceof DrizzleQueryError ? fault.cause : fault;
}

function postgresError(fault: unknown): pg.DatabaseError | undefined {
  const root = rootFault(fault);
  return root instanceof pg.DatabaseError ? root : undefined;
}

const LOCK_NOT_AVAILABLE = '55P03';
const DEADLOCK_DETECTED = '40P01';
const UNIQUE_VIOLATION = '23505';

export function isLockContention(fault: unknown): boolean {
  const code = postgresError(fault)?.code;
  return code === LOCK_NOT_AVAILABLE || code === DEADLOCK_DETECTED;
}

/** A record was created under an id that its driver has already used. */
export function isIdTaken(fault: unknown): boolean {
  const error = postgresError(fault);
  return error?.code === UNIQUE_VIOLATION && Boolean(error.constraint?.endsWith('_owner_id_id_pk'));
}

/** Gives a fault of a direct call to `pg` the wrapper that those made through Drizzle have. */
export function asQueryFault(cause: Error): never {
  throw new DrizzleQueryError('transaction', [], cause);
}

// Classes of PostgreSQL's codes: connection lost, resources exhausted, shutting down, read-only.
const OUTAGE = /^(08|53|57|25006|25P03)/;

/** The query got no answer, or one that says "not now": the same request may well succeed later. */
export function isOutage(fault: unknown): boolean {
  if (!(fault instanceof DrizzleQueryError)) return false;
  const answer = postgresError(fault);
  return !answer || OUTAGE.test(answer.code ?? '');
}
