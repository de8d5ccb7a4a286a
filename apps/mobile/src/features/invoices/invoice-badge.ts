import type { Invoice } from '@vtc/core/invoices/invoice';
import type { BadgeProps } from '../../ui/badge';

/** What the driver most needs to know of an invoice: first, whether money still has to move. */
export function invoiceBadge({ status, overdue, balance, paid }: Invoice): BadgeProps {
  if (overdue) return { label: 'En retard', tone: 'danger' };
  if (balance < 0) return { label: 'Trop-perçu', tone: 'warning' };
  if (status === 'credited_full') return { label: 'Annulée par avoir', tone: 'muted' };
  if (balance === 0) return { label: 'Payée', tone: 'positive' };
  if (status === 'credited_partial') return { label: 'Avoir partiel', tone: 'accent' };
  return { label: paid > 0 ? 'Payée en partie' : 'À encaisser', tone: 'accent' };
}
