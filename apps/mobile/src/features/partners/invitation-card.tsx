import { routes } from '@vtc/core/contract/routes';
import type { Partnership } from '@vtc/core/partners/partnership';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmButton } from '../../ui/confirm-button';
import { ProblemNotice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { PartnerFacts } from './partner-facts';
import { partnerName } from './use-partnerships';

export function InvitationCard({ partnership }: { partnership: Partnership }): ReactNode {
  const request = { params: { id: partnership.id } };
  const accept = useServerAction(routes.acceptPartnership, () => request);
  const decline = useServerAction(routes.removePartnership, () => request);
  return (
    <Card>
      <Text variant="heading">{partnerName(partnership)}</Text>
      <PartnerFacts partnership={partnership} />
      <Text variant="caption" color="muted">
        Recevoir ses courses est gratuit, et vous restez libre de les refuser.
      </Text>
      <ProblemNotice problem={accept.problem ?? decline.problem} />
      <Button label="Accepter l’invitation" isPending={accept.isPending} onPress={accept.run} />
      <ConfirmButton
        label="Décliner"
        variant="link"
        question={'Décliner cette invitation\u00a0?'}
        consequence="Ce confrère ne pourra pas vous proposer de courses."
        confirmLabel="Décliner l’invitation"
        isPending={decline.isPending}
        onConfirm={decline.run}
      />
    </Card>
  );
}
