import type { Handover } from '@vtc/core/handovers/handover';
import { expectedEnd } from '@vtc/core/orders/agenda';
import type { BookingOrder } from '@vtc/core/orders/order';
import type { ReactNode } from 'react';
import { useNow } from '../../data/use-now';
import { Delayed } from '../../ui/delayed';
import { Notice } from '../../ui/notice';
import { useHasQueuedChange } from '../sync/use-outbox';

/** Longer than a sync takes on a working network. */
const NOTICE_DELAY_MS = 1_000;

interface UnsentChangeNoticeProps {
  order: BookingOrder;
  handover: Handover;
}

/** Warns that the other driver does not yet know of an edit or a cancellation made on this phone. */
export function UnsentChangeNotice({ order, handover }: UnsentChangeNoticeProps): ReactNode {
  const hasQueuedChange = useHasQueuedChange(order.id);
  const isOver = expectedEnd(order) <= useNow() || order.status === 'done';
  if (!order.handover || !hasQueuedChange || isOver) return null;
  return (
    <Delayed delayMs={NOTICE_DELAY_MS}>
      <Notice tone="warning">
        {`Votre changement attend le réseau\u00a0: ${handover.partnerName} ne l’a pas reçu. Si c’est urgent, téléphonez-lui.`}
      </Notice>
    </Delayed>
  );
}
