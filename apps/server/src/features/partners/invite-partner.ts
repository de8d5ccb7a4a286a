import type { Invitation, Partnership } from '@vtc/core/partners/partnership';
import { err } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { notify } from '../notifications/notify';
import { getProfile } from '../profile/get-profile';
import { acceptPartnership } from './accept-partnership';
import { getPartnership, partnershipWith } from './find-partnerships';
import { partnerships } from './tables';

export async function invitePartner(
  inviter: DriverWrite,
  invitee: DriverWrite | undefined,
  { id }: Invitation,
): Outcome<Partnership> {
  if (!invitee) return err({ code: 'partner_not_found' });
  if (invitee.driver.id === inviter.driver.id) return err({ code: 'self_invitation' });
  const profile = await getProfile(inviter);
  if (profile.isErr()) return err(profile.error);

  const existing = await partnershipWith(inviter, invitee.driver.id);
  if (existing?.status === 'active') return err({ code: 'already_partners' });
  if (existing?.invitedBy === 'me') return err({ code: 'already_invited' });
  if (existing) return acceptPartnership(inviter, invitee, existing.id);

  const inserted = await inviter.db
    .insert(partnerships)
    .values({ id, inviterId: inviter.driver.id, inviteeId: invitee.driver.id, status: 'invited' })
    .onConflictDoNothing();
  if (!inserted.rowCount) return err({ code: 'id_taken' });
  await notify(invitee, {
    title: 'Invitation d’un confrère',
    body: `${profile.value.legalName} vous propose de devenir partenaires.`,
    opens: { kind: 'partners' },
  });
  return getPartnership(inviter, id);
}
