import { routes } from '@vtc/core/contract/routes';
import type { Partnership } from '@vtc/core/partners/partnership';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { useSharing } from '../../data/use-sharing';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DestructiveButton } from '../../ui/destructive-button';
import { ProblemNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PartnerFacts } from './partner-facts';
import { partnerName } from './use-partnerships';

interface PartnerSheetProps {
  partnership: Partnership;
  onClose(): void;
}

export function PartnerSheet({ partnership, onClose }: PartnerSheetProps): ReactNode {
  const { id, status, business } = partnership;
  const { openLink } = useSharing();
  const remove = useServerAction(routes.removePartnership, () => ({ params: { id } }), {
    onDone: onClose,
  });

  return (
    <Sheet title={partnerName(partnership)} onClose={onClose}>
      <Card>
        <PartnerFacts partnership={partnership} />
      </Card>
      {status === 'active' && (
        <Text variant="caption" color="muted">
          Mettre fin au partenariat annule les propositions en attente. Les courses déjà acceptées
          sont maintenues.
        </Text>
      )}
      <ProblemNotice problem={remove.problem} />
      <DestructiveButton
        label={status === 'active' ? 'Mettre fin au partenariat' : 'Retirer l’invitation'}
        isPending={remove.isPending}
        onPress={remove.run}
      />
      {business && (
        <Button label="Appeler" icon={Phone} onPress={() => openLink(`tel:${business.phone}`)} />
      )}
    </Sheet>
  );
}
