import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@vtc/core/referrals/referral';
import type { DriverWrite } from '../../database/driver-scope';
import { owned } from '../../database/owned-records';
import { referrers } from './tables';

const drawCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

/** The code is drawn when it is first asked for, and again if another driver already has it. */
export async function getReferralCode(write: DriverWrite): Promise<string> {
  const [referrer] = await write.db.select().from(referrers).where(owned(write, referrers));
  if (referrer) return referrer.code;

  await write.db
    .insert(referrers)
    .values({ ownerId: write.driver.id, code: drawCode() })
    .onConflictDoNothing();
  return getReferralCode(write);
}
