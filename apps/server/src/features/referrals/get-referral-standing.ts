import { addMinutes } from '@vtc/core/calendar/instant';
import { DAYS_TO_ENTER_A_CODE, type ReferralStanding } from '@vtc/core/referrals/referral';
import { and, eq } from 'drizzle-orm';
import type { DriverRead } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { subscriptions } from '../premium/tables';
import { referrals, referrers } from './tables';

async function codeEntryOf(read: DriverRead): Promise<ReferralStanding['codeEntry']> {
  const { db, driver, now } = read;
  if (await db.$count(referrals, owned(read, referrals))) return 'entered';
  if (now > addMinutes(driver.createdAt, DAYS_TO_ENTER_A_CODE * 24 * 60)) return 'closed';
  return (await db.$count(subscriptions, owned(read, subscriptions))) ? 'closed' : 'open';
}

export async function getReferralStanding(read: DriverRead): Promise<ReferralStanding> {
  const [referrer] = await read.db.select().from(referrers).where(owned(read, referrers));
  const isPending = and(eq(referrals.referrerId, read.driver.id), eq(referrals.isComplete, false));
  return {
    monthsEarned: referrer?.monthsEarned ?? 0,
    pendingReferrals: await read.db.$count(referrals, isPending),
    codeEntry: await codeEntryOf(read),
  };
}
