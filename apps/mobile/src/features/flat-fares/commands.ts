import { routes } from '@vtc/core/contract/routes';
import type { Command } from '../../sync/command';

export const createFlatFareCommand: Command<typeof routes.createFlatFare, 'flatFare'> = {
  route: routes.createFlatFare,
  kind: 'flatFare',
  label: 'Nouveau forfait',
  apply: (flatFare, { body }) => flatFare ?? body,
};

export const changeFlatFareCommand: Command<typeof routes.changeFlatFare, 'flatFare'> = {
  route: routes.changeFlatFare,
  kind: 'flatFare',
  label: 'Modification d’un forfait',
  apply: (flatFare, { body }) => flatFare && { ...flatFare, ...body },
};

export const deleteFlatFareCommand: Command<typeof routes.deleteFlatFare, 'flatFare'> = {
  route: routes.deleteFlatFare,
  kind: 'flatFare',
  label: 'Suppression d’un forfait',
  apply: () => null,
};
