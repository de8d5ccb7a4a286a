import type { Client } from '@vtc/core/clients/client';
import { awaitsVerification } from '@vtc/core/clients/verification';
import { routes } from '@vtc/core/contract/routes';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { navigate } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { useToast } from '../../ui/toast';
import { verificationBadge } from './verification-badge';

export function VerificationNotice({ client }: { client: Client }): ReactNode {
  const toast = useToast();
  // Saving a client, even unchanged, makes the server ask again about what is unconfirmed.
  const retry = useServerAction(
    routes.changeClient,
    () => ({ params: { id: client.id }, body: {} }),
    {
      onDone: (checked) =>
        awaitsVerification(checked) && toast('Le service ne répond toujours pas.'),
      onProblem: ({ detail }) => toast(detail),
    },
  );
  const badge = verificationBadge(client);
  if (!badge) return null;

  const action = awaitsVerification(client)
    ? { label: 'Réessayer maintenant', onPress: retry.run }
    : {
        label: 'Ouvrir la fiche',
        onPress: () => navigate('ClientEditor', { clientId: client.id }),
      };
  return (
    <Notice tone={badge.tone} action={action}>
      {badge.advice}
    </Notice>
  );
}
