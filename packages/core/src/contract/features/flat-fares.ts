import { FlatFare, FlatFareFields } from '../../flat-fares/flat-fare';
import { problemKind } from '../problem-kind';
import { Done, type Routes } from '../route';

export const flatFareRoutes = {
  createFlatFare: {
    method: 'POST',
    path: '/v1/flat-fares',
    summary: 'Set the price of a route, for every client or for one.',
    body: FlatFare,
    answer: FlatFare,
  },
  changeFlatFare: {
    method: 'PATCH',
    path: '/v1/flat-fares/:id',
    summary: 'Change the given fields of a flat fare. Rides already booked keep their price.',
    body: FlatFareFields.partial(),
    answer: FlatFare,
  },
  deleteFlatFare: {
    method: 'DELETE',
    path: '/v1/flat-fares/:id',
    summary: 'Delete a flat fare, if it is still there.',
    answer: Done,
  },
} as const satisfies Routes;

export const flatFareProblems = {
  flat_fare_not_found: problemKind(404, 'Ce forfait n’existe pas, ou a été supprimé.'),
};
