import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';

/** Marks a locked feature. */
export function PremiumBadge(): ReactNode {
  return <Badge label="Premium" tone="accent" />;
}
