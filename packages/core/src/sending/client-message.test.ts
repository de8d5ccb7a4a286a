import { expect, test } from 'vitest';
import { documentMessage, reminderMessage } from './client-message';

const profile = {
  legalName: 'Karim Exemple',
  tradeName: 'Étoile Exemple',
  iban: 'FR7699999000011234567890152',
};
const INVOICE = {
  number: 'F-2027-0001',
  issuedOn: '2027-03-04',
  dueOn: '2027-04-03',
  gross: 242_00,
  balance: 130_00,
};

test('an invoice’s message gives what is left to pay, how to pay it, and the link', () => {
  const { text } = documentMessage(INVOICE, {
    profile,
    language: 'fr',
    link: 'https://app.example/d/1',
  });

  expect(text.replaceAll('\u00a0', ' ')).toBe(`Bonjour,

Voici votre facture F-2027-0001 du 4 mars 2027, d’un montant de 242,00 €.

Reste à régler : 130,00 €, échéance le 3 avril 2027.
Par virement : FR76 9999 9000 0112 3456 7890 152

https://app.example/d/1

Cordialement,
Étoile Exemple`);
});

test('a paid invoice’s message asks for nothing', () => {
  const { text } = documentMessage({ ...INVOICE, balance: 0 }, { profile, language: 'fr' });

  expect(text).toContain('Vous n’avez rien à régler.');
  expect(text).not.toContain('FR76');
});

test('a reminder in English spells its date and amount for an English reader', () => {
  const { subject, text } = reminderMessage([INVOICE], { profile, language: 'en' });

  expect(subject).toBe('Payment reminder: invoice F-2027-0001');
  expect(text).toContain('F-2027-0001: balance of €130.00, due 3 April 2027\n');
});
