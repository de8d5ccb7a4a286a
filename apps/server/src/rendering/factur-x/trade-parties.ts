import type { Buyer, Seller } from '@vtc/core/documents/parties';
import type { Address } from '@vtc/core/identifiers/address';
import { sirenOf } from '@vtc/core/identifiers/siret';
import { compact } from 'es-toolkit';
import type { Xml } from '../xml';
import { identifier, ram } from './terms';

const SCHEMES = {
  siret: '0009',
  siren: '0002',
  directory: '0225',
  email: 'EM',
  vat: 'VA',
  tax: 'FC',
};

/** Every buyer needs an electronic address (BR-FR-12). No mail can ever reach this one. */
const NO_EMAIL = 'sans-adresse@client.invalid';

function postalAddress(address: Address | null): Xml {
  return ram(
    'PostalTradeAddress',
    ram('PostcodeCode', address?.postcode),
    ram('LineOne', address?.street),
    ram('CityName', address?.city),
    ram('CountryID', address?.country ?? 'FR'),
  );
}

const electronicAddress = (scheme: string, address: string): Xml =>
  ram('URIUniversalCommunication', identifier('URIID', scheme, address));

const taxRegistration = (scheme: string, number: string | null): Xml =>
  ram('SpecifiedTaxRegistration', identifier('ID', scheme, number));

export function sellerParty(seller: Seller): Xml {
  const siren = sirenOf(seller.siret);
  return ram(
    'SellerTradeParty',
    identifier('GlobalID', SCHEMES.siret, seller.siret),
    ram('Name', seller.name),
    ram('Description', compact([seller.legalStatus, seller.tradeRegister]).join(', ')),
    ram(
      'SpecifiedLegalOrganization',
      identifier('ID', SCHEMES.siren, siren),
      ram('TradingBusinessName', seller.tradeName),
    ),
    postalAddress(seller.address),
    electronicAddress(SCHEMES.directory, siren),
    // Even a seller who charges no VAT needs a tax registration (BR-E-02).
    seller.vatNumber
      ? taxRegistration(SCHEMES.vat, seller.vatNumber)
      : taxRegistration(SCHEMES.tax, siren),
  );
}

export function buyerParty(buyer: Buyer): Xml {
  const siren = buyer.siret && sirenOf(buyer.siret);
  return ram(
    'BuyerTradeParty',
    identifier('GlobalID', SCHEMES.siret, buyer.siret),
    ram('Name', buyer.name),
    ram('SpecifiedLegalOrganization', identifier('ID', SCHEMES.siren, siren)),
    ram('DefinedTradeContact', ram('PersonName', buyer.contactName)),
    postalAddress(buyer.address),
    siren
      ? electronicAddress(SCHEMES.directory, buyer.electronicAddress ?? siren)
      : electronicAddress(SCHEMES.email, buyer.email ?? NO_EMAIL),
    taxRegistration(SCHEMES.vat, buyer.vatNumber),
  );
}
