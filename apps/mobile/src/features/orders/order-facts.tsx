import { formatDay, formatInstant } from '@vtc/core/calendar/format-dates';
import type { Instant } from '@vtc/core/calendar/instant';
import { formatPhone } from '@vtc/core/identifiers/phone';
import { formatDistance } from '@vtc/core/orders/distance';
import type { BookingOrder } from '@vtc/core/orders/order';
import { isBookedAhead } from '@vtc/core/orders/order-life';
import type { ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Fact } from '../../ui/fact';
import { useProfile } from '../profile/use-profile';

export function OrderFacts({ order }: { order: BookingOrder }): ReactNode {
  const { timeZone } = useProfile();
  const when = (moment: Instant): string => formatInstant(moment, timeZone, formatDay);
  const isBooking = order.status !== 'draft' && isBookedAhead(order);
  return (
    <Card>
      <Fact label="Notes" value={order.notes} />
      <Fact
        label="Téléphone du passager"
        value={order.passengerPhone && formatPhone(order.passengerPhone)}
      />
      <Fact label="Référence du client" value={order.clientReference} />
      <Fact
        label="Distance"
        value={order.distanceMeters ? formatDistance(order.distanceMeters) : null}
      />
      <Fact label={isBooking ? 'Réservée le' : 'Saisie le'} value={when(order.bookedAt)} />
      <Fact label="Auparavant prévue le" value={order.previousTimes.map(when).join('\n')} />
    </Card>
  );
}
