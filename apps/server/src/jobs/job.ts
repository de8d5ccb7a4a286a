import type { Id } from '@vtc/core/identifiers/id';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../database/database';
import { placeholder, preparedWrite } from '../database/prepared';

/** Work done after a commit. It is retried while it throws, so it must be safe to run twice. */
export interface Job<Payload = never> {
  name: string;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Timed work. It looks for what the clock says is due, so it catches up after any downtime. */
export interface Sweep {
  name: string;
  every: 'minute' | 'hour';
  run(context: Context): Promise<void>;
}

const addJob = preparedWrite(sql`
  select from graphile_worker.add_job(
    ${placeholder('name')}, ${placeholder('payload')}::json, job_key => ${placeholder('key')},
    flags => ${placeholder('flags')}::text[])`);

/**
 * Inside a transaction, the job exists only if it commits. A payload holds ids, never client data.
 * Jobs that wait under one `key` are merged into one. A job queued in a driver's write has the
 * driver's id as its flag, which account deletion uses to find it.
 */
export async function queueJob<Payload>(
  { db, driver }: { db: Db; driver?: { id: Id } },
  job: Job<Payload>,
  payload: NoInfer<Payload>,
  key: string | null = null,
): Promise<void> {
  const flags = driver ? [driver.id] : null;
  await addJob(db, { name: job.name, payload: JSON.stringify(payload), key, flags });
}
