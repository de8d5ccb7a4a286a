import { handoverNews } from '@vtc/core/handovers/handover-news';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { openDestination } from '../notifications/open-destination';
import { InvitationNotice } from '../partners/invitation-notice';
import { useProfile } from '../profile/use-profile';
import { useOpenHandovers } from './use-handovers';

/** For Accueil: what a partner has done reaches the driver here too, with or without a push. */
export function InboxNotice(): ReactNode {
  const { timeZone } = useProfile();
  const { offers, upsets } = useOpenHandovers();
  const [soonest] = offers;
  return (
    <>
      {upsets.map((handover) => {
        const { body, opens } = handoverNews(handover, timeZone);
        const action = { label: 'Voir la course', onPress: () => openDestination(opens) };
        return (
          <Notice key={handover.id} tone="warning" action={action}>
            {body}
          </Notice>
        );
      })}
      {soonest && (
        <Notice action={{ label: 'Répondre', onPress: () => navigate('Inbox') }}>
          {offers.length > 1
            ? `Vos partenaires vous proposent ${offers.length} courses.`
            : handoverNews(soonest, timeZone).body}
        </Notice>
      )}
      <InvitationNotice />
    </>
  );
}
