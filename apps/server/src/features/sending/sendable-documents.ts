import type { BillingDocument } from '@vtc/core/documents/billing-document';
import type { Id } from '@vtc/core/identifiers/id';
import type { Context } from '../../context';
import type { DriverRead } from '../../database/driver-scope';
import { creditNoteRecords } from '../credit-notes/tables';
import { documentFiles } from '../documents/document-files';
import { invoiceRecords } from '../invoices/tables';

export async function findSendable(read: DriverRead, id: Id): Promise<BillingDocument | undefined> {
  return (await invoiceRecords.find(read, id)) ?? creditNoteRecords.find(read, id);
}

export async function pdfOfSendable(
  context: Context,
  ownerId: Id,
  id: Id,
): Promise<{ filename: string; content: Buffer } | undefined> {
  const files = await documentFiles(context, { ownerId, id });
  return files && { filename: `${files.number}.pdf`, content: files.pdf };
}
