import { routes } from '@vtc/core/contract/routes';
import type { Partnership } from '@vtc/core/partners/partnership';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useServerAction } from '../../data/use-server-action';
import { useSharing } from '../../data/use-sharing';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { GuardedButton } from '../../ui/guarded-button';
import { ProblemNotice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { PartnerFacts } from './partner-facts';
import { partnerName } from './use-partnerships';

interface PartnerSheetProps {
  partnership: Partnership;
  onClose(): void;
}

function RemovePartnershipButton({ partnership, onClose }: PartnerSheetProps): ReactNode {
  const { id, status } = partnership;
  const remove = useServerAction(routes.removePartnership, () => ({ params: { id } }), {
    onDone: onClose,
  });
  return (
    <>
      <ProblemNotice problem={remove.problem} />
      <GuardedButton
        variant="danger"
        label={status === 'active' ? 'Confirmer la fin du partenariat' : 'Retirer l’invitation'}
        isPending={remove.isPending}
        onPress={remove.run}
      />
    </>
  );
}

export function PartnerSheet({ partnership, onClose }: PartnerSheetProps): ReactNode {
  const { status, business } = partnership;
  const { openLink } = useSharing();
  const [isAsking, setAsking] = useState(false);
  const removeButton = <RemovePartnershipButton partnership={partnership} onClose={onClose} />;

  // `ConfirmButton` would open a second modal over this one.
  if (isAsking) {
    return (
      <Sheet title={'Mettre fin au partenariat\u00a0?'} onClose={onClose}>
        <Text>
          Les propositions en attente seront retirées ou refusées. Les courses déjà acceptées sont
          maintenues.
        </Text>
        {removeButton}
        <Button label="Ne rien changer" variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={partnerName(partnership)} onClose={onClose}>
      <Card>
        <PartnerFacts partnership={partnership} />
      </Card>
      {status === 'active' ? (
        <Button
          label="Mettre fin au partenariat"
          variant="danger"
          onPress={() => setAsking(true)}
        />
      ) : (
        removeButton
      )}
      {business && (
        <Button label="Appeler" icon={Phone} onPress={() => openLink(`tel:${business.phone}`)} />
      )}
    </Sheet>
  );
}
