import { routes } from '@vtc/core/contract/routes';
import { err, ok } from 'neverthrow';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { changeClient } from './change-client';
import { createClient } from './create-client';
import { deleteClient, eraseDeletedClients } from './delete-client';
import { clientRecords } from './tables';
import { verifyPendingClients } from './verify-later';

export const clientFeature: Feature = {
  handlers: [
    onRead(routes.createClient, ({ caller }, { body }, context) =>
      createClient(context, caller, body),
    ),
    onRead(routes.getClient, async (read, { params }) => {
      const client = await clientRecords.find(read, params.id);
      return client ? ok(client) : err({ code: 'client_not_found' });
    }),
    onRead(routes.changeClient, (read, { params, body }, context) =>
      changeClient(context, read, params.id, body),
    ),
    onWrite(routes.deleteClient, (write, { params }) => deleteClient(write, params.id)),
  ],
  sweeps: [verifyPendingClients, eraseDeletedClients],
  feeds: { client: clientRecords },
};
