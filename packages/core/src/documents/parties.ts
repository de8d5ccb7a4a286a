import { pick } from 'es-toolkit/object/pick';
import { billingEmailOf } from '../clients/billing-email';
import type { Client } from '../clients/client';
import { type ClientCategory, clientCategory } from '../clients/client-category';
import {
  insuranceMention,
  legalNameOf,
  legalStatusOf,
  mediatorMention,
  tradeRegisterOf,
} from '../law/seller-mentions';
import type { Wording } from '../law/wording';
import type { Profile } from '../profile/profile';

const SELLER_FIELDS = [
  'tradeName',
  'siret',
  'vatNumber',
  'vtcRegistration',
  'address',
  'phone',
  'email',
  'iban',
  'carriageTerms',
] as const;

const BUYER_FIELDS = ['name', 'contactName', 'address', 'siret', 'vatNumber', 'language'] as const;

/** The driver's business as a document presents it. */
export interface Seller extends Pick<Profile, (typeof SELLER_FIELDS)[number]> {
  name: string;
  legalStatus: string;
  tradeRegister: string | null;
  insurance: Wording | null;
  mediator: Wording | null;
}

export interface Buyer extends Pick<Client, (typeof BUYER_FIELDS)[number] | 'email'> {
  category: ClientCategory;
  /** Where a French business receives e-invoices, if not at its bare SIREN. */
  electronicAddress?: string;
}

export function sellerOf(profile: Profile): Seller {
  return {
    ...pick(profile, SELLER_FIELDS),
    name: legalNameOf(profile),
    legalStatus: legalStatusOf(profile),
    tradeRegister: tradeRegisterOf(profile),
    insurance: insuranceMention(profile),
    mediator: mediatorMention(profile),
  };
}

export function buyerOf(client: Client): Buyer {
  const category = clientCategory(client);
  return {
    ...pick(client, BUYER_FIELDS),
    // A client whose type or country was changed may still hold identifiers that no longer apply.
    ...(category !== 'frenchBusiness' && { siret: null }),
    ...(category === 'consumer' && { vatNumber: null }),
    category,
    email: billingEmailOf(client),
  };
}
