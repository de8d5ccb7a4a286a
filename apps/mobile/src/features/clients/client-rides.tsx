import { formatMonth } from '@vtc/core/calendar/format-dates';
import { dayAt } from '@vtc/core/calendar/time-zone';
import type { Client } from '@vtc/core/clients/client';
import type { BookingOrder } from '@vtc/core/orders/order';
import { desc, eq } from 'drizzle-orm';
import type { ReactNode } from 'react';
import type { LocalList } from '../../data/use-local-list';
import { useLocalList } from '../../data/use-local-list';
import { useRecord } from '../../data/use-local-query';
import { navigate } from '../../navigation/navigate';
import { Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { OrderRow } from '../orders/order-row';
import { orders } from '../orders/tables';
import { useProfile } from '../profile/use-profile';
import { clientCollection } from './tables';

const RIDES_ON_PAGE = 4;

function useRidesOf({ id }: Client): LocalList<{ order: BookingOrder }> {
  return useLocalList(['client-rides', id], (db) =>
    db
      .select({ order: orders.record })
      .from(orders)
      .where(eq(orders.clientId, id))
      .orderBy(desc(orders.scheduledAt)),
  );
}

function RideRow({ order, client }: { order: BookingOrder; client: Client }): ReactNode {
  return <OrderRow order={order} name={order.passengerName ?? client.name} showsDay />;
}

export function LatestRides({ client }: { client: Client }): ReactNode {
  const { data: rides = [] } = useRidesOf(client);
  if (rides.length === 0) return null;
  return (
    <Section title="Courses">
      <Rows>
        {rides.slice(0, RIDES_ON_PAGE).map(({ order }) => (
          <RideRow key={order.id} order={order} client={client} />
        ))}
        {rides.length > RIDES_ON_PAGE && (
          <Row
            title="Toutes ses courses"
            onPress={() => navigate('ClientRides', { clientId: client.id })}
          />
        )}
      </Rows>
    </Section>
  );
}

function AllRides({ client }: { client: Client }): ReactNode {
  const { timeZone } = useProfile();
  return (
    <Screen title="Courses" subtitle={client.name} scrolls={false}>
      <PagedList
        list={useRidesOf(client)}
        keyOf={({ order }) => order.id}
        groupOf={({ order }) => formatMonth(dayAt(order.scheduledAt, timeZone))}
        renderItem={({ order }) => <RideRow order={order} client={client} />}
      />
    </Screen>
  );
}

export function ClientRidesScreen({ clientId }: { clientId: string }): ReactNode {
  return (
    <Loaded query={useRecord(clientCollection, clientId)} screenTitle="Courses">
      {(client) => <AllRides client={client} />}
    </Loaded>
  );
}
