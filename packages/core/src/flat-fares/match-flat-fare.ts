import { orderBy } from 'es-toolkit/array/orderBy';
import type { Id } from '../identifiers/id';
import { placeWords } from '../lookups/place-words';
import type { OrderFields } from '../orders/order';
import { type FlatFare, reversed } from './flat-fare';

type Ends = Pick<OrderFields, 'pickup' | 'dropoff'>;
type Ride = Ends & Pick<OrderFields, 'clientId' | 'kind' | 'stops'>;

const COMMA_OR_POSTCODE = /,|\b\d{5}\b/;

const nameOf = (place: string): string => placeWords(place).join(' ');

/** « Paris » covers « 3 rue Fictive, 75001 Paris », but not « rue de Paris » or « Paris-Orly ». */
function coversPlace(place: string, address: string | null): boolean {
  const name = nameOf(place);
  if (!name || !address) return false;
  return [address, ...address.split(COMMA_OR_POSTCODE)].map(nameOf).includes(name);
}

function covers(flatFare: FlatFare, ride: Ends): boolean {
  return [flatFare, reversed(flatFare)].some(
    ({ pickup, dropoff }) => coversPlace(pickup, ride.pickup) && coversPlace(dropoff, ride.dropoff),
  );
}

/** The client's own fares, then the general ones that those do not replace. */
export function flatFaresOf(clientId: Id, flatFares: readonly FlatFare[]): FlatFare[] {
  const own = flatFares.filter((flatFare) => flatFare.clientId === clientId);
  const general = flatFares.filter(
    (flatFare) => flatFare.clientId === null && !own.some((agreed) => covers(agreed, flatFare)),
  );
  return [...own, ...general];
}

/** The client's own fare wins over a general one, then the one that names its places more fully. */
export function matchFlatFare(ride: Ride, flatFares: readonly FlatFare[]): FlatFare | undefined {
  if (ride.kind !== 'transfer' || ride.stops.length > 0) return undefined;
  const matches = flatFaresOf(ride.clientId, flatFares).filter((each) => covers(each, ride));
  const isOwn = ({ clientId }: FlatFare): boolean => clientId !== null;
  const precision = ({ pickup, dropoff }: FlatFare): number =>
    placeWords(`${pickup} ${dropoff}`).length;
  return orderBy(matches, [isOwn, precision], ['desc'])[0];
}
