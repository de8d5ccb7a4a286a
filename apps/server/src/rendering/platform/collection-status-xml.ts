import type { Instant } from '@vtc/core/calendar/instant';
import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import { sirenOf } from '@vtc/core/identifiers/siret';
import { formatDecimal } from '@vtc/core/money/format-money';
import { grossOf, type ReportedEntry } from '@vtc/core/platform/reported-entry';
import { percentOf, TYPE_CODES } from '../factur-x/codes';
import { date, identifier, namespacesOf, ram } from '../factur-x/terms';
import { element, type Xml, xmlDocument } from '../xml';
import { parisTime } from './paris-time';

interface Collection {
  id: string;
  now: Instant;
  /** With the buyer's address from the directory. */
  invoice: BillingSnapshot;
  depositedAt: Instant;
  payment: ReportedEntry;
}

const TAX_OFFICE = [
  identifier('GlobalID', '0238', '0000'),
  ram('Name', 'PPF'),
  ram('RoleCode', 'DFH'),
];

const moment = (name: string, at: Instant): Xml =>
  ram(name, element('udt:DateTimeString', parisTime(at), { format: '204' }));

const siren = (siret: string | null): Xml =>
  identifier('GlobalID', '0002', siret && sirenOf(siret));

function header({ id, now, invoice: { seller, buyer } }: Collection): Xml {
  return element('rsm:ExchangedDocument', [
    ram('ID', id),
    moment('IssueDateTime', now),
    ram('SenderTradeParty', ram('RoleCode', 'SE')),
    ram('IssuerTradeParty', siren(seller.siret), ram('Name', seller.name), ram('RoleCode', 'SE')),
    ram(
      'RecipientTradeParty',
      siren(buyer.siret),
      ram('Name', buyer.name),
      ram('RoleCode', 'BY'),
      ram('URIUniversalCommunication', identifier('URIID', '0225', buyer.electronicAddress)),
    ),
    ram('RecipientTradeParty', TAX_OFFICE),
  ]);
}

function amountsCollected(payment: ReportedEntry): Xml {
  return ram(
    'SpecifiedDocumentStatus',
    ram('SequenceNumeric', '1'),
    grossOf(payment) < 0 && ram('IncludedNote', ram('Content', 'Encaissement annulé ou remboursé')),
    payment.vatBreakdown.map(({ gross, vatRate }) =>
      ram(
        'SpecifiedDocumentCharacteristic',
        ram('TypeCode', 'MEN'),
        ram('ValueChangedIndicator', element('udt:IndicatorString', 'false')),
        element('ram:ValueAmount', formatDecimal(gross, '.'), { currencyID: 'EUR' }),
        date('ValueDateTime', payment.day),
        ram('ValuePercent', percentOf(vatRate)),
      ),
    ),
  );
}

function acknowledgement({ now, invoice, depositedAt, payment }: Collection): Xml {
  return element('rsm:AcknowledgementDocument', [
    ram('MultipleReferencesIndicator', element('udt:Indicator', 'false')),
    ram('TypeCode', '23'),
    moment('IssueDateTime', now),
    ram(
      'ReferenceReferencedDocument',
      ram('IssuerAssignedID', invoice.number),
      ram('StatusCode', '47'),
      ram('TypeCode', TYPE_CODES[invoice.kind]),
      moment('ReceiptDateTime', depositedAt),
      date('FormattedIssueDateTime', invoice.issuedOn, 'qdt'),
      ram('ProcessConditionCode', '212'),
      ram('ProcessCondition', 'Encaissée'),
      ram('IssuerTradeParty', siren(invoice.seller.siret)),
      amountsCollected(payment),
    ),
  ]);
}

/** Status 212 « Encaissée », as a CDAR message: money collected on an invoice to a French business. */
export function collectionStatusXml(collection: Collection): string {
  const root = 'CrossDomainAcknowledgementAndResponse';
  const context = element('rsm:ExchangedDocumentContext', [
    ram('BusinessProcessSpecifiedDocumentContextParameter', ram('ID', 'REGULATED')),
    ram(
      'GuidelineSpecifiedDocumentContextParameter',
      ram('ID', 'urn.cpro.gouv.fr:1p0:CDV:invoice'),
    ),
  ]);
  const parts = [context, header(collection), acknowledgement(collection)];
  return xmlDocument(element(`rsm:${root}`, parts, namespacesOf(root)));
}
