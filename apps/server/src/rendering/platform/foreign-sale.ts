import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import { chargesVat, type LegalMentions } from '@vtc/core/documents/legal-mentions';
import type { Buyer, Seller } from '@vtc/core/documents/parties';
import { sirenOf } from '@vtc/core/identifiers/siret';
import { frenchVatNumberOf, isEuropeanVatNumber } from '@vtc/core/identifiers/vat-number';
import type { TotalsAtRate } from '@vtc/core/money/totals';
import {
  billingMode,
  EXEMPTION_CODES,
  percentOf,
  TYPE_CODES,
  vatCategoryCode,
  vatDueDateCode,
} from '../factur-x/codes';
import { element, type Xml } from '../xml';
import { amount, date } from './report-terms';

const SCHEMES = { siren: '0002', europeanUnion: '0223', elsewhere: '0227' };
const NAME_CHARACTERS = 16;

const companyId = (schemeId: string, id: string): Xml => element('CompanyId', id, { schemeId });
const vatId = (vatNumber: string): Xml =>
  element('TaxRegistrationId', vatNumber, { qualifyingId: 'VAT' });
const located = (country?: string): Xml => element('PostalAddress', element('CountryId', country));

function sellerParty({ siret, vatNumber }: Seller): Xml {
  const siren = sirenOf(siret);
  // Rule G2.33 asks for a VAT number even under the franchise.
  return element('Seller', [
    companyId(SCHEMES.siren, siren),
    vatId(vatNumber ?? frenchVatNumberOf(siren)),
    located('FR'),
  ]);
}

/** Known by its VAT number in the EU, and elsewhere by its country and the start of its name. */
function buyerParty({ name, vatNumber, address }: Buyer): Xml {
  const country = address?.country;
  const identity =
    vatNumber && isEuropeanVatNumber(vatNumber)
      ? [companyId(SCHEMES.europeanUnion, vatNumber), vatId(vatNumber)]
      : companyId(SCHEMES.elsewhere, country + [...name].slice(0, NAME_CHARACTERS).join(''));
  return element('Buyer', [identity, located(country)]);
}

function taxAtRate({ vatRate, net, vat }: TotalsAtRate, mentions: LegalMentions): Xml {
  const exemption = vatRate === 0 && mentions.vatExemption;
  return element('TaxSubTotal', [
    amount('TaxableAmount', net),
    amount('TaxAmount', vat),
    element('TaxCategory', [
      element('Code', vatCategoryCode(vatRate)),
      element('Percent', percentOf(vatRate)),
      exemption && [
        element('TaxExemptionReason', exemption.fr),
        element('TaxExemptionReasonCode', EXEMPTION_CODES[exemption.ground]),
      ],
    ]),
  ]);
}

/** Flux 10.1. As on the document itself, a credit note's amounts are positive and its type gives the sign. */
export function foreignSale(sale: BillingSnapshot): Xml {
  const { credited, deposits, mentions } = sale;
  return element('Invoice', [
    element('ID', sale.number),
    date('IssueDate', sale.issuedOn),
    element('TypeCode', TYPE_CODES[sale.kind]),
    element('CurrencyCode', 'EUR'),
    date('DueDate', sale.payment?.paidOn ?? sale.dueOn),
    chargesVat(sale) && element('TaxDueDateTypeCode', vatDueDateCode(mentions)),
    element('BusinessProcess', [
      element('ID', billingMode(sale)),
      element('TypeID', 'urn.cpro.gouv.fr:1p0:ereporting'),
    ]),
    (credited ? [credited] : deposits).map(({ number, issuedOn }) =>
      element('ReferencedDocument', [element('ID', number), date('IssueDate', issuedOn)]),
    ),
    sellerParty(sale.seller),
    buyerParty(sale.buyer),
    element('MonetaryTotal', [
      amount('TaxExclusiveAmount', sale.net),
      amount('TaxAmount', sale.vat, { CurrencyCode: 'EUR' }),
    ]),
    sale.vatBreakdown.map((totals) => taxAtRate(totals, mentions)),
  ]);
}
