import { formatDayAndMonth } from '@vtc/core/calendar/format-dates';
import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import type { BookingOrder } from '@vtc/core/orders/order';
import { memo, type ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Badge } from '../../ui/badge';
import { RouteRow } from '../../ui/route-row';
import { Text } from '../../ui/text';
import { useProfile } from '../profile/use-profile';
import { OrderAmount } from './order-amount';
import { orderBadge } from './order-badge';
import { hasPrice, placesOf } from './rides';

interface OrderRowProps {
  order: BookingOrder;
  name: string;
  /** For a list that is not grouped by day. */
  showsDay?: boolean;
  hidesPrice?: boolean;
}

export const OrderRow = memo(function OrderRow({
  order,
  name,
  showsDay,
  hidesPrice,
}: OrderRowProps): ReactNode {
  const profile = useProfile();
  const { day, time } = wallTimeAt(order.scheduledAt, profile.timeZone);
  return (
    <RouteRow
      title={name}
      places={placesOf(order)}
      onPress={() => navigate('Order', { orderId: order.id })}
      when={
        <>
          <Text variant="strong" tabular>
            {time}
          </Text>
          {showsDay && (
            <Text variant="small" color="muted" tabular>
              {formatDayAndMonth(day)}
            </Text>
          )}
        </>
      }
      amount={!hidesPrice && hasPrice(order) && <OrderAmount order={order} />}
      badge={order.status !== 'confirmed' && <Badge {...orderBadge(order)} />}
    />
  );
});
