import type { Id } from '@vtc/core/identifiers/id';
import type { Partnership } from '@vtc/core/partners/partnership';
import { and, eq, ne, or, type SQL, sql } from 'drizzle-orm';
import { err, ok } from 'neverthrow';
import type { DriverRead } from '../../database/driver-scope';
import { drivers } from '../../database/tables';
import type { Outcome } from '../../database/write-path';
import { profiles } from '../profile/tables';
import { partnerships } from './tables';

export async function listPartnerships(
  { db, driver }: DriverRead,
  condition?: SQL,
): Promise<Partnership[]> {
  const { id, status, inviterId, inviteeId } = partnerships;
  const { legalName, phone, vtcRegistration } = profiles;
  const isInviter = eq(inviterId, driver.id);
  const rows = await db
    .select({
      id,
      status,
      inviterId,
      partnerId: drivers.id,
      email: drivers.email,
      business: { name: legalName, phone, vtcRegistration },
    })
    .from(partnerships)
    .innerJoin(
      drivers,
      eq(drivers.id, sql`case when ${isInviter} then ${inviteeId} else ${inviterId} end`),
    )
    .leftJoin(profiles, eq(profiles.ownerId, drivers.id))
    .where(and(or(isInviter, eq(inviteeId, driver.id)), ne(status, 'removed'), condition))
    .orderBy(drivers.email);

  return rows.map(({ inviterId, business, ...row }) => {
    const invitedBy = inviterId === driver.id ? 'me' : 'partner';
    const isUnanswered = invitedBy === 'me' && row.status === 'invited';
    return { ...row, invitedBy, business: isUnanswered ? null : business };
  });
}

export async function getPartnership(read: DriverRead, id: Id): Outcome<Partnership> {
  const [partnership] = await listPartnerships(read, eq(partnerships.id, id));
  return partnership ? ok(partnership) : err({ code: 'partnership_not_found' });
}

export async function partnershipWith(
  read: DriverRead,
  partnerId: Id,
): Promise<Partnership | undefined> {
  return (await listPartnerships(read, eq(drivers.id, partnerId)))[0];
}

/** Which second driver to lock. Whether the partnership is the caller's is checked under the lock. */
export async function otherDriverOf({ db, driver }: DriverRead, id: Id): Promise<Id | undefined> {
  const [row] = await db.select().from(partnerships).where(eq(partnerships.id, id));
  return row?.inviterId === driver.id ? row.inviteeId : row?.inviterId;
}
