import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { formatCompactDay } from '@vtc/core/calendar/format-dates';
import { dayAt, type TimeZone } from '@vtc/core/calendar/time-zone';
import {
  type AccountingEntry,
  buildAccountingEntry,
  type Posting,
} from '@vtc/core/exports/accounting-entry';
import { ACCOUNT_LABELS, type Accounts } from '@vtc/core/exports/export-request';
import { cents } from '@vtc/core/money/cents';
import { formatDecimal } from '@vtc/core/money/format-money';
import { formatRate } from '@vtc/core/vat/vat-rate';
import type { ZipEntry } from '../../downloads/zip';
import type { Books } from './books';

const JOURNALS = {
  sales: { code: 'VE', label: 'Ventes' },
  bank: { code: 'BQ', label: 'Banque' },
  cash: { code: 'CA', label: 'Caisse' },
};

interface Bookkeeping {
  accounts: Accounts;
  timeZone: TimeZone;
}

type NumberedEntry = AccountingEntry & { number: number; recordedOn: CalendarDay };
type Field = (entry: NumberedEntry, posting: Posting, accounts: Accounts) => string;

const ifPositive = (amount: number): string => formatDecimal(cents(Math.max(amount, 0)));
const blank = (): string => '';

/** Livre des procédures fiscales, article A47 A-1. */
const FIELDS: Record<string, Field> = {
  JournalCode: ({ journal }) => JOURNALS[journal].code,
  JournalLib: ({ journal }) => JOURNALS[journal].label,
  EcritureNum: ({ number }) => String(number),
  EcritureDate: ({ day }) => formatCompactDay(day),
  CompteNum: (_, { account }, accounts) => accounts[account],
  CompteLib: (_, { account }) => ACCOUNT_LABELS[account],
  // From the id, so that a client keeps one account from export to export, even if renamed.
  CompAuxNum: (_, { client }) => (client ? `C${client.clientId.slice(-11).toUpperCase()}` : ''),
  CompAuxLib: (_, { client }) => client?.clientName ?? '',
  PieceRef: ({ reference }) => reference,
  PieceDate: ({ day }) => formatCompactDay(day),
  EcritureLib: (_, { label, vatRate }) => (vatRate ? `${label} (${formatRate(vatRate)})` : label),
  Debit: (_, { debit }) => ifPositive(debit),
  Credit: (_, { debit }) => ifPositive(-debit),
  EcritureLet: blank,
  DateLet: blank,
  ValidDate: ({ recordedOn }) => formatCompactDay(recordedOn),
  Montantdevise: blank,
  Idevise: blank,
};

/** The layout has no quoting, and accountants also open it in a spreadsheet. */
const plainText = (field: string): string =>
  field
    .replace(/[\s|"]+/g, ' ')
    .trim()
    .replace(/^[=+\-@]/, "'$&");

const lineOf = (fields: string[]): string => `${fields.map(plainText).join('\t')}\r\n`;

async function* fecText(books: Books, bookkeeping: Bookkeeping): AsyncGenerator<string> {
  const { accounts, timeZone } = bookkeeping;
  const fields = Object.values(FIELDS);
  let number = 0;
  function linesOf(entry: AccountingEntry): string[] {
    if (entry.postings.length > 0) number += 1;
    const numbered = { ...entry, number, recordedOn: dayAt(entry.recordedAt, timeZone) };
    return entry.postings.map((posting) =>
      lineOf(fields.map((field) => field(numbered, posting, accounts))),
    );
  }

  yield lineOf(Object.keys(FIELDS));
  for await (const page of books.everything())
    yield page.flatMap((booked) => linesOf(buildAccountingEntry(booked))).join('');
}

/** Not named as a true FEC is, since that holds all of a year's books and this only the sales. */
export function fecJournal(books: Books, bookkeeping: Bookkeeping): ZipEntry {
  return { name: 'journal-des-ventes-format-fec.txt', input: fecText(books, bookkeeping) };
}
