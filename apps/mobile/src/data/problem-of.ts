import { isProblem, type Problem, toProblem } from '@vtc/core/contract/problems';
import type { Result } from 'neverthrow';

/** Whatever was thrown, as something to show: no English error reaches the screen. */
export function problemOf(fault: unknown): Problem {
  return isProblem(fault) ? fault : toProblem({ code: 'phone_fault' });
}

/** TanStack Query wants a failure thrown. */
export function valueOrThrow<Value>(result: Result<Value, Problem>): Value {
  if (result.isErr()) throw result.error;
  return result.value;
}
