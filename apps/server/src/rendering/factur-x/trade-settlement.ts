import { coversSeveralOrders, servicePeriodOf } from '@vtc/core/documents/bill-facts';
import {
  amountDue,
  type BillingSnapshot,
  type DocumentReference,
} from '@vtc/core/documents/billing-snapshot';
import { settlementOf } from '@vtc/core/documents/billing-wording';
import type { LegalMentions } from '@vtc/core/documents/legal-mentions';
import { formatDecimal } from '@vtc/core/money/format-money';
import type { TotalsAtRate } from '@vtc/core/money/totals';
import { element, type Xml } from '../xml';
import { EXEMPTION_CODES, PAYMENT_MEANS, vatDueDateCode } from './codes';
import { amount, date, period, ram, vatCategory, vatPercent } from './terms';

function paymentMeans({ payment, seller }: BillingSnapshot): Xml {
  const method = payment?.method ?? 'transfer';
  return ram(
    'SpecifiedTradeSettlementPaymentMeans',
    ram('TypeCode', PAYMENT_MEANS[method]),
    method === 'transfer' && ram('PayeePartyCreditorFinancialAccount', ram('IBANID', seller.iban)),
  );
}

function tax({ vatRate, net, vat }: TotalsAtRate, mentions: LegalMentions): Xml {
  const exemption = vatRate === 0 ? mentions.vatExemption : null;
  return ram(
    'ApplicableTradeTax',
    amount('CalculatedAmount', vat),
    ram('TypeCode', 'VAT'),
    ram('ExemptionReason', exemption?.fr),
    amount('BasisAmount', net),
    vatCategory(vatRate),
    exemption && ram('ExemptionReasonCode', EXEMPTION_CODES[exemption.ground]),
    vatRate > 0 && ram('DueDateTypeCode', vatDueDateCode(mentions)),
    vatPercent(vatRate),
  );
}

function summation(snapshot: BillingSnapshot): Xml {
  const { net, vat, gross, prepaid } = snapshot;
  return ram(
    'SpecifiedTradeSettlementHeaderMonetarySummation',
    amount('LineTotalAmount', net),
    amount('TaxBasisTotalAmount', net),
    element('ram:TaxTotalAmount', formatDecimal(vat, '.'), { currencyID: 'EUR' }),
    amount('GrandTotalAmount', gross),
    prepaid > 0 && amount('TotalPrepaidAmount', prepaid),
    amount('DuePayableAmount', amountDue(snapshot)),
  );
}

const earlierInvoice = ({ number, issuedOn }: DocumentReference): Xml =>
  ram(
    'InvoiceReferencedDocument',
    ram('IssuerAssignedID', number),
    date('FormattedIssueDateTime', issuedOn, 'qdt'),
  );

export function tradeSettlement(snapshot: BillingSnapshot): Xml {
  const { credited, deposits, payment, mentions } = snapshot;
  return ram(
    'ApplicableHeaderTradeSettlement',
    ram('PaymentReference', snapshot.number),
    ram('InvoiceCurrencyCode', 'EUR'),
    paymentMeans(snapshot),
    snapshot.vatBreakdown.map((totals) => tax(totals, mentions)),
    coversSeveralOrders(snapshot) && period(servicePeriodOf(snapshot)),
    ram(
      'SpecifiedTradePaymentTerms',
      ram('Description', settlementOf(snapshot).fr),
      date('DueDateDateTime', payment?.paidOn ?? snapshot.dueOn),
    ),
    summation(snapshot),
    (credited ? [credited] : deposits).map(earlierInvoice),
  );
}
