import { routes } from '@vtc/core/contract/routes';
import { ok } from 'neverthrow';
import { onPublic, onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { createClientLink, findClientLink, revokeClientLink } from './client-links';
import { createMailing } from './create-mailing';
import { openClientLink } from './open-client-link';
import { remindClients } from './remind-clients';
import { sendMail } from './send-mail';
import { mailingRecords } from './tables';

export const sendingFeature: Feature = {
  handlers: [
    onWrite(routes.createMailing, (write, { body }) => createMailing(write, body), {
      rateLimit: 'mailingsPerDriver',
    }),
    onRead(routes.getClientLink, async (read, { params }, context) =>
      ok({ url: await findClientLink(read, params.id, context) }),
    ),
    onWrite(routes.createClientLink, (write, { params }, context) =>
      createClientLink(write, params.id, context),
    ),
    onWrite(routes.revokeClientLink, (write, { params }) => revokeClientLink(write, params.id)),
    onPublic(routes.openClientLink, async (context, { params }) =>
      ok(await openClientLink(context, params.token)),
    ),
  ],
  jobs: [sendMail],
  sweeps: [remindClients],
  feeds: { mailing: mailingRecords },
};
