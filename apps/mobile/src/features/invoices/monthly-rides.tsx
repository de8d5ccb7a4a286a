import { type CalendarDay, periodOf } from '@vtc/core/calendar/calendar-day';
import { formatDay } from '@vtc/core/calendar/format-dates';
import type { Id } from '@vtc/core/identifiers/id';
import { countOf } from '@vtc/core/text/count-of';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactNode, useState } from 'react';
import { navigate, replaceScreen } from '../../navigation/navigate';
import { Button, IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { Loaded } from '../../ui/loaded';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useToday } from '../profile/use-profile';
import { InvoiceOrders } from './invoice-action';
import { InvoiceMonthPicker } from './invoice-month-picker';
import { MonthlyRideRow } from './monthly-ride-row';
import { NoRidesToInvoice } from './no-rides-to-invoice';
import { useRidesToInvoice, useUpcomingRideCount } from './use-rides-to-invoice';

/** A summary invoice is due by the end of the month that it covers (CGI 289 I-3). */
function LateWarning({ month }: { month: CalendarDay }): ReactNode {
  const { to: deadline } = periodOf(month, 'month');
  if (useToday() <= deadline) return null;
  return (
    <Notice tone="warning">
      {`Cette facture était à émettre au plus tard le ${formatDay(deadline)}. Elle portera la date d’aujourd’hui.`}
    </Notice>
  );
}

interface MonthlyRidesProps {
  clientId: Id;
  initialMonth: CalendarDay;
  /** The orders of the invoice being corrected. If set, only these are ticked by default. */
  correctedOrderIds?: Id[];
}

export function MonthlyRides({
  clientId,
  initialMonth,
  correctedOrderIds,
}: MonthlyRidesProps): ReactNode {
  const [month, setMonth] = useState(initialMonth);
  const [tickOverrides, setTickOverrides] = useState<Record<Id, boolean>>({});
  const rides = useRidesToInvoice(month, clientId);
  const upcomingCount = useUpcomingRideCount(month, clientId);
  const orders = rides.data?.map(({ order }) => order) ?? [];
  const isTicked = (id: Id): boolean =>
    tickOverrides[id] ?? correctedOrderIds?.includes(id) ?? true;
  const ticked = orders.filter(({ id }) => isTicked(id));
  const isAllTicked = ticked.length === orders.length;

  function toggleAll(): void {
    setTickOverrides(Object.fromEntries(orders.map(({ id }) => [id, !isAllTicked])));
  }

  const summary = (
    <Stack gap="xs">
      {!correctedOrderIds && <LateWarning month={month} />}
      {upcomingCount > 0 && (
        <Notice>{`Ce client a encore ${countOf(upcomingCount, 'course prévue', 'courses prévues')} ce mois-ci.`}</Notice>
      )}
      <Inline spread>
        <Text variant="label">{`${countOf(ticked.length, 'course')} sur ${orders.length}`}</Text>
        <Button
          variant="link"
          label={isAllTicked ? 'Tout décocher' : 'Tout cocher'}
          onPress={toggleAll}
        />
      </Inline>
    </Stack>
  );
  const footer = ticked.length > 0 && (
    <InvoiceOrders
      orders={ticked}
      openInvoice={({ id }) => replaceScreen('Invoice', { invoiceId: id })}
    />
  );

  return (
    <Screen
      title="Facture mensuelle"
      subtitle={rides.data?.[0]?.client.name}
      actions={
        <IconButton
          label="Modifier le client"
          icon={UserPen}
          onPress={() => navigate('ClientEditor', { clientId })}
        />
      }
      scrolls={false}
      footer={footer}
    >
      <Loaded query={rides}>
        {() => (
          <List
            items={orders}
            keyOf={({ id }) => id}
            header={
              <Stack gap="sm">
                <InvoiceMonthPicker month={month} clientId={clientId} onChange={setMonth} />
                {orders.length > 0 && summary}
              </Stack>
            }
            empty={<NoRidesToInvoice />}
            renderItem={(order) => (
              <MonthlyRideRow
                order={order}
                checked={isTicked(order.id)}
                onPress={() =>
                  setTickOverrides({ ...tickOverrides, [order.id]: !isTicked(order.id) })
                }
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
