import { formatDayAndMonth } from '@vtc/core/calendar/format-dates';
import { wallTimeAt } from '@vtc/core/calendar/time-zone';
import type { BookingOrder } from '@vtc/core/orders/order';
import { compact } from 'es-toolkit/array/compact';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { navigate } from '../../navigation/navigate';
import { IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { RowFrame, RowWithAction } from '../../ui/row';
import { Text } from '../../ui/text';
import { OrderAmount } from '../orders/order-amount';
import { routeInWords } from '../orders/rides';
import { useProfile } from '../profile/use-profile';

interface MonthlyRideRowProps {
  order: BookingOrder;
  checked: boolean;
  onPress(): void;
}

export function MonthlyRideRow({ order, ...checkbox }: MonthlyRideRowProps): ReactNode {
  const profile = useProfile();
  const { day, time } = wallTimeAt(order.scheduledAt, profile.timeZone);
  const bookingLabel = compact([order.passengerName, order.clientReference]).join(' · ');
  const openEditor = (): void => navigate('OrderEditor', { orderId: order.id });
  return (
    <RowWithAction
      action={<IconButton label="Modifier la course" icon={Pencil} onPress={openEditor} />}
    >
      <RowFrame {...checkbox}>
        <Stack gap="none" grow>
          <Inline gap="xs" spread wrap>
            <Text variant="strong" tabular>{`${formatDayAndMonth(day)} ${time}`}</Text>
            <OrderAmount order={order} />
          </Inline>
          {compact([bookingLabel, routeInWords(order)]).map((detail) => (
            <Text key={detail} variant="caption" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ))}
        </Stack>
      </RowFrame>
    </RowWithAction>
  );
}
