import { timeZoneOfPostcode } from '../calendar/time-zone';
import { sirenOf } from '../identifiers/siret';
import { frenchVatNumberOf } from '../identifiers/vat-number';
import { DEFAULT_CARRIAGE_TERMS } from '../law/default-carriage-terms';
import { findEarlierSwitchDay, type VatRegimeChange } from '../vat/vat-regime';
import type { Profile, ProfileChanges, ProfileInput } from './profile';

const vatNumberOf = (siret: string): string => frenchVatNumberOf(sirenOf(siret));

/** False for another establishment of the same business. */
export const isOtherBusiness = (profile: Profile, siret: string): boolean =>
  sirenOf(siret) !== sirenOf(profile.siret);

/** Also brings up to date what follows from the fields: the time zone and the VAT number. */
export function changedProfile(profile: Profile, changes: ProfileChanges): Profile {
  // A number that was computed from the SIREN is not the next business's.
  const isOutdated =
    changes.siret &&
    isOtherBusiness(profile, changes.siret) &&
    profile.vatNumber === vatNumberOf(profile.siret);
  const next = { ...profile, ...(isOutdated && { vatNumber: null }), ...changes };
  const chargesVat = next.vatRegimes.some(({ vatRate }) => vatRate > 0);
  return {
    ...next,
    timeZone: timeZoneOfPostcode(next.address.postcode),
    vatNumber: next.vatNumber ?? (chargesVat ? vatNumberOf(next.siret) : null),
  };
}

/** Rides before `regime.since` keep the regime that they had. */
export function withVatRegime(
  profile: Profile,
  { movesSwitch, ...regime }: VatRegimeChange,
): Profile {
  const movedSwitchDay = movesSwitch ? findEarlierSwitchDay(profile.vatRegimes, regime) : undefined;
  const replacedFrom = movedSwitchDay ?? regime.since ?? '';
  const earlier = profile.vatRegimes.filter(({ since }) => (since ?? '') < replacedFrom);
  const vatRegimes = earlier.at(-1)?.vatRate === regime.vatRate ? earlier : [...earlier, regime];
  return changedProfile({ ...profile, vatRegimes, vatRate: regime.vatRate }, {});
}

export function newProfile(
  { id, email }: Pick<Profile, 'id' | 'email'>,
  fields: Omit<ProfileInput, 'nextInvoiceNumber'>,
): Profile {
  const profile: Profile = {
    id,
    email,
    timeZone: 'Europe/Paris',
    tradeName: null,
    shareCapital: null,
    rcsCity: null,
    vtcRegistration: null,
    vatNumber: null,
    vatRegimes: [{ since: null, vatRate: fields.vatRate }],
    vatOnDebits: false,
    priceBasis: 'net',
    hourlyRate: null,
    waitingRate: null,
    carriageTerms: DEFAULT_CARRIAGE_TERMS,
    insurance: null,
    mediator: null,
    vehicle: null,
    ...fields,
  };
  return changedProfile(profile, {});
}
