import { routes } from '@vtc/core/contract/routes';
import { onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { deleteFlatFare } from './delete-flat-fares';
import { changeFlatFare, createFlatFare } from './save-flat-fare';
import { flatFareRecords } from './tables';

export const flatFareFeature: Feature = {
  handlers: [
    onWrite(routes.createFlatFare, (write, { body }) => createFlatFare(write, body)),
    onWrite(routes.changeFlatFare, (write, { params, body }) =>
      changeFlatFare(write, params.id, body),
    ),
    onWrite(routes.deleteFlatFare, (write, { params }) => deleteFlatFare(write, params.id)),
  ],
  feeds: { flatFare: flatFareRecords },
};
