import { z } from 'zod';
import { Id } from '../identifiers/id';
import { IssuedDocument } from '../invoices/invoice';

/** Its amounts are positive: they are what the client is given back. */
export const CreditNote = IssuedDocument.extend({
  invoiceId: Id,
  invoiceNumber: z.string(),
  reason: z.string(),
});
export type CreditNote = z.infer<typeof CreditNote>;
