import { expect, test } from 'vitest';
import { instant } from '../calendar/instant';
import { nextReminderAt } from './reminder-schedule';

/** Due on a Monday. */
const INVOICE = { id: 'invoice', dueOn: '2027-04-12', balance: 55_00 };
const CLIENT = { remindsAutomatically: true, billingEmail: null, email: 'anais@client.example' };

const mailing = (day: string, fields = {}) => ({
  documentId: INVOICE.id,
  purpose: 'reminder',
  automatic: true,
  recipient: CLIENT.email,
  status: 'sent',
  statusAt: `2027-${day}T08:00:00.000Z`,
  ...fields,
});

const next = ({ now = '04-13T08:00', invoice, client, history = [], zone = 'Europe/Paris' }) =>
  nextReminderAt(
    { ...INVOICE, ...invoice },
    { client: { ...CLIENT, ...client }, history, zone, now: instant(`2027-${now}Z`) },
  );

test.each([
  ['at nine, three days after the due date', {}, '04-15T07:00'],
  ['at nine in the driver’s own zone', { zone: 'America/Martinique' }, '04-15T13:00'],
  ['at once during the day, if it is late', { now: '04-16T15:59' }, '04-16T07:00'],
  ['on Monday, from Friday evening', { now: '04-16T16:00' }, '04-19T07:00'],
  [
    'a week after one for another invoice',
    { history: [mailing('04-13', { documentId: 'other' })] },
    '04-20T07:00',
  ],
  [
    'three days after the invoice was e-mailed',
    { history: [mailing('04-13', { purpose: 'document', automatic: false })] },
    '04-16T07:00',
  ],
  [
    'as if a failed one had not been tried',
    { history: [mailing('04-13', { status: 'failed' })] },
    '04-15T07:00',
  ],
  ['up to the sixtieth day', { now: '06-11T08:00' }, '06-11T07:00'],
])('a reminder is due %s', (_, facts, expected) => {
  expect(next(facts)).toBe(`2027-${expected}:00.000Z`);
});

test.each([
  ['the invoice is settled', { invoice: { balance: 0 } }],
  ['the driver has not asked', { client: { remindsAutomatically: false } }],
  ['the client has no e-mail', { client: { email: null } }],
  ['the address was refused', { history: [mailing('04-01', { status: 'refused' })] }],
  ['three have gone', { history: ['04-15', '04-22', '04-29'].map((day) => mailing(day)) }],
  ['the debt is over sixty days old', { now: '06-11T16:00' }],
])('no reminder is due when %s', (_, facts) => {
  expect(next(facts)).toBeNull();
});
