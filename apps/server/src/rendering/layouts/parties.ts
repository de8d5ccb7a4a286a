import type { Buyer, Seller } from '@vtc/core/documents/parties';
import type { Address } from '@vtc/core/identifiers/address';
import { formatPhone } from '@vtc/core/identifiers/phone';
import { formatSiret } from '@vtc/core/identifiers/siret';
import { text } from '../page/blocks';
import type { Block } from '../page/box';
import { captioned, lines } from './stationery';
import { TYPE } from './theme';
import { labelled, type Say } from './words';

const FRENCH_COUNTRY_NAMES = new Intl.DisplayNames('fr', { type: 'region' });
const ENGLISH_COUNTRY_NAMES = new Intl.DisplayNames('en', { type: 'region' });

function formatCountry(countryCode: string, say: Say): string {
  const french = FRENCH_COUNTRY_NAMES.of(countryCode) ?? countryCode;
  const english = ENGLISH_COUNTRY_NAMES.of(countryCode) ?? countryCode;
  return french === english ? french : say(french, english);
}

function addressLines({ street, postcode, city, country }: Address, say: Say): string[] {
  // « France » goes without saying, except to a reader from abroad.
  return [
    street,
    `${postcode} ${city}`,
    country === 'FR' ? say('', 'France', '') : formatCountry(country, say),
  ];
}

function taxIdentifiers({ siret, vatNumber }: Seller | Buyer, say: Say): string[] {
  return [
    labelled('SIRET', siret && formatSiret(siret)),
    labelled(say('N° de TVA', 'VAT number'), vatNumber),
  ];
}

export function sellerBlock(caption: string, seller: Seller, say: Say): Block {
  const contact = `${formatPhone(seller.phone)} · ${seller.email}`;
  const registration = labelled(say('Registre des VTC', 'Licence'), seller.vtcRegistration);
  return captioned(
    caption,
    text(seller.name, TYPE.lead),
    lines([seller.tradeName, ...addressLines(seller.address, say), contact], TYPE.body),
    lines([...taxIdentifiers(seller, say), registration], TYPE.detail),
  );
}

export function buyerBlock(buyer: Buyer, say: Say): Block {
  const contact = labelled(say('À l’attention de', 'Attn'), buyer.contactName);
  return captioned(
    say('Client', 'Customer'),
    text(buyer.name, TYPE.lead),
    lines([contact, ...(buyer.address ? addressLines(buyer.address, say) : [])], TYPE.body),
    lines(taxIdentifiers(buyer, say), TYPE.detail),
  );
}
