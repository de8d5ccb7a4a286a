import type { Handover } from '@vtc/core/handovers/handover';
import type { BookingOrder } from '@vtc/core/orders/order';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useSharing } from '../../data/use-sharing';
import { isOfflineAtom } from '../../session/atoms';
import { Delayed } from '../../ui/delayed';
import { Notice } from '../../ui/notice';
import { usePartnerships } from '../partners/use-partnerships';
import { useHasQueuedChange } from '../sync/use-outbox';

/** Longer than a sync takes on a working network. */
const NOTICE_DELAY_MS = 4_000;

function CallPartnerNotice({ handover }: { handover: Handover }): ReactNode {
  const { openLink } = useSharing();
  const partnerships = usePartnerships().data?.partnerships ?? [];
  const phone = partnerships.find(({ partnerId }) => partnerId === handover.partnerId)?.business
    ?.phone;
  const label = `Appeler ${handover.partnerName}`;
  const action = phone ? { label, onPress: () => openLink(`tel:${phone}`) } : undefined;
  return (
    <Notice tone="warning" action={action}>
      {`Votre changement attend le réseau\u00a0: ${handover.partnerName} ne l’a pas reçu. Si c’est urgent, téléphonez-lui.`}
    </Notice>
  );
}

interface UnsentChangeNoticeProps {
  order: BookingOrder;
  handover: Handover;
}

/** Warns that the other driver does not yet know of an edit or a cancellation made on this phone. */
export function UnsentChangeNotice({ order, handover }: UnsentChangeNoticeProps): ReactNode {
  const hasQueuedChange = useHasQueuedChange(order.id);
  const isOffline = useAtomValue(isOfflineAtom);
  const isLive = handover.status === 'pending' || handover.status === 'accepted';
  if (!hasQueuedChange || !isLive || order.status === 'done') return null;
  return (
    <Delayed delayMs={isOffline ? 0 : NOTICE_DELAY_MS}>
      <CallPartnerNotice handover={handover} />
    </Delayed>
  );
}
