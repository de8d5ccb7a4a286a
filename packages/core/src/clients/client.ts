import { omitBy } from 'es-toolkit/object/omitBy';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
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
import { type ClientCategory, clientCategory } from './client-category';

const LONGEST_PAYMENT_TERMS = 30;
const PAYMENT_TERMS = `Indiquez un délai de 0 à ${LONGEST_PAYMENT_TERMS} jours.`;

/** With `en`, documents carry English beside the French, and ready messages are in English. */
export const Language = z.enum(['fr', 'en']);
export type Language = z.infer<typeof Language>;

export const ClientFields = z.object({
  type: z.enum(['private', 'company'], 'Choisissez entre particulier et entreprise.'),
  name: line(LIMITS.name, 'Indiquez le nom du client.'),
  phone: orNull(Phone),
  email: orNull(Email),
  address: orNull(Address),
  siret: orNull(Siret),
  legalForm: orNull(line(LIMITS.name)),
  vatNumber: orNull(VatNumber),
  contactName: orNull(line(LIMITS.name)),
  billingEmail: orNull(Email),
  paymentTermsDays: z
    .int(PAYMENT_TERMS)
    .min(0, PAYMENT_TERMS)
    .max(LONGEST_PAYMENT_TERMS, PAYMENT_TERMS),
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
  /** Null until the register has answered. */
  siretCheckedAt: Instant.nullable(),
  /** Null until VIES has answered. */
  vatValid: z.boolean().nullable(),
  /** A deleted client leaves the lists, and stays on their rides and invoices. */
  deletedAt: Instant.nullable(),
});
export type Client = z.infer<typeof Client>;

export const NOT_APPLICABLE: Record<ClientCategory, ClientChanges> = {
  consumer: { siret: null, legalForm: null, vatNumber: null, contactName: null },
  frenchBusiness: {},
  foreignBusiness: { siret: null },
};

/** Drops what the client's category does not have. A changed number is to be checked again. */
export function withChanges(client: Client, changes: ClientChanges): Client {
  const merged = { ...client, ...omitBy(changes, isUndefined) };
  const changed = { ...merged, ...NOT_APPLICABLE[clientCategory(merged)] };
  return {
    ...changed,
    ...(changed.siret !== client.siret && { siretVerified: false, siretCheckedAt: null }),
    ...(changed.vatNumber !== client.vatNumber && { vatValid: null }),
  };
}

const DEFAULTS = {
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
  siretVerified: false,
  siretCheckedAt: null,
  vatValid: null,
  deletedAt: null,
} as const;

export function newClient({ id, type, name, ...details }: NewClient): Client {
  return withChanges({ ...DEFAULTS, id, type, name }, details);
}

/** Reminders stop too, as the driver could no longer find their switch. */
export function asDeleted(client: Client, now: Instant): Client {
  return { ...client, deletedAt: client.deletedAt ?? now, remindsAutomatically: false };
}
