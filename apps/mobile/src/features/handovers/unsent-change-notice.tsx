import type { Handover } from '@vtc/core/handovers/handover';
import type { BookingOrder } from '@vtc/core/orders/order';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { isOfflineAtom } from '../../session/atoms';
import { Delayed } from '../../ui/delayed';
import { Notice } from '../../ui/notice';
import { useHasQueuedChange } from '../sync/use-outbox';

/** Longer than a sync takes on a working network. */
const NOTICE_DELAY_MS = 4_000;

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
      <Notice tone="warning">
        {`Votre changement attend le réseau\u00a0: ${handover.partnerName} ne l’a pas reçu. Si c’est urgent, téléphonez-lui.`}
      </Notice>
    </Delayed>
  );
}
