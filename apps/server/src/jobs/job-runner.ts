import { Logger, parseCronItems, type RunnerOptions, runOnce, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { rootFault } from '../database/database-faults';
import { reclaimAbandonedJobs } from './abandoned-jobs';
import type { Job, Sweep } from './job';
import { keepRunning } from './keep-running';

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
  const stopping = new AbortController();
  let running: Promise<void> | undefined;

  return {
    async start() {
      running = keepRunning(options, stopping.signal, context.log);
    },
    async stop() {
      stopping.abort();
      await running;
    },
    async runSweeps() {
      for (const sweep of sweeps) await sweep.run(context);
    },
    runQueued: async () => (running ? undefined : runOnce(options)),
  };
}
