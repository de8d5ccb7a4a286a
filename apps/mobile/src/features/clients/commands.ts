import { instant } from '@vtc/core/calendar/instant';
import { asDeleted, newClient, withChanges } from '@vtc/core/clients/client';
import { routes } from '@vtc/core/contract/routes';
import type { Command } from '../../sync/command';

export const createClientCommand: Command<typeof routes.createClient, 'client'> = {
  route: routes.createClient,
  kind: 'client',
  label: 'Nouveau client',
  apply: (client, { body }) => client ?? newClient(body),
};

export const changeClientCommand: Command<typeof routes.changeClient, 'client'> = {
  route: routes.changeClient,
  kind: 'client',
  label: 'Modification d’un client',
  apply: (client, { body }) => client && withChanges(client, body),
};

/** Holds the place of the server's time of deletion, which no screen shows. */
const UNDATED = instant(0);

export const deleteClientCommand: Command<typeof routes.deleteClient, 'client'> = {
  route: routes.deleteClient,
  kind: 'client',
  label: 'Suppression d’un client',
  apply: (client) => client && asDeleted(client, UNDATED),
};
