import { createApiClient } from '@vtc/core/contract/api-client';
import { routes } from '@vtc/core/contract/routes';
import { useSetAtom } from 'jotai';
import { err } from 'neverthrow';
import { type Action, useAction } from '../../data/use-action';
import { signInAtom } from '../../session/atoms';
import { usePorts } from '../../session/contexts';

export function useSendCode(onSent: (email: string) => void): Action<{ email: string }> {
  const { serverUrl, fetch } = usePorts();
  return useAction(
    (body: { email: string }) => createApiClient(serverUrl, fetch)(routes.sendSignInCode, { body }),
    {
      onDone: (_, { email }) => onSent(email),
    },
  );
}

export interface SignInCallbacks {
  onDone?(): void;
  navigateOnDone?(): void;
}

export function useEnterCode(callbacks: SignInCallbacks): Action<{ email: string; code: string }> {
  const ports = usePorts();
  const signIn = useSetAtom(signInAtom);
  return useAction(async (body: { email: string; code: string }) => {
    const answer = await createApiClient(ports.serverUrl, ports.fetch)(routes.signIn, { body });
    if (answer.isErr()) return err(answer.error);
    return signIn(ports, { ...answer.value, email: body.email });
  }, callbacks);
}
