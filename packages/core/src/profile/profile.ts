import { z } from 'zod';
import { TimeZone } from '../calendar/time-zone';
import { LIMITS } from '../contract/limits';
import { Address } from '../identifiers/address';
import { Email } from '../identifiers/email';
import { Iban } from '../identifiers/iban';
import { Id } from '../identifiers/id';
import { Phone } from '../identifiers/phone';
import { Siret } from '../identifiers/siret';
import { VatNumber } from '../identifiers/vat-number';
import { Price, PriceBasis, PriceOrZero } from '../money/price';
import { code, line, orNull, paragraphs } from '../text/text-fields';
import { VatRate } from '../vat/vat-rate';
import { VatRegime } from '../vat/vat-regime';
import { isSoleTrader, LegalForm } from './legal-form';

export const Insurance = z.object({
  insurer: line(LIMITS.name, 'Indiquez le nom de votre assureur.'),
  contact: line(LIMITS.address, 'Indiquez l’adresse de votre assureur.'),
  policyNumber: line(LIMITS.reference, 'Indiquez le numéro du contrat.'),
  coverage: line(LIMITS.name, 'Indiquez la zone couverte.'),
});

export const Mediator = z.object({
  name: line(LIMITS.name, 'Indiquez le nom du médiateur.'),
  address: line(LIMITS.address, 'Indiquez l’adresse du médiateur.'),
  website: line(LIMITS.address, 'Indiquez le site du médiateur.'),
});

export const Vehicle = z.object({
  model: line(LIMITS.name, 'Indiquez le modèle du véhicule.'),
  plate: line(20, 'Indiquez l’immatriculation.').toUpperCase(),
});

export const VtcRegistration = code('Indiquez votre numéro au registre des VTC.');

export const ProfileFields = z.object({
  legalName: line(LIMITS.name, 'Indiquez votre nom ou celui de votre société.'),
  tradeName: orNull(line(LIMITS.name)),
  legalForm: LegalForm,
  siret: Siret,
  shareCapital: orNull(Price),
  rcsCity: orNull(line(LIMITS.name)),
  address: Address,
  phone: Phone,
  vtcRegistration: orNull(VtcRegistration),
  vatNumber: orNull(VatNumber),
  vatRate: VatRate,
  vatOnDebits: z.boolean(),
  priceBasis: PriceBasis,
  perKmRate: PriceOrZero,
  minFare: PriceOrZero,
  hourlyRate: orNull(Price),
  /** For one hour. */
  waitingRate: orNull(Price),
  iban: Iban,
  carriageTerms: paragraphs(LIMITS.carriageTerms),
  insurance: orNull(Insurance),
  mediator: orNull(Mediator),
  vehicle: orNull(Vehicle),
});

/** A company's documents must state its capital and its register. */
export function companyMentionsGiven(
  profile: { legalForm: LegalForm; shareCapital?: number | null; rcsCity?: string | null },
  check: z.RefinementCtx,
): void {
  if (isSoleTrader(profile.legalForm)) return;
  const demand = (field: string, message: string): void =>
    check.addIssue({ code: 'custom', path: [field], message });
  if (!profile.shareCapital)
    demand('shareCapital', 'Indiquez le capital social\u00a0: il figure sur vos factures.');
  if (!profile.rcsCity)
    demand('rcsCity', 'Indiquez la ville du greffe\u00a0: elle figure sur votre Kbis.');
}

export const NextInvoiceNumber = z
  .int('Indiquez un nombre entier, par exemple 124.')
  .min(1, 'La numérotation commence à 1.')
  .max(9_999_999, 'Ce numéro est trop grand.');

/** The VAT rate is not among them: it changes from a date, as a `VatRegime`. */
export const ProfileChanges = ProfileFields.omit({ vatRate: true }).partial();
export type ProfileChanges = z.infer<typeof ProfileChanges>;

export const ProfileInput = ProfileChanges.required({
  legalName: true,
  legalForm: true,
  siret: true,
  address: true,
  phone: true,
  perKmRate: true,
  minFare: true,
  iban: true,
}).extend({ vatRate: VatRate, nextInvoiceNumber: NextInvoiceNumber.optional() });
export type ProfileInput = z.infer<typeof ProfileInput>;

export const Profile = ProfileFields.extend({
  /** The driver's id. */
  id: Id,
  email: Email,
  timeZone: TimeZone,
  /** Oldest first. Rules read this history; `vatRate` is only its last entry. */
  vatRegimes: z.array(VatRegime),
});
export type Profile = z.infer<typeof Profile>;
