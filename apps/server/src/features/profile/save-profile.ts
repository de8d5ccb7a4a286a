import { timeZoneOfPostcode } from '@vtc/core/calendar/time-zone';
import { sirenOf } from '@vtc/core/identifiers/siret';
import { frenchVatNumberOf } from '@vtc/core/identifiers/vat-number';
import type { Profile, ProfileInput } from '@vtc/core/profile/profile';
import { eq } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { DriverWrite } from '../../database/driver-scope';
import { drivers } from '../../database/tables';
import type { Outcome } from '../../database/write-path';
import { profileRecords } from './tables';

const DEFAULTS = {
  tradeName: null,
  shareCapital: null,
  rcsCity: null,
  vtcRegistration: null,
  vatNumber: null,
  vatOnDebits: false,
  priceBasis: 'net',
  hourlyRate: null,
  waitingRate: null,
  carriageTerms: 'Les sommes versées d’avance constituent un acompte.',
  insurance: null,
  mediator: null,
  vehicle: null,
} as const;

export async function saveProfile(write: DriverWrite, input: ProfileInput): Outcome<Profile> {
  const { id, email } = write.driver;
  const { nextInvoiceNumber: _, ...fields } = input;
  const previous = await profileRecords.find(write, id);
  const timeZone = timeZoneOfPostcode(fields.address.postcode);
  const vatRegimes = [{ since: null, vatRate: fields.vatRate }];
  const profile: Profile = { ...DEFAULTS, ...previous, ...fields, id, email, timeZone, vatRegimes };
  if (profile.vatRate > 0) profile.vatNumber ??= frenchVatNumberOf(sirenOf(profile.siret));

  await write.db.update(drivers).set({ timeZone }).where(eq(drivers.id, id));
  return ok(
    await (previous
      ? profileRecords.update(write, id, profile)
      : profileRecords.insert(write, profile)),
  );
}
