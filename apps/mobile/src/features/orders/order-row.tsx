import { formatNumericDay } from '@vtc/core/calendar/format-dates';
import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import type { BookingOrder } from '@vtc/core/orders/order';
import { memo, type ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useProfile } from '../profile/use-profile';
import { orderBadge } from './order-badge';
import { hasPrice, routeInWords } from './rides';

interface OrderRowProps {
  order: BookingOrder;
  clientName: string;
  /** For a list that is not grouped by day. */
  showsDay?: boolean;
  hidesPrice?: boolean;
}

export const OrderRow = memo(function OrderRow({
  order,
  clientName,
  showsDay,
  hidesPrice,
}: OrderRowProps): ReactNode {
  const profile = useProfile();
  const { day, time } = wallTimeAt(order.scheduledAt, profile.timeZone);
  return (
    <Row
      title={clientName}
      detail={routeInWords(order)}
      onPress={() => navigate('Order', { orderId: order.id })}
      leading={
        <>
          <Text variant="strong" tabular>
            {time}
          </Text>
          {showsDay && (
            <Text variant="small" color="muted" tabular>
              {formatNumericDay(day).slice(0, 5)}
            </Text>
          )}
        </>
      }
      trailing={
        <>
          {!hidesPrice && hasPrice(order) && <Amount amount={billOrders([order], profile).gross} />}
          {order.status !== 'confirmed' && <Badge {...orderBadge(order)} />}
        </>
      }
    />
  );
});
