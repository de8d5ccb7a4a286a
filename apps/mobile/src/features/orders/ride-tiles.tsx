import { TO_DRIVE } from '@vtc/core/orders/agenda';
import { checkProvable } from '@vtc/core/orders/booking-proof';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useSharing } from '../../data/use-sharing';
import { navigate } from '../../navigation/navigate';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { passengerPhoneOf, type Ride } from './rides';
import { RouteButton } from './route-button';

/** What a driver needs at the kerb. */
export function RideTiles({ ride }: { ride: Ride }): ReactNode {
  const { openLink } = useSharing();
  const { order } = ride;
  const phone = passengerPhoneOf(ride);
  return (
    <Inline wrap align="stretch">
      {checkProvable(order).isOk() && (
        <Button
          variant="tile"
          label="Justificatif"
          icon={ShieldCheck}
          onPress={() => navigate('BookingProof', { orderId: order.id })}
        />
      )}
      {TO_DRIVE.includes(order.status) && <RouteButton order={order} />}
      {phone && (
        <Button
          variant="tile"
          label="Appeler"
          icon={Phone}
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
    </Inline>
  );
}
