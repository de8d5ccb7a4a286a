import type { DayRange } from '@vtc/core/calendar/calendar-day';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { openTab } from '../../navigation/navigate';
import { Notice } from '../../ui/notice';
import { useUninvoicedRideCount } from '../invoices/use-rides-to-invoice';

/** A payment is recorded on an invoice, so the figures of `period` omit its uninvoiced rides. */
export function UninvoicedRidesNotice({ period }: { period: DayRange }): ReactNode {
  const rideCount = useUninvoicedRideCount(period);
  if (rideCount === 0) return null;
  const openRides = (): void => openTab('Orders', { filter: 'toInvoice' });
  return (
    <Notice tone="warning" action={{ label: 'Voir les courses', onPress: openRides }}>
      {`Il reste ${countOf(rideCount, 'course')} à facturer sur cette période. Un paiement reçu sans facture n’est pas compté ici.`}
    </Notice>
  );
}
