import type { Problem } from '@vtc/core/contract/problems';
import type { Result } from 'neverthrow';
import { useWorkspace } from '../session/contexts';
import type { Device } from '../sync/device';
import { type Action, type ActionOptions, useAction } from './use-action';

/** An action that saves commands on the phone. It is done before any of them reaches the server. */
export function useSave<Value, Input = void>(
  work: (save: Device['save'], input: Input) => PromiseLike<Result<Value, Problem>>,
  options?: ActionOptions<Value, Input>,
): Action<Input> {
  const { device } = useWorkspace();
  return useAction(async (input: Input) => {
    const saved = await work(device.save, input);
    void device.sync();
    return saved;
  }, options);
}
