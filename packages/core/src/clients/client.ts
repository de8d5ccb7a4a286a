import { z } from 'zod';
import { Instant } from '../calendar/instant';
import { LIMITS } from '../contract/limits';
import { Address } from '../identifiers/address';
import { Email } from '../identifiers/email';
import { Id } from '../identifiers/id';
import { Phone } from '../identifiers/phone';
import { Siret } from '../identifiers/siret';
import { VatNumber } from '../identifiers/vat-number';
import { line, orNull } from '../text/text-fields';

const LONGEST_PAYMENT_TERMS = 30;

/** With `en`, documents carry English beside the French, and ready messages are in English. */
export const Language = z.enum(['fr', 'en']);
export type Language = z.infer<typeof Language>;

const ClientFields = z.object({
  type: z.enum(['private', 'company']),
  name: line(LIMITS.name, 'Indiquez le nom du client.'),
  phone: orNull(Phone),
  email: orNull(Email),
  address: orNull(Address),
  siret: orNull(Siret),
  legalForm: orNull(line(LIMITS.name)),
  vatNumber: orNull(VatNumber),
  contactName: orNull(line(LIMITS.name)),
  billingEmail: orNull(Email),
  paymentTermsDays: z.int().min(0).max(LONGEST_PAYMENT_TERMS),
  remindsAutomatically: z.boolean(),
  language: Language,
});

export const ClientChanges = ClientFields.partial();
export type ClientChanges = z.infer<typeof ClientChanges>;

export const NewClient = ClientChanges.required({ type: true, name: true }).extend({ id: Id });
export type NewClient = z.infer<typeof NewClient>;

export const Client = ClientFields.extend({
  id: Id,
  siretVerified: z.boolean(),
  siretCheckedAt: Instant.nullable(),
  /** Null until VIES has answered. */
  vatValid: z.boolean().nullable(),
  deletedAt: Instant.nullable(),
});
export type Client = z.infer<typeof Client>;

export function newClient(input: NewClient): Client {
  return {
    phone: null,
    email: null,
    address: null,
    siret: null,
    legalForm: null,
    vatNumber: null,
    contactName: null,
    billingEmail: null,
    paymentTermsDays: LONGEST_PAYMENT_TERMS,
    remindsAutomatically: false,
    language: 'fr',
    ...input,
    siretVerified: false,
    siretCheckedAt: null,
    vatValid: null,
    deletedAt: null,
  };
}
