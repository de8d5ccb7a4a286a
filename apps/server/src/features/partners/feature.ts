import { routes } from '@vtc/core/contract/routes';
import { eq } from 'drizzle-orm';
import { ok } from 'neverthrow';
import { drivers } from '../../database/tables';
import { writeAs } from '../../database/write-path';
import { onRead } from '../../http/handlers';
import type { Feature } from '../feature';
import { acceptPartnership } from './accept-partnership';
import { listPartnerships, otherDriverOf } from './find-partnerships';
import { invitePartner } from './invite-partner';
import { removePartnership } from './remove-partnership';

export const partnerFeature: Feature = {
  handlers: [
    onRead(routes.listPartnerships, async (read) =>
      ok({ partnerships: await listPartnerships(read) }),
    ),
    onRead(
      routes.invitePartner,
      async ({ db, caller }, { body }, context) => {
        const [invitee] = await db.select().from(drivers).where(eq(drivers.email, body.email));
        return writeAs(context, { ...caller, otherDriverId: invitee?.id }, (write, other) =>
          invitePartner(write, other, body),
        );
      },
      { rateLimit: 'invitationsPerDriver' },
    ),
    onRead(routes.acceptPartnership, async (read, { params: { id } }, context) => {
      const both = { ...read.caller, otherDriverId: await otherDriverOf(read, id) };
      return writeAs(context, both, (write, other) => acceptPartnership(write, other, id));
    }),
    onRead(routes.removePartnership, async (read, { params: { id } }, context) => {
      const both = { ...read.caller, otherDriverId: await otherDriverOf(read, id) };
      return writeAs(context, both, (write, other) => removePartnership(write, other, id));
    }),
  ],
};
