import type { Client } from '@vtc/core/clients/client';
import type { FlatFare } from '@vtc/core/flat-fares/flat-fare';
import { flatFaresOf, matchFlatFare } from '@vtc/core/flat-fares/match-flat-fare';
import type { Id } from '@vtc/core/identifiers/id';
import { rideVatRate } from '@vtc/core/vat/ride-vat-rate';
import type { VatRate } from '@vtc/core/vat/vat-rate';
import { and, eq, isNull, or } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useWatch } from 'react-hook-form';
import { type LocalList, useLocalList } from '../../data/use-local-list';
import { useLocalQuery } from '../../data/use-local-query';
import { amountAsTyped } from '../../forms/typed-values';
import { usePorts } from '../../session/contexts';
import { matchesSearch } from '../../sync/search';
import { clients } from '../clients/tables';
import type { OrderForm } from '../orders/editor/order-form';
import { useProfile } from '../profile/use-profile';
import { flatFares } from './tables';

const MATCHED_FIELDS = ['clientId', 'kind', 'pickup', 'stops', 'dropoff'] as const;

/** General fares first, then each client's. Those of a client deleted offline are already gone. */
export function useFlatFareList(
  search: string,
): LocalList<{ flatFare: FlatFare; client: Client | null }> {
  return useLocalList(['flat fares', search], (db) =>
    db
      .select({ flatFare: flatFares.record, client: clients.record })
      .from(flatFares)
      .leftJoin(clients, eq(clients.id, flatFares.clientId))
      .where(
        and(isNull(clients.deletedAt), matchesSearch(search, flatFares.search, clients.search)),
      )
      .orderBy(clients.search, flatFares.search),
  );
}

export function useFlatFaresOf(clientId: Id): FlatFare[] {
  const { data = [] } = useLocalQuery(['flat fares of', clientId], async (db) => {
    const rows = await db
      .select({ record: flatFares.record })
      .from(flatFares)
      .where(or(eq(flatFares.clientId, clientId), isNull(flatFares.clientId)))
      .orderBy(flatFares.search);
    return flatFaresOf(
      clientId,
      rows.map(({ record }) => record),
    );
  });
  return data;
}

/** On the initial client and route, only a flat fare equal to the initial price matches. */
export function useMatchingFlatFare({ control, initialValues }: OrderForm): FlatFare | undefined {
  const routeValues = useWatch({ control, name: MATCHED_FIELDS });
  const [clientId, kind, pickup, stops, dropoff] = routeValues;
  const ride = {
    clientId,
    kind,
    pickup: pickup.address,
    stops: compact(stops.map(({ place }) => place.address)),
    dropoff: dropoff.address,
  };
  const flatFare = matchFlatFare(ride, useFlatFaresOf(clientId));

  const initialRouteValues = MATCHED_FIELDS.map((name) => initialValues[name]);
  const isInitialPrice =
    flatFare?.priceBasis === initialValues.priceBasis &&
    amountAsTyped(flatFare.fare) === initialValues.fare;
  return isInitialPrice || !isEqual(routeValues, initialRouteValues) ? flatFare : undefined;
}

/** The rate of a transfer made today. */
export function useTransferVatRate(): VatRate {
  const scheduledAt = usePorts().clock.now();
  return rideVatRate({ kind: 'transfer', scheduledAt, vatRate: null }, useProfile());
}
