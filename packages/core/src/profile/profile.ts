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

export const ProfileFields = z.object({
  legalName: line(LIMITS.name, 'Indiquez votre nom ou celui de votre société.'),
  tradeName: orNull(line(LIMITS.name)),
  legalForm: LegalForm,
  siret: Siret,
  shareCapital: orNull(Price),
  rcsCity: orNull(line(LIMITS.name)),
  address: Address,
  phone: Phone,
  vtcRegistration: orNull(code('Indiquez votre numéro au registre des VTC.')),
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

export const ProfileInput = ProfileFields.partial()
  .required({
    legalName: true,
    legalForm: true,
    siret: true,
    address: true,
    phone: true,
    vatRate: true,
    perKmRate: true,
    minFare: true,
    iban: true,
  })
  .extend({ nextInvoiceNumber: z.int().min(1).max(9_999_999).optional() })
  .refine((profile) => isSoleTrader(profile.legalForm) || profile.shareCapital, {
    path: ['shareCapital'],
    error: 'Indiquez le capital social : il figure sur vos factures.',
  })
  .refine((profile) => isSoleTrader(profile.legalForm) || profile.rcsCity, {
    path: ['rcsCity'],
    error: 'Indiquez la ville du greffe : elle figure sur votre Kbis.',
  });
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
