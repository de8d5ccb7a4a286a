import type { CalendarDay } from '../calendar/calendar-day';
import { formatDay, formatEnglishDay } from '../calendar/format-dates';
import type { Language } from '../clients/client';
import type { Cents } from '../money/cents';
import { formatDecimal, formatMoney } from '../money/format-money';

export interface MessageWording {
  greeting: string;
  invoiceSubject(number: string): string;
  creditNoteSubject(number: string): string;
  reminderSubject(numbers: string[]): string;
  invoice(number: string, day: CalendarDay, gross: Cents): string;
  replaces(numbers: string[]): string;
  creditNote(number: string, gross: Cents, invoiceNumber: string): string;
  toPay(balance: Cents, dueOn: CalendarDay): string;
  nothingToPay: string;
  unpaid(count: number): string;
  unpaidLine(number: string, balance: Cents, dueOn: CalendarDay): string;
  total(balance: Cents): string;
  transfer(iban: string): string;
  ifAlreadyPaid: string;
  farewell: string;
}

// With a point, since an English reader takes a comma for thousands.
const englishMoney = (amount: Cents): string => `€${formatDecimal(amount, '.')}`;

export const MESSAGE_WORDING: Record<Language, MessageWording> = {
  fr: {
    greeting: 'Bonjour,',
    invoiceSubject: (number) => `Votre facture ${number}`,
    creditNoteSubject: (number) => `Votre avoir ${number}`,
    reminderSubject: (numbers) =>
      `Rappel\u00a0: ${numbers.length > 1 ? `${numbers.length} factures` : `facture ${numbers[0]}`} à régler`,
    invoice: (number, day, gross) =>
      `Voici votre facture ${number} du ${formatDay(day)}, d’un montant de ${formatMoney(gross)}.`,
    replaces: (numbers) => `Elle remplace ${numbers.join(', ')} (annulation par avoir).`,
    creditNote: (number, gross, invoiceNumber) =>
      `Voici votre avoir ${number} de ${formatMoney(gross)}, sur la facture ${invoiceNumber}.`,
    toPay: (balance, dueOn) =>
      `Reste à régler\u00a0: ${formatMoney(balance)}, échéance le ${formatDay(dueOn)}.`,
    nothingToPay: 'Vous n’avez rien à régler.',
    unpaid: (count) =>
      `Sauf erreur de ma part, ${count > 1 ? 'ces factures restent' : 'cette facture reste'} à régler.`,
    unpaidLine: (number, balance, dueOn) =>
      `${number}\u00a0: solde de ${formatMoney(balance)}, échéance le ${formatDay(dueOn)}`,
    total: (balance) => `Total\u00a0: ${formatMoney(balance)}`,
    transfer: (iban) => `Par virement\u00a0: ${iban}`,
    ifAlreadyPaid: 'Si vous venez de payer, merci de ne pas tenir compte de ce message.',
    farewell: 'Cordialement,',
  },
  en: {
    greeting: 'Hello,',
    invoiceSubject: (number) => `Your invoice ${number}`,
    creditNoteSubject: (number) => `Your credit note ${number}`,
    reminderSubject: (numbers) =>
      `Payment reminder: ${numbers.length > 1 ? `${numbers.length} invoices` : `invoice ${numbers[0]}`}`,
    invoice: (number, day, gross) =>
      `Here is your invoice ${number} of ${formatEnglishDay(day)}, for ${englishMoney(gross)}.`,
    replaces: (numbers) => `It replaces ${numbers.join(', ')} (cancelled by credit note).`,
    creditNote: (number, gross, invoiceNumber) =>
      `Here is your credit note ${number} for ${englishMoney(gross)}, on invoice ${invoiceNumber}.`,
    toPay: (balance, dueOn) =>
      `Left to pay: ${englishMoney(balance)}, due ${formatEnglishDay(dueOn)}.`,
    nothingToPay: 'You have nothing to pay.',
    unpaid: (count) =>
      `My records show that ${count > 1 ? 'these invoices are' : 'this invoice is'} still outstanding.`,
    unpaidLine: (number, balance, dueOn) =>
      `${number}: balance of ${englishMoney(balance)}, due ${formatEnglishDay(dueOn)}`,
    total: (balance) => `Total: ${englishMoney(balance)}`,
    transfer: (iban) => `By bank transfer: ${iban}`,
    ifAlreadyPaid: 'If you have just paid, please disregard this message.',
    farewell: 'Kind regards,',
  },
};
