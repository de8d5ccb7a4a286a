import { type Instant, minutesBetween } from '@vtc/core/calendar/instant';
import { formatDuration } from '@vtc/core/orders/duration';
import { isInvoiceable } from '@vtc/core/orders/invoiceable';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useNow } from '../../data/use-now';
import { navigate } from '../../navigation/navigate';
import { Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Sign } from '../../ui/sign';
import { Text } from '../../ui/text';
import { useIsTextLarge } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { InvoiceAction } from '../invoices/invoice-action';
import { RideSummary } from '../orders/ride-summary';
import { RideTiles } from '../orders/ride-tiles';
import type { Ride } from '../orders/rides';

const LONGEST_COUNTDOWN_MINUTES = 6 * 60;

function countdown(now: Instant, pickupTime: Instant): string {
  const minutes = Math.ceil(minutesBetween(now, pickupTime));
  if (minutes <= 0) return 'En cours';
  return minutes > LONGEST_COUNTDOWN_MINUTES
    ? 'Prochaine course'
    : `Dans ${formatDuration(minutes)}`;
}

export function CurrentRideSign({ ride }: { ride: Ride }): ReactNode {
  const now = useNow();
  const isTextLarge = useIsTextLarge();
  const open = (): void => navigate('Order', { orderId: ride.order.id });
  const aside = (
    <Inline gap="xs">
      <Text variant="label">{countdown(now, ride.order.scheduledAt)}</Text>
      <Icon glyph={ChevronRight} small />
    </Inline>
  );
  return (
    <Sign>
      {/* Large text would push the proof below the fold. */}
      {isTextLarge && <RideTiles ride={ride} />}
      <Touchable onPress={open}>
        <RideSummary ride={ride} aside={aside} />
      </Touchable>
      {!isTextLarge && <RideTiles ride={ride} />}
      {isInvoiceable(ride.order, now) && <InvoiceAction order={ride.order} isBrief />}
    </Sign>
  );
}
