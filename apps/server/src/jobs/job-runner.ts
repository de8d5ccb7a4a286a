import {
  Logger,
  parseCronItems,
  type Runner,
  type RunnerOptions,
  run,
  runOnce,
  type Task,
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
  /** Runs the jobs that are ready, and returns when there is none. */
  runQueued(): Promise<void>;
}

export function createJobRunner(context: Context, jobs: Job[], sweeps: Sweep[]): JobRunner {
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
      runner = await run(options);
    },
    stop: async () => runner?.stop(),
    async runSweeps() {
      for (const sweep of sweeps) await sweep.run(context);
    },
    runQueued: () => runOnce(options),
  };
}
