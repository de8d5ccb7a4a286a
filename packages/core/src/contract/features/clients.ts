import { Client, ClientChanges, NewClient } from '../../clients/client';
import { problemKind } from '../problem-kind';
import type { Routes } from '../route';

export const clientRoutes = {
  createClient: {
    method: 'POST',
    path: '/v1/clients',
    summary: 'Add a client. A SIRET that the register does not know is refused.',
    body: NewClient,
    answer: Client,
  },
  getClient: {
    method: 'GET',
    path: '/v1/clients/:id',
    summary: 'One client.',
    answer: Client,
  },
  changeClient: {
    method: 'PATCH',
    path: '/v1/clients/:id',
    summary: 'Change the given fields of a client. Null clears a field.',
    body: ClientChanges,
    answer: Client,
  },
  deleteClient: {
    method: 'DELETE',
    path: '/v1/clients/:id',
    summary: 'Take a client off the lists. Their rides and invoices keep naming them.',
    answer: Client,
  },
} as const satisfies Routes;

export const clientProblems = {
  /** Made by the app. */
  contacts_denied: problemKind(
    403,
    'Autorisez l’accès aux contacts dans les réglages du téléphone, ou saisissez le client.',
  ),
  client_not_found: problemKind(404, 'Ce client n’existe pas, ou a été supprimé.'),
};
