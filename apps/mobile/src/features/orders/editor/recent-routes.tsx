import { billOrders } from '@vtc/core/invoices/bill-orders';
import { duplicateOf } from '@vtc/core/orders/copy-ride';
import { desc, eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocalQuery } from '../../../data/use-local-query';
import { Field } from '../../../forms/field';
import { usePorts } from '../../../session/contexts';
import { Rows } from '../../../ui/card';
import { Stack } from '../../../ui/layout';
import { RouteLine } from '../../../ui/route-line';
import { RowFrame } from '../../../ui/row';
import { FlatFareOffers } from '../../flat-fares/flat-fare-offers';
import { useProfile } from '../../profile/use-profile';
import { GrossPrice } from '../gross-price';
import { placesOf, routeInWords, selectRides } from '../rides';
import { orders } from '../tables';
import { asTyped, type OrderForm, type StartingFields } from './order-form';
import { usePriceBasisSetter } from './use-price-basis-setter';

const RIDES_READ = 30;
const ROUTES_OFFERED = 3;
const ROUTE_FIELDS = [
  'kind',
  'pickup',
  'stops',
  'dropoff',
  'distanceMeters',
  'durationMinutes',
  'fare',
  'vatRate',
  'prefills',
] as const;

/** The chosen client's flat fares and last routes, for as long as no place has been typed. */
export function RecentRoutes({ form }: { form: OrderForm }): ReactNode {
  const profile = useProfile();
  const { clock } = usePorts();
  const setPriceBasis = usePriceBasisSetter(form);
  const [clientId, pickup] = useWatch({ control: form.control, name: ['clientId', 'pickup'] });
  const { data: routes = [] } = useLocalQuery(['recent routes', clientId], async (db) => {
    const rides = await selectRides(
      db,
      eq(orders.clientId, clientId),
      desc(orders.scheduledAt),
    ).limit(RIDES_READ);
    return uniqBy(rides, ({ order }) => routeInWords(order))
      .slice(0, ROUTES_OFFERED)
      .map(({ order }) => duplicateOf(order));
  });
  if (!clientId || pickup.address) return null;

  function take(route: Omit<StartingFields, 'clientId' | 'scheduledAt'>): void {
    const typed = asTyped({ ...route, scheduledAt: clock.now() }, profile.timeZone);
    for (const name of ROUTE_FIELDS) form.setValue(name, typed[name]);
    setPriceBasis(typed.priceBasis);
    form.clearErrors(ROUTE_FIELDS);
  }

  return (
    <>
      <FlatFareOffers clientId={clientId} onPick={take} />
      {routes.length > 0 && (
        <Field label="Trajets récents">
          <Rows>
            {routes.map((route) => (
              <RowFrame key={routeInWords(route)} onPress={() => take(route)}>
                <Stack grow>
                  <RouteLine places={placesOf(route)} isBrief />
                </Stack>
                <GrossPrice {...billOrders([route], profile)} />
              </RowFrame>
            ))}
          </Rows>
        </Field>
      )}
    </>
  );
}
