import { noop } from 'es-toolkit/function/noop';

/** Calls made during a run share the next one, so each gets a run that started after it asked. */
export function oneAtATime<Value>(run: () => Promise<Value>): () => Promise<Value> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Value> | undefined;
  return async () => {
    waiting ??= last.then(() => {
      waiting = undefined;
      return run();
    });
    last = waiting.catch(noop);
    return waiting;
  };
}
