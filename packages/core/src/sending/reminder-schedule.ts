import { sortBy } from 'es-toolkit/array/sortBy';
import { type CalendarDay, shiftDay, weekdayOf } from '../calendar/calendar-day';
import { addMinutes, type Instant } from '../calendar/instant';
import { dayAt, instantAt, type TimeZone, wallTimeAt } from '../calendar/time-zone';
import { billingEmailOf } from '../clients/billing-email';
import type { Client } from '../clients/client';
import type { Invoice } from '../invoices/invoice';
import { isSentOrQueued, type Mailing } from './mailing';

/** Time for a transfer made on the due date to arrive. */
const GRACE_DAYS = 3;
/** Between two reminders to one client, whatever the invoices. */
const DAYS_APART = 7;
const MOST_PER_INVOICE = 3;
/** An older debt calls for the driver's own words, or was paid and never marked so. */
const LAST_DAY_AFTER_DUE = 60;
const OPENS_AT = '09:00';
const CLOSES_AT = '18:00';
const FRIDAY = 5;

export const SCHEDULE_IN_WORDS = `Un e-mail ${GRACE_DAYS}\u00a0jours après l’échéance, puis tous les ${DAYS_APART}\u00a0jours, ${MOST_PER_INVOICE}\u00a0fois au plus. En semaine, et jusqu’à ${LAST_DAY_AFTER_DUE}\u00a0jours de retard.`;

interface ReminderFacts {
  client: Pick<Client, 'remindsAutomatically' | 'billingEmail' | 'email'>;
  /** All the client's mailings since `reminderHistoryStart`. */
  history: readonly Mailing[];
  now: Instant;
  zone: TimeZone;
}

export const reminderHistoryStart = (now: Instant): Instant =>
  addMinutes(now, -LAST_DAY_AFTER_DUE * 24 * 60);

export function isReminderTime(now: Instant, zone: TimeZone): boolean {
  const { day, time } = wallTimeAt(now, zone);
  return weekdayOf(day) <= FRIDAY && time >= OPENS_AT && time < CLOSES_AT;
}

const weekdayFrom = (day: CalendarDay): CalendarDay =>
  weekdayOf(day) <= FRIDAY ? day : weekdayFrom(shiftDay(day, { days: 1 }));

function canBeReminded({ client, history }: ReminderFacts): boolean {
  const address = billingEmailOf(client);
  const toAddress = history.filter(({ recipient }) => recipient === address);
  const isRefused = sortBy(toAddress, ['statusAt']).at(-1)?.status === 'refused';
  return client.remindsAutomatically && address !== null && !isRefused;
}

/** From when an invoice's next automatic reminder is due: never in the past unless it is due now. */
export function nextReminderAt(
  invoice: Pick<Invoice, 'id' | 'dueOn' | 'balance'>,
  facts: ReminderFacts,
): Instant | null {
  const { now, zone } = facts;
  const sent = facts.history.filter(isSentOrQueued);
  const ofInvoice = sent.filter(({ documentId }) => documentId === invoice.id);
  const isExhausted = ofInvoice.filter(({ automatic }) => automatic).length >= MOST_PER_INVOICE;
  if (invoice.balance <= 0 || isExhausted || !canBeReminded(facts)) return null;

  const after = ({ statusAt }: Mailing, days: number): CalendarDay =>
    shiftDay(dayAt(statusAt, zone), { days });
  const { day: today, time } = wallTimeAt(now, zone);
  const notBefore = [
    time < CLOSES_AT ? today : shiftDay(today, { days: 1 }),
    shiftDay(invoice.dueOn, { days: GRACE_DAYS }),
    ...ofInvoice.map((mailing) => after(mailing, GRACE_DAYS)),
    ...sent.filter(({ purpose }) => purpose === 'reminder').map((one) => after(one, DAYS_APART)),
  ];
  const day = weekdayFrom(notBefore.sort().at(-1) ?? today);
  const isTooLate = day > shiftDay(invoice.dueOn, { days: LAST_DAY_AFTER_DUE });
  return isTooLate ? null : instantAt({ day, time: OPENS_AT }, zone);
}
