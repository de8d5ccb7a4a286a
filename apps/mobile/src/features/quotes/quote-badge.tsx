import { hasExpired, type Quote } from '@vtc/core/quotes/quote';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { useToday } from '../profile/use-profile';

export function QuoteBadge({ quote }: { quote: Quote }): ReactNode {
  const today = useToday();
  if (quote.status === 'accepted') return <Badge label="Accepté" tone="positive" />;
  if (quote.status === 'declined') return <Badge label="Refusé" tone="danger" />;
  if (hasExpired(quote, today)) return <Badge label="Expiré" tone="muted" />;
  return <Badge label="En attente" tone="warning" />;
}
