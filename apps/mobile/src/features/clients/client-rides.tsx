import { formatMonth } from '@vtc/core/calendar/format-dates';
import type { Instant } from '@vtc/core/calendar/instant';
import { dayAt } from '@vtc/core/calendar/time-zone';
import type { Client } from '@vtc/core/clients/client';
import type { Id } from '@vtc/core/identifiers/id';
import type { BookingOrder } from '@vtc/core/orders/order';
import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { ReactNode } from 'react';
import type { LocalList } from '../../data/use-local-list';
import { useLocalList } from '../../data/use-local-list';
import { useLocalQuery, useRecord } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import { navigate } from '../../navigation/navigate';
import type { Db } from '../../sync/local-database';
import { Rows } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { PagedList } from '../../ui/paged-list';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { OrderRow } from '../orders/order-row';
import { type Ride, selectRides } from '../orders/rides';
import { orders } from '../orders/tables';
import { useProfile } from '../profile/use-profile';
import { clientCollection } from './tables';

const PREVIEW_COUNT = 4;
const FUTURE_PREVIEW_COUNT = 2;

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

/** The client's rides nearest to `now`, latest first. */
async function readNearestRides(
  db: Db,
  clientId: Id,
  now: Instant,
): Promise<{ rides: Ride[]; hasMore: boolean }> {
  const { scheduledAt } = orders;
  const isOfClient = eq(orders.clientId, clientId);
  const [future, past] = await Promise.all([
    selectRides(db, and(isOfClient, gt(scheduledAt, now))).limit(FUTURE_PREVIEW_COUNT + 1),
    selectRides(db, and(isOfClient, lte(scheduledAt, now)), desc(scheduledAt)).limit(
      PREVIEW_COUNT + 1,
    ),
  ]);
  const rides = [...future.slice(0, FUTURE_PREVIEW_COUNT).reverse(), ...past].slice(
    0,
    PREVIEW_COUNT,
  );
  return { rides, hasMore: future.length + past.length > rides.length };
}

export function NearestRides({ client }: { client: Client }): ReactNode {
  const now = useNow();
  const { data } = useLocalQuery(['nearest-rides', client.id, now], (db) =>
    readNearestRides(db, client.id, now),
  );
  if (!data?.rides.length) return null;
  return (
    <Section title="Courses">
      <Rows>
        {data.rides.map(({ order }) => (
          <RideRow key={order.id} order={order} client={client} />
        ))}
        {data.hasMore && (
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
