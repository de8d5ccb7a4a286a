import { minutesBetween } from '@vtc/core/calendar/instant';
import { type BillingDocument, isCreditNote } from '@vtc/core/documents/billing-document';
import type { Id } from '@vtc/core/identifiers/id';
import type { Notification } from '@vtc/core/notifications/notification';
import type { Mailing } from '@vtc/core/sending/mailing';
import { and, eq, inArray } from 'drizzle-orm';
import { ok } from 'neverthrow';
import type { Context } from '../../context';
import { type DriverWrite, readAs } from '../../database/driver-scope';
import { writeAs } from '../../database/write-path';
import { type Job, queueJob } from '../../jobs/job';
import type { Mail } from '../../ports/mailer';
import { notify } from '../notifications/notify';
import { composeMail } from './compose-mail';
import { mailingRecords, mailings } from './tables';

const GIVEN_UP_AFTER_MINUTES = 24 * 60;

const FAILURES = {
  refused: 'L’adresse du client a été refusée. Corrigez-la, puis renvoyez l’e-mail.',
  failed: 'Le service d’envoi est resté en panne. Renvoyez l’e-mail.',
};
type Failure = keyof typeof FAILURES;

function failureNotification(document: BillingDocument, failure: Failure): Notification {
  return {
    title: `E-mail non envoyé\u00a0: ${document.number}`,
    body: FAILURES[failure],
    opens: { kind: isCreditNote(document) ? 'creditNote' : 'invoice', id: document.id },
  };
}

async function handToRelay(
  { mailer, clock }: Context,
  mail: Mail,
  { statusAt: queuedAt }: Mailing,
): Promise<'sent' | Failure> {
  const sent = await mailer.send(mail);
  if (sent.isOk()) return 'sent';
  if (sent.error === 'recipient_refused') return 'refused';
  if (minutesBetween(queuedAt, clock.now()) > GIVEN_UP_AFTER_MINUTES) return 'failed';
  throw new Error('the mail relay is unavailable');
}

export const sendMail: Job<{ driverId: Id; mailingIds: Id[] }> = {
  name: 'send-mail',
  async run(context, { driverId, mailingIds }) {
    const read = await readAs(context, driverId);
    if (!read) return;
    const isWaiting = and(inArray(mailings.id, mailingIds), eq(mailings.status, 'queued'));
    const waiting = await mailingRecords.findWhere(read, isWaiting, mailings.id);
    const [first] = waiting;
    if (!first) return;

    const documentIds = waiting.map(({ documentId }) => documentId);
    const composed = await composeMail(read, { ...first, documentIds }, context);
    const outcome = composed ? await handToRelay(context, composed.mail, first) : 'dropped';
    const enclosed = composed?.enclosed ?? [];

    const recorded = await writeAs(context, { driverId }, async (write) => {
      for (const { id, documentId } of waiting) {
        const status = enclosed.some((document) => document.id === documentId)
          ? outcome
          : 'dropped';
        await mailingRecords.update(write, id, { status, statusAt: write.now });
      }
      const hasFailed = outcome === 'refused' || outcome === 'failed';
      if (hasFailed && enclosed[0]) await notify(write, failureNotification(enclosed[0], outcome));
      return ok();
    });
    if (recorded.isErr()) throw new Error(`a mail’s outcome was not saved: ${recorded.error.code}`);
  },
};

/** Sends one e-mail for all these mailings, once the write has committed. */
export async function queueMail(write: DriverWrite, enclosed: readonly Mailing[]): Promise<void> {
  const driverId = write.driver.id;
  await write.db.insert(mailings).values(enclosed.map((one) => ({ ...one, ownerId: driverId })));
  await queueJob(write, sendMail, { driverId, mailingIds: enclosed.map(({ id }) => id) });
}
