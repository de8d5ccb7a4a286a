import { NavigationContext } from '@react-navigation/native';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import type { Id } from '@vtc/core/identifiers/id';
import { useAtomValue } from 'jotai';
import { use, useState } from 'react';
import { navigate } from '../navigation/navigate';
import { isOfflineAtom } from '../session/atoms';
import { usePorts, useWorkspace } from '../session/contexts';
import { SERVER_QUERIES } from './query-client';
import { type Action, type ActionOptions, useAction } from './use-action';

const PAYMENT_REQUIRED = 402;

export interface ServerAction<Input = void> extends Action<Input> {
  /** As last seen. The action can still be tried. */
  isOffline: boolean;
}

/**
 * A write that needs the server's word, such as an invoice or a payment. `id` is for the record
 * that it creates, and stays the same until the outcome is known. A 402 opens the paywall.
 */
export function useServerAction<R extends Route, Input = void>(
  route: R,
  requestFor: (input: Input, id: Id) => RequestOf<R>,
  { onDone, navigateOnDone, onProblem }: ActionOptions<AnswerOf<R>, Input> = {},
): ServerAction<Input> {
  const { device, queryClient } = useWorkspace();
  const navigation = use(NavigationContext);
  const [openedAt] = useState(usePorts().clock.now);
  const screen = { openedAt, isFocused: () => navigation?.isFocused() ?? true };
  const action = useAction(
    (input: Input) => device.perform(route, (id) => requestFor(input, id), screen),
    {
      onDone(answer, input) {
        void queryClient.invalidateQueries({ queryKey: [SERVER_QUERIES] });
        return onDone?.(answer, input);
      },
      navigateOnDone,
      onProblem(problem) {
        if (problem.status === PAYMENT_REQUIRED) navigate('Paywall', { reason: problem.detail });
        if (problem.code === 'numbering_unconfirmed') navigate('ConfirmNumbering');
        onProblem?.(problem);
      },
    },
  );
  const hasOwnScreen =
    action.problem?.status === PAYMENT_REQUIRED || action.problem?.code === 'numbering_unconfirmed';
  const problem = hasOwnScreen ? null : action.problem;
  return { ...action, problem, isOffline: useAtomValue(isOfflineAtom) };
}
