import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { usePremium } from './use-premium';

/** Marks a locked feature. A driver who has Premium sees nothing. */
export function PremiumBadge(): ReactNode {
  return !usePremium().isPremium && <Badge label="Premium" tone="accent" />;
}
