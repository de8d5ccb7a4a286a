import { changedProfile, newProfile, withVatRegime } from '@vtc/core/profile/change-profile';
import type { Profile, ProfileInput } from '@vtc/core/profile/profile';
import { type DriverWrite, scopeOf } from '../../database/driver-scope';
import type { Outcome } from '../../database/write-path';
import { setNextInvoiceNumber } from '../numbering/set-next-invoice-number';
import { storeProfile } from './store-profile';
import { profileRecords } from './tables';

/** A VAT rate that differs from the stored one applies from today. */
export async function saveProfile(write: DriverWrite, input: ProfileInput): Outcome<Profile> {
  const { nextInvoiceNumber, vatRate, ...fields } = input;
  const previous = await profileRecords.find(write, write.driver.id);
  let profile = previous
    ? changedProfile(previous, fields)
    : newProfile(write.driver, { ...fields, vatRate });
  if (profile.vatRate !== vatRate)
    profile = withVatRegime(profile, { since: write.today, vatRate });

  const stored = await storeProfile(write, profile);
  if (stored.isErr() || nextInvoiceNumber === undefined) return stored;

  // The number is for the year that it is in the zone which the profile has just set.
  const inZone = scopeOf(write.db, { ...write.driver, timeZone: profile.timeZone }, write.now);
  return (await setNextInvoiceNumber({ ...write, ...inZone }, nextInvoiceNumber)).map(
    () => profile,
  );
}
