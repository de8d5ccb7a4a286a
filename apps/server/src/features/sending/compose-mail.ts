import { billingEmailOf } from '@vtc/core/clients/billing-email';
import type { Client } from '@vtc/core/clients/client';
import { type BillingDocument, isCreditNote, isUnpaid } from '@vtc/core/documents/billing-document';
import type { Id } from '@vtc/core/identifiers/id';
import { documentMessage, reminderMessage, senderName } from '@vtc/core/sending/client-message';
import type { Mailing } from '@vtc/core/sending/mailing';
import { isReminderTime } from '@vtc/core/sending/reminder-schedule';
import { compact, sortBy } from 'es-toolkit';
import invariant from 'tiny-invariant';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import type { Mail } from '../../ports/mailer';
import { clientRecords } from '../clients/tables';
import { invoicesOfOrders } from '../invoices/invoices-of-orders';
import { invoiceRecords } from '../invoices/tables';
import { profileRecords } from '../profile/tables';
import { findSendable, pdfOfSendable } from './sendable-documents';

/** What the mailings of one e-mail have in common, with the documents of them all. */
export interface Envelope extends Mailing {
  documentIds: Id[];
}

const isStillWanted = ({ now, driver }: DriverRead, mailing: Mailing, client: Client): boolean =>
  client.remindsAutomatically &&
  mailing.recipient === billingEmailOf(client) &&
  isReminderTime(now, driver.timeZone);

async function documentsToEnclose(
  read: DriverRead,
  envelope: Envelope,
  client: Client,
): Promise<BillingDocument[]> {
  if (envelope.purpose === 'document')
    return compact([await findSendable(read, envelope.documentId)]);
  if (envelope.automatic && !isStillWanted(read, envelope, client)) return [];
  const invoices = await invoiceRecords.findAll(read, envelope.documentIds);
  return sortBy(invoices.filter(isUnpaid), ['year', 'sequence']);
}

/** Written as it leaves, since a payment may have come while it waited. Null if it must not go. */
export async function composeMail(
  read: DriverRead,
  envelope: Envelope,
  context: Context,
): Promise<{ mail: Mail; enclosed: BillingDocument[] } | null> {
  const { driver } = read;
  const client = await clientRecords.find(read, envelope.clientId);
  const profile = await profileRecords.find(read, driver.id);
  invariant(client && profile, 'a document has a client and an issuer');
  const enclosed = await documentsToEnclose(read, envelope, client);
  const [first] = enclosed;
  if (!first) return null;

  const letterhead = { profile, language: client.language };
  const files = await Promise.all(enclosed.map(({ id }) => pdfOfSendable(context, driver.id, id)));
  const isReminder = envelope.purpose === 'reminder';
  const otherInvoices =
    isReminder || isCreditNote(first) ? [] : await invoicesOfOrders(read, first.orderIds);
  const mail: Mail = {
    ...(isReminder
      ? reminderMessage(enclosed.filter(isUnpaid), letterhead)
      : documentMessage(first, letterhead, otherInvoices)),
    to: envelope.recipient,
    onBehalfOf: { name: senderName(profile), address: driver.email },
    messageId: envelope.id,
    attachments: compact(files),
  };
  return { mail, enclosed };
}
