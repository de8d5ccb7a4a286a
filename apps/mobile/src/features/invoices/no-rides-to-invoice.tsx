import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';

export function NoRidesToInvoice(): ReactNode {
  return (
    <EmptyState
      icon={CalendarCheck}
      title="Rien à facturer pour ce mois"
      hint="Les courses terminées et pas encore facturées s’affichent ici. Essayez un autre mois."
    />
  );
}
