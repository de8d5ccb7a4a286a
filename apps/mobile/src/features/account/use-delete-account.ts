import { accountRoutes } from '@vtc/core/contract/features/account';
import { useSetAtom } from 'jotai';
import { type Action, useAction } from '../../data/use-action';
import { signOutAtom } from '../../session/atoms';
import { usePorts, useWorkspace } from '../../session/contexts';
import { useToast } from '../../ui/toast';

/** The phone is cleared only once the server has said that the account is gone. */
export function useDeleteAccount(): Action {
  const ports = usePorts();
  const { session } = useWorkspace();
  const erasePhone = useSetAtom(signOutAtom);
  const toast = useToast();
  return useAction(() => session.call(accountRoutes.deleteAccount, {}), {
    async onDone() {
      await erasePhone(ports);
      toast('Votre compte est supprimé.');
    },
  });
}
