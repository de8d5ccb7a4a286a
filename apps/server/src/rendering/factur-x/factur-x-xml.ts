import {
  coversSeveralOrders,
  servicePeriodOf,
  sharedReference,
  unitPriceOf,
} from '@vtc/core/documents/bill-facts';
import type { BillingSnapshot } from '@vtc/core/documents/billing-snapshot';
import type { InvoiceLine } from '@vtc/core/invoices/invoice';
import { compact } from 'es-toolkit';
import { element, type Xml, xmlDocument } from '../xml';
import { billingMode, TREATMENTS, TYPE_CODES } from './codes';
import { amount, date, namespacesOf, period, ram, vatCategory, vatPercent } from './terms';
import { buyerParty, sellerParty } from './trade-parties';
import { tradeSettlement } from './trade-settlement';

/** BR-FR-05 asks every document for the three notes on payment, even where one does not apply. */
function notes({ mentions, buyer, seller, credited }: BillingSnapshot): Xml[] {
  const bySubject = {
    PMD: mentions.latePenalties.fr,
    PMT:
      mentions.recoveryIndemnity?.fr ??
      'Aucune indemnité de recouvrement n’est due par un particulier.',
    AAB: mentions.earlyPaymentDiscount.fr,
    BAR: TREATMENTS[buyer.category],
    REG: seller.insurance?.fr,
    AAI: credited && `Motif : ${credited.reason}`,
  };
  return Object.entries(bySubject).flatMap(([subject, content]) =>
    content ? ram('IncludedNote', ram('Content', content), ram('SubjectCode', subject)) : [],
  );
}

function lineItem(line: InvoiceLine, index: number, isDated: boolean): Xml {
  const details = compact([line.passengerName, line.orderNumber, line.clientReference]);
  return ram(
    'IncludedSupplyChainTradeLineItem',
    ram('AssociatedDocumentLineDocument', ram('LineID', String(index + 1))),
    ram('SpecifiedTradeProduct', ram('Name', line.label), ram('Description', details.join(', '))),
    ram(
      'SpecifiedLineTradeAgreement',
      ram('NetPriceProductTradePrice', ram('ChargeAmount', unitPriceOf(line))),
    ),
    ram(
      'SpecifiedLineTradeDelivery',
      element('ram:BilledQuantity', String(line.quantity), { unitCode: 'C62' }),
    ),
    ram(
      'SpecifiedLineTradeSettlement',
      ram(
        'ApplicableTradeTax',
        ram('TypeCode', 'VAT'),
        vatCategory(line.vatRate),
        vatPercent(line.vatRate),
      ),
      isDated && period({ from: line.servedOn, to: line.servedOn }),
      ram('SpecifiedTradeSettlementLineMonetarySummation', amount('LineTotalAmount', line.net)),
    ),
  );
}

function transaction(snapshot: BillingSnapshot): Xml {
  const isSummary = coversSeveralOrders(snapshot);
  return element('rsm:SupplyChainTradeTransaction', [
    snapshot.lines.map((line, index) => lineItem(line, index, isSummary)),
    ram(
      'ApplicableHeaderTradeAgreement',
      sellerParty(snapshot.seller),
      buyerParty(snapshot.buyer),
      ram(
        'SellerOrderReferencedDocument',
        ram('IssuerAssignedID', sharedReference(snapshot, 'orderNumber')),
      ),
      ram(
        'BuyerOrderReferencedDocument',
        ram('IssuerAssignedID', sharedReference(snapshot, 'clientReference')),
      ),
    ),
    ram(
      'ApplicableHeaderTradeDelivery',
      ram(
        'ActualDeliverySupplyChainEvent',
        date('OccurrenceDateTime', servicePeriodOf(snapshot).to),
      ),
    ),
    tradeSettlement(snapshot),
  ]);
}

/** A Cross Industry Invoice in the EN 16931 profile, with the French rules on top. */
export function facturXXml(snapshot: BillingSnapshot): string {
  const context = element('rsm:ExchangedDocumentContext', [
    ram('BusinessProcessSpecifiedDocumentContextParameter', ram('ID', billingMode(snapshot))),
    ram('GuidelineSpecifiedDocumentContextParameter', ram('ID', 'urn:cen.eu:en16931:2017')),
  ]);
  const header = element('rsm:ExchangedDocument', [
    ram('ID', snapshot.number),
    ram('TypeCode', TYPE_CODES[snapshot.kind]),
    date('IssueDateTime', snapshot.issuedOn),
    notes(snapshot),
  ]);
  return xmlDocument(
    element(
      'rsm:CrossIndustryInvoice',
      [context, header, transaction(snapshot)],
      namespacesOf('CrossIndustryInvoice'),
    ),
  );
}
