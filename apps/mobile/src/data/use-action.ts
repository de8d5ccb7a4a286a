import { useMutation } from '@tanstack/react-query';
import type { Problem } from '@vtc/core/contract/problems';
import type { Result } from 'neverthrow';
import { useRef } from 'react';
import { useRunWhenFocused } from '../navigation/use-run-when-focused';
import { problemOf, valueOrThrow } from './problem-of';

const RETRIES_UNDER_LOAD = 3;

export interface Action<Input = void> {
  /** Does nothing while a run is under way, so a double tap acts once. */
  run(input: Input): void;
  isPending: boolean;
  problem: Problem | null;
}

export interface ActionOptions<Value, Input> {
  onDone?(value: Value, input: Input): unknown;
  /** Runs after `onDone`: at once, when this screen is focused again, or never if it was closed. */
  navigateOnDone?(value: Value): unknown;
  onProblem?(problem: Problem): unknown;
}

/** Something that a tap sets off and that can fail. */
export function useAction<Value, Input = void>(
  work: (input: Input) => PromiseLike<Result<Value, Problem>>,
  { onDone, navigateOnDone, onProblem }: ActionOptions<Value, Input> = {},
): Action<Input> {
  const runWhenFocused = useRunWhenFocused();
  const isRunning = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (input: Input) => valueOrThrow(await work(input)),
    retry: (failures, fault) =>
      failures < RETRIES_UNDER_LOAD && problemOf(fault).code === 'unavailable',
    async onSuccess(value, input) {
      await onDone?.(value, input);
      if (navigateOnDone) runWhenFocused(() => navigateOnDone(value));
    },
    onError: (fault) => onProblem?.(problemOf(fault)),
    onSettled() {
      isRunning.current = false;
    },
  });

  return {
    isPending,
    problem: error && problemOf(error),
    run(input) {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
  };
}
