import type { Refusal } from '@vtc/core/contract/problems';
import type { Id } from '@vtc/core/identifiers/id';
import type { Invoice } from '@vtc/core/invoices/invoice';
import { err, ok, type Result } from 'neverthrow';
import type { DriverRead } from '../../database/driver-scope';
import { invoiceRecords } from './tables';

export async function getInvoice(
  read: DriverRead,
  id: Id,
): Promise<Result<Invoice, Refusal<'invoice_not_found'>>> {
  const invoice = await invoiceRecords.find(read, id);
  return invoice ? ok(invoice) : err({ code: 'invoice_not_found' });
}
