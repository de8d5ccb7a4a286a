import type { BookingOrder, OrderStatus } from '@vtc/core/orders/order';
import { isCancelled } from '@vtc/core/orders/order-life';
import type { BadgeProps } from '../../ui/badge';

const BADGES: Record<OrderStatus, BadgeProps> = {
  draft: { label: 'Brouillon', tone: 'muted' },
  confirmed: { label: 'Confirmée', tone: 'accent' },
  handed_pending: { label: 'Proposée', tone: 'warning' },
  handed_accepted: { label: 'Cédée', tone: 'muted' },
  handed_refused: { label: 'Reprise', tone: 'warning' },
  done: { label: 'Terminée', tone: 'warning' },
  invoiced: { label: 'Facturée', tone: 'positive' },
  cancelled: { label: 'Annulée', tone: 'danger' },
};

export function orderBadge(order: BookingOrder): BadgeProps {
  if (isCancelled(order)) return BADGES.cancelled;
  const { status, handover } = order;
  const isSubcontracted = status === 'handed_accepted' && handover?.subcontracted;
  return isSubcontracted ? { label: 'Sous-traitée', tone: 'muted' } : BADGES[status];
}
