import { EventEmitter } from 'node:events';
import { noop } from 'es-toolkit';
import type { WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Sweep } from './job';

/**
 * Left alone, the queue waits four hours before it frees the jobs of a process that was killed.
 * Each runner names its listening connection after itself, so the dead are those with none.
 */
export const reclaimAbandonedJobs: Sweep = {
  name: 'reclaim-abandoned-jobs',
  every: 'minute',
  async run({ db }) {
    await db.execute(`select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_by is not null
        and not exists (select from pg_stat_activity where application_name = locked_by)))`);
  },
};

function nameConnection(client: pg.ClientBase, name: string): void {
  // A connection that fails here is gone, and its name with it.
  client.query(`select set_config('application_name', $1, false)`, [name]).catch(noop);
}

/** The events by which a runner shows that it is alive. */
export function signsOfLife(): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  return events
    .on('pool:listen:success', ({ workerPool, client }) => {
      // The runner is about to send its own query, and a connection takes one at a time.
      client.once('drain', () => nameConnection(client, workerPool.id));
    })
    .on('pool:listen:release', ({ client }) => nameConnection(client, ''));
}
