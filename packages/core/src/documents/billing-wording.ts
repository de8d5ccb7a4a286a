import { formatMonth, formatNumericDay } from '../calendar/format-dates';
import type { Wording } from '../law/wording';
import type { PaymentMethod } from '../payments/payment';
import { coversSeveralOrders, servicePeriodOf } from './bill-facts';
import type { BillingSnapshot } from './billing-snapshot';

export const DOCUMENT_TITLES: Record<BillingSnapshot['kind'], Wording> = {
  invoice: { fr: 'Facture', en: 'Invoice' },
  depositInvoice: { fr: 'Facture d’acompte', en: 'Deposit invoice' },
  creditNote: { fr: 'Avoir', en: 'Credit note' },
  depositCreditNote: { fr: 'Avoir', en: 'Credit note' },
};

const PAID_WITH: Record<PaymentMethod, Wording> = {
  card: { fr: 'par carte bancaire', en: 'by card' },
  cash: { fr: 'en espèces', en: 'in cash' },
  transfer: { fr: 'par virement', en: 'by bank transfer' },
  cheque: { fr: 'par chèque', en: 'by cheque' },
};

/** How the document is settled, in the same words on the page and in the XML. */
export function settlementOf({
  number,
  credited,
  payment,
  dueOn,
  gross,
}: BillingSnapshot): Wording {
  if (credited) {
    return {
      fr: `Avoir ${number} sur la facture ${credited.number} du ${formatNumericDay(credited.issuedOn)}`,
      en: `Credit note against invoice ${credited.number}`,
    };
  }
  if (gross === 0) return { fr: 'Aucun solde à régler', en: 'Nothing left to pay' };
  if (payment) {
    const [day, { fr, en }] = [formatNumericDay(payment.paidOn), PAID_WITH[payment.method]];
    return { fr: `Payée le ${day} ${fr}`, en: `Paid on ${day} ${en}` };
  }
  const day = formatNumericDay(dueOn);
  return { fr: `À régler au plus tard le ${day}`, en: `Payable by ${day}` };
}

/** Null for an invoice of a single ride. */
export function summaryOf(snapshot: BillingSnapshot): Wording | null {
  if (snapshot.kind !== 'invoice' || !coversSeveralOrders(snapshot)) return null;
  const { from, to } = servicePeriodOf(snapshot);
  const period =
    formatMonth(from) === formatMonth(to)
      ? formatMonth(from)
      : `du ${formatNumericDay(from)} au ${formatNumericDay(to)}`;
  return { fr: `Facture récapitulative – ${period}`, en: 'Summary invoice' };
}

/** Null if `replacedInvoices` is empty. */
export function describeReplacement({ replacedInvoices }: BillingSnapshot): Wording | null {
  if (replacedInvoices.length === 0) return null;
  const numbers = replacedInvoices.map(({ number }) => number).join(', ');
  return {
    fr: `Remplace ${numbers} (annulation par avoir)`,
    en: `Replaces ${numbers} (cancelled by credit note)`,
  };
}
