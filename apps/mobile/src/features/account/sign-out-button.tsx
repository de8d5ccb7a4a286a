import { countOf } from '@vtc/core/text/count-of';
import { useSetAtom } from 'jotai';
import LogOut from 'lucide-react-native/icons/log-out';
import { ok } from 'neverthrow';
import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { signOutAtom } from '../../session/atoms';
import { usePorts } from '../../session/contexts';
import { ConfirmButton } from '../../ui/confirm-button';
import { Loaded } from '../../ui/loaded';
import { useOutbox } from '../sync/use-outbox';

function warningFor(unsent: number): { consequence: string; confirmLabel: string } {
  if (unsent === 0) {
    return {
      consequence:
        'Vos données seront effacées de ce téléphone. Vous les retrouverez toutes en vous reconnectant.',
      confirmLabel: 'Me déconnecter',
    };
  }
  return {
    consequence: `${countOf(unsent, 'modification n’existe', 'modifications n’existent')} que sur ce téléphone. Synchronisez d’abord pour ne rien perdre.`,
    confirmLabel: 'Me déconnecter quand même',
  };
}

export function SignOutButton(): ReactNode {
  const ports = usePorts();
  const endSession = useSetAtom(signOutAtom);
  const outboxQuery = useOutbox();
  const signOut = useAction(async () => ok(await endSession(ports)));
  return (
    <Loaded query={outboxQuery}>
      {({ queued, refused }) => (
        <ConfirmButton
          label="Se déconnecter"
          icon={LogOut}
          question={'Se déconnecter\u00a0?'}
          {...warningFor(queued + refused.length)}
          isPending={signOut.isPending}
          onConfirm={signOut.run}
        />
      )}
    </Loaded>
  );
}
