import { EventEmitter } from 'node:events';
import { noop } from 'es-toolkit';
import {
  Logger,
  parseCronItems,
  type Runner,
  type RunnerOptions,
  run,
  runOnce,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Context } from '../context';
import { rootFault } from '../database/database-faults';
import type { Job, Sweep } from './job';

const SCHEDULES: Record<Sweep['every'], string> = { minute: '* * * * *', hour: '1 * * * *' };
const CONCURRENT_JOBS = 8;

export interface JobRunner {
  /** Works through the queue and runs the sweeps on their schedules, until stopped. */
  start(): Promise<void>;
  /** Lets the jobs under way finish. */
  stop(): Promise<void>;
  runSweeps(): Promise<void>;
  /** Unless the runner is started, runs the jobs that are ready until there is none. */
  runQueued(): Promise<void>;
}

/**
 * Left alone, the queue waits four hours before it frees the jobs of a process that was killed.
 * Each runner names its listening connection after itself, so the dead are those with none.
 */
const reclaimAbandonedJobs: Sweep = {
  name: 'reclaim-abandoned-jobs',
  every: 'minute',
  async run({ db }) {
    await db.execute(`select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where locked_by is not null and not exists (select from pg_stat_activity where application_name = locked_by)))`);
  },
};

function namingItsConnection(): WorkerEvents {
  const events: WorkerEvents = new EventEmitter();
  return events.on('pool:listen:success', ({ workerPool, client }) => {
    // A connection that fails here is opened again, and comes back this way.
    client.query(`select set_config('application_name', $1, false)`, [workerPool.id]).catch(noop);
  });
}

export function createJobRunner(context: Context, jobs: Job[], featureSweeps: Sweep[]): JobRunner {
  const sweeps = [reclaimAbandonedJobs, ...featureSweeps];
  const taskOf = (job: Job): [string, Task] => [
    job.name,
    (payload) =>
      job.run(context, payload as never).catch((fault) => Promise.reject(rootFault(fault))),
  ];
  const options: RunnerOptions = {
    pgPool: context.pool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    taskList: Object.fromEntries([...jobs, ...sweeps].map(taskOf)),
    parsedCronItems: parseCronItems(
      sweeps.map(({ name, every }) => ({
        task: name,
        match: SCHEDULES[every],
        // The next run finds whatever this one missed, so a sweep is neither retried nor piled up.
        options: { maxAttempts: 1, jobKey: name },
      })),
    ),
    logger: new Logger(() => (level, message) => {
      if (level === 'error') context.log.error(message);
    }),
  };
  let runner: Runner | undefined;

  return {
    async start() {
      runner = await run({ ...options, events: namingItsConnection() });
    },
    stop: async () => runner?.stop(),
    async runSweeps() {
      for (const sweep of sweeps) await sweep.run(context);
    },
    runQueued: async () => (runner ? undefined : runOnce(options)),
  };
}
