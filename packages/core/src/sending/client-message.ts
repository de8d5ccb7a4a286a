import { compact } from 'es-toolkit/array/compact';
import type { Language } from '../clients/client';
import { type BillingDocument, isCreditNote } from '../documents/billing-document';
import { formatIban } from '../identifiers/iban';
import { findReplacedInvoices } from '../invoices/find-replaced-invoices';
import type { Invoice } from '../invoices/invoice';
import { sumCents } from '../money/cents';
import type { Profile } from '../profile/profile';
import { MESSAGE_WORDING } from './message-wording';

export interface ClientMessage {
  subject: string;
  text: string;
}

interface Letterhead {
  profile: Pick<Profile, 'legalName' | 'tradeName' | 'iban'>;
  language: Language;
  /** The client's link, for a message that cannot carry the file. */
  link?: string;
}

export const senderName = ({ tradeName, legalName }: Letterhead['profile']): string =>
  tradeName ?? legalName;

function letter(paragraphs: string[], { profile, language, link }: Letterhead): string {
  const { greeting, farewell } = MESSAGE_WORDING[language];
  return compact([greeting, ...paragraphs, link, `${farewell}\n${senderName(profile)}`]).join(
    '\n\n',
  );
}

/** Deposits are left out: an earlier one may have been credited only after this one was issued. */
function getReplacedNumbers(invoice: Invoice, otherInvoices: readonly Invoice[]): string[] {
  if (invoice.kind !== 'invoice') return [];
  const earlier = otherInvoices.filter(({ year, sequence }) =>
    year === invoice.year ? sequence < invoice.sequence : year < invoice.year,
  );
  return findReplacedInvoices(invoice, earlier).map(({ number }) => number);
}

/** `otherInvoices`, oldest first, must include the credited invoices of the document's orders. */
export function documentMessage(
  document: BillingDocument,
  letterhead: Letterhead,
  otherInvoices: readonly Invoice[] = [],
): ClientMessage {
  const words = MESSAGE_WORDING[letterhead.language];
  const { number, issuedOn, gross } = document;
  if (isCreditNote(document)) {
    return {
      subject: words.creditNoteSubject(number),
      text: letter([words.creditNote(number, gross, document.invoiceNumber)], letterhead),
    };
  }
  const { balance, dueOn } = document;
  const transfer = words.transfer(formatIban(letterhead.profile.iban));
  const standing = balance > 0 ? `${words.toPay(balance, dueOn)}\n${transfer}` : words.nothingToPay;
  const replacedNumbers = getReplacedNumbers(document, otherInvoices);
  const opening = compact([
    words.invoice(number, issuedOn, gross),
    replacedNumbers.length > 0 && words.replaces(replacedNumbers),
  ]);
  return {
    subject: words.invoiceSubject(number),
    text: letter([opening.join(' '), standing], letterhead),
  };
}

/** It names what is left to pay, and never an invoice's total. */
export function reminderMessage(unpaid: readonly Invoice[], letterhead: Letterhead): ClientMessage {
  const words = MESSAGE_WORDING[letterhead.language];
  const figures = compact([
    ...unpaid.map(({ number, balance, dueOn }) => words.unpaidLine(number, balance, dueOn)),
    unpaid.length > 1 && words.total(sumCents(unpaid, ({ balance }) => balance)),
    words.transfer(formatIban(letterhead.profile.iban)),
  ]);
  return {
    subject: words.reminderSubject(unpaid.map(({ number }) => number)),
    text: letter(
      [words.unpaid(unpaid.length), figures.join('\n'), words.ifAlreadyPaid],
      letterhead,
    ),
  };
}
