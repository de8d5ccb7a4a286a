import type { Id } from '@vtc/core/identifiers/id';
import type { Partnership } from '@vtc/core/partners/partnership';
import { eq } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { notify } from '../notifications/notify';
import { getProfile } from '../profile/get-profile';
import { getPartnership } from './find-partnerships';
import { partnerships } from './tables';

export async function acceptPartnership(
  invitee: DriverWrite,
  inviter: DriverWrite | undefined,
  id: Id,
): Outcome<Partnership> {
  const partnership = (await getPartnership(invitee, id)).unwrapOr(undefined);
  if (!inviter || partnership?.invitedBy !== 'partner')
    return err({ code: 'partnership_not_found' });
  if (partnership.status === 'active') return ok(partnership);
  const profile = await getProfile(invitee);
  if (profile.isErr()) return err(profile.error);

  await invitee.db.update(partnerships).set({ status: 'active' }).where(eq(partnerships.id, id));
  await notify(inviter, {
    title: 'Invitation acceptée',
    body: `Vous pouvez maintenant confier des courses à ${profile.value.legalName}.`,
    opens: { kind: 'partners' },
  });
  return ok({ ...partnership, status: 'active' });
}
