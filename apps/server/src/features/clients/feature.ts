import { newClient } from '@vtc/core/clients/client';
import { routes } from '@vtc/core/contract/routes';
import { err, ok } from 'neverthrow';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { clientRecords } from './tables';

export const clientFeature: Feature = {
  handlers: [
    onWrite(routes.createClient, async (write, { body }) =>
      ok(await clientRecords.insert(write, newClient(body))),
    ),
    onRead(routes.getClient, async (read, { params }) => {
      const client = await clientRecords.find(read, params.id);
      return client ? ok(client) : err({ code: 'client_not_found' });
    }),
    onWrite(routes.changeClient, async (write, { params, body }) => {
      if (!(await clientRecords.find(write, params.id))) return err({ code: 'client_not_found' });
      return ok(await clientRecords.update(write, params.id, body));
    }),
  ],
  feeds: { client: clientRecords },
};
