import type { CalendarDay } from '@vtc/core/calendar/calendar-day';
import { dayAt } from '@vtc/core/calendar/time-zone';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import type { Mailing } from '@vtc/core/sending/mailing';
import { nextReminderAt } from '@vtc/core/sending/reminder-schedule';
import { useEffect } from 'react';
import { useLocalQuery, useRecord } from '../../data/use-local-query';
import { useNow } from '../../data/use-now';
import { useWorkspace } from '../../session/contexts';
import { clientCollection } from '../clients/tables';
import { useProfile } from '../profile/use-profile';
import { mailingsOf, reminderHistory } from './queries';

const OUTCOME_POLL_MS = 3_000;

/** Newest first. While one is queued, the phone keeps asking what became of it. */
export function useMailings(documentId: Id): Mailing[] {
  const { device } = useWorkspace();
  const { data = [] } = useLocalQuery(['mailings', documentId], (db) => mailingsOf(db, documentId));
  const isWaiting = data.some(({ status }) => status === 'queued');
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => void device.sync(), OUTCOME_POLL_MS);
    return () => clearInterval(timer);
  }, [isWaiting, device]);
  return data;
}

export function useNextReminderDay(invoice: Invoice): CalendarDay | null {
  const { clientId } = invoice;
  const now = useNow();
  const zone = useProfile().timeZone;
  const client = useRecord(clientCollection, clientId).data;
  const history = useLocalQuery(['reminder-history', clientId], (db) =>
    reminderHistory(db, clientId, now),
  ).data;
  const at = client && history && nextReminderAt(invoice, { client, history, now, zone });
  return at ? dayAt(at, zone) : null;
}
