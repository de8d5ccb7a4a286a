import { randomUUID } from 'node:crypto';
import { calendarDay } from '@vtc/core/calendar/calendar-day';
import { cents } from '@vtc/core/money/cents';
import { expect, test } from 'vitest';
import { allocatePayment, typedPayment } from './typed-payment';

const [oldest, middle, latest] = [randomUUID(), randomUUID(), randomUUID()];
const form = typedPayment(
  [oldest, middle, latest].map((invoiceId) => ({ invoiceId, amount: cents(55_00) })),
  calendarDay('2027-03-15'),
);
const typed = {
  invoiceIds: [latest, oldest],
  proposedAmount: '110,00',
  paidOn: '2027-03-15',
  method: 'transfer',
};
const messagesFor = (fields) =>
  form.safeParse({ ...typed, ...fields }).error?.issues.map(({ message }) => message);

test('a short transfer settles the oldest ticked invoice first, and skips the unticked', () => {
  expect(form.parse({ ...typed, amount: '70,5' }).allocations).toEqual([
    { invoiceId: oldest, amount: 55_00 },
    { invoiceId: latest, amount: 15_50 },
  ]);
});

test('an invoice that the money does not reach is left out of the payment', () => {
  expect(form.parse({ ...typed, amount: '55' }).allocations).toEqual([
    { invoiceId: oldest, amount: 55_00 },
  ]);
});

test('a cent too much and a day too late are refused with their limit', () => {
  expect(messagesFor({ amount: '165,01', invoiceIds: [oldest, middle, latest] })).toEqual([
    'Le montant ne peut pas dépasser 165,00\u00a0€.',
  ]);
  expect(messagesFor({ amount: '110', paidOn: '2027-03-16' })).toEqual([
    'La date ne peut pas dépasser aujourd’hui, le 15 mars 2027.',
  ]);
});

test('an amount above the ticked invoices points to the unticked ones', () => {
  expect(messagesFor({ amount: '110,01' })).toEqual([
    'Les factures cochées totalisent 110,00\u00a0€\u00a0: cochez-en une autre, ou corrigez le montant.',
  ]);
});

test('an amount equal to one invoice’s balance pays that invoice, not the oldest', () => {
  const dues = [
    { invoiceId: oldest, amount: 55_00 },
    { invoiceId: latest, amount: 88_00 },
  ];

  expect(allocatePayment(88_00, dues)).toEqual([{ invoiceId: latest, amount: 88_00 }]);
});
