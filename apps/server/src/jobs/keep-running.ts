import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { type RunnerOptions, run } from 'graphile-worker';
import type { Logger } from 'pino';
import { signsOfLife } from './abandoned-jobs';

const RESTART_AFTER_MS = 1_000;

// Unbatched, a job's outcome is written with nobody waiting for it: a shutdown may lose it, and a
// cut connection becomes an unhandled rejection that ends the process. Batched, it ends the runner.
const BATCHED_OUTCOMES = { completeJobBatchDelay: 20, failJobBatchDelay: 0 };
// In a burst, one query fetches the next jobs of all workers.
const preset = { worker: { ...BATCHED_OUTCOMES, localQueue: { size: 16 } } };

/** Works through the queue until `signal`, replacing a runner that a database outage has ended. */
export async function keepRunning(
  options: RunnerOptions,
  signal: AbortSignal,
  log: Logger,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await run({ ...options, preset, events: signsOfLife() });
      // `stop` rejects if the runner has already ended.
      aborted.then(() => runner.stop()).catch(noop);
      await runner.promise;
    } catch (err) {
      log.error({ err }, 'the job runner failed');
    }
    await sleep(RESTART_AFTER_MS, undefined, { signal }).catch(noop);
  }
}
