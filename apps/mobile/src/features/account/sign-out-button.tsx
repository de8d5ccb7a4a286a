import { countOf } from '@vtc/core/text/count-of';
import { useSetAtom } from 'jotai';
import LogOut from 'lucide-react-native/icons/log-out';
import { ok } from 'neverthrow';
import type { ComponentProps, ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { navigate } from '../../navigation/navigate';
import { signOutAtom } from '../../session/atoms';
import { usePorts, useWorkspace } from '../../session/contexts';
import { ConfirmButton } from '../../ui/confirm-button';
import { Loaded } from '../../ui/loaded';
import { useOutbox } from '../sync/use-outbox';

type Warning = Pick<
  ComponentProps<typeof ConfirmButton>,
  'consequence' | 'confirmLabel' | 'alternative'
>;

function getWarning(unsentCount: number, startSync: () => void): Warning {
  if (unsentCount === 0) {
    return {
      consequence:
        'Vos données seront effacées de ce téléphone. Vous les retrouverez toutes en vous reconnectant.',
      confirmLabel: 'Me déconnecter',
    };
  }
  return {
    consequence: `${countOf(unsentCount, 'modification n’existe', 'modifications n’existent')} que sur ce téléphone. Synchronisez d’abord pour ne rien perdre.`,
    confirmLabel: 'Me déconnecter quand même',
    alternative: { label: 'Synchroniser d’abord', onPress: startSync },
  };
}

export function SignOutButton(): ReactNode {
  const ports = usePorts();
  const { device } = useWorkspace();
  const endSession = useSetAtom(signOutAtom);
  const signOut = useAction(async () => ok(await endSession(ports)));

  function startSync(): void {
    void device.sync();
    navigate('Sync');
  }

  return (
    <Loaded query={useOutbox()}>
      {({ queued, refused }) => (
        <ConfirmButton
          label="Se déconnecter"
          icon={LogOut}
          question={'Se déconnecter\u00a0?'}
          {...getWarning(queued + refused.length, startSync)}
          isPending={signOut.isPending}
          onConfirm={signOut.run}
        />
      )}
    </Loaded>
  );
}
