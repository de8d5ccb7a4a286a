import { setTimeout as sleep } from 'node:timers/promises';
import type { Server } from '../src/server';

/** Runs the sweeps, gives each failed job one more try, and returns once the queue is at rest. */
export async function runDueWork({ jobs, context: { pool } }: Server): Promise<void> {
  await pool.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`,
  );
  await jobs.runSweeps();
  for (;;) {
    await jobs.runQueued();
    const busy = await pool.query(
      'select from graphile_worker.jobs where locked_at is not null or (attempts = 0 and run_at <= now()) limit 1',
    );
    if (!busy.rowCount) return;
    await sleep(20);
  }
}
