import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { awaitsMyAnswer, partnerName, usePartnerships } from './use-partnerships';

export function InvitationNotice(): ReactNode {
  const invitation = usePartnerships().data?.partnerships.find(awaitsMyAnswer);
  if (!invitation) return null;
  return (
    <Notice action={{ label: 'Voir l’invitation', onPress: () => navigate('Partners') }}>
      {`${partnerName(invitation)} vous propose de devenir partenaires.`}
    </Notice>
  );
}
