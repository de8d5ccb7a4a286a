import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import type { Client } from '@vtc/core/clients/client';
import { billOrders } from '@vtc/core/invoices/bill-orders';
import type { Cents } from '@vtc/core/money/cents';
import type { BookingOrder } from '@vtc/core/orders/order';
import { countOf } from '@vtc/core/text/count-of';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { type ReactNode, useState } from 'react';
import { navigate } from '../../navigation/navigate';
import { Amount } from '../../ui/amount';
import { List } from '../../ui/list';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import type { Ride } from '../orders/rides';
import { useProfile } from '../profile/use-profile';
import { InvoiceMonthPicker } from './invoice-month-picker';
import { NoRidesToInvoice } from './no-rides-to-invoice';
import { useDeposits } from './use-left-to-bill';
import { useRidesToInvoice } from './use-rides-to-invoice';

/** The client with the most rides comes first. */
function byClient(rides: Ride[]): { client: Client; orders: BookingOrder[] }[] {
  const groups = Object.values(groupBy(rides, ({ client }) => client.id)).flatMap((group) =>
    group[0] ? { client: group[0].client, orders: group.map(({ order }) => order) } : [],
  );
  return sortBy(groups, [({ orders }) => -orders.length]);
}

export function MonthlyClients({ initialMonth }: { initialMonth: CalendarDay }): ReactNode {
  const profile = useProfile();
  const [month, setMonth] = useState(initialMonth);
  const ridesQuery = useRidesToInvoice(month);
  const deposits = useDeposits(ridesQuery.data?.map(({ order }) => order.id) ?? []) ?? [];

  function getAmountToBill(orders: BookingOrder[]): Cents {
    const orderDeposits = deposits.filter(({ orderIds }) =>
      orders.some(({ id }) => orderIds.includes(id)),
    );
    return billOrders(orders, profile, orderDeposits).gross;
  }

  return (
    <Screen title="Facture mensuelle" subtitle="Choisissez le client" scrolls={false}>
      <Loaded query={ridesQuery}>
        {(rides) => (
          <List
            items={byClient(rides)}
            keyOf={({ client }) => client.id}
            header={<InvoiceMonthPicker month={month} onChange={setMonth} />}
            empty={<NoRidesToInvoice />}
            renderItem={({ client, orders }) => (
              <Row
                title={client.name}
                detail={countOf(orders.length, 'course')}
                trailing={<Amount amount={getAmountToBill(orders)} />}
                onPress={() => navigate('MonthlyInvoice', { clientId: client.id, month })}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
