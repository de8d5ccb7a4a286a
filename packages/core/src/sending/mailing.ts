import { z } from 'zod';
import { Instant } from '../calendar/instant';
import { Email } from '../identifiers/email';
import { Id } from '../identifiers/id';

export const MailingPurpose = z.enum(['document', 'reminder']);
export type MailingPurpose = z.infer<typeof MailingPurpose>;

/** One document in one e-mail to a client. A reminder for several invoices has one for each. */
export const Mailing = z.object({
  id: Id,
  documentId: Id,
  clientId: Id,
  purpose: MailingPurpose,
  automatic: z.boolean(),
  recipient: z.string(),
  /**
   * `sent` means that the relay took it. `failed` follows a long outage. A reminder is `dropped`
   * when it is no longer right to send it.
   */
  status: z.enum(['queued', 'sent', 'refused', 'failed', 'dropped']),
  statusAt: Instant,
});
export type Mailing = z.infer<typeof Mailing>;

export const NewMailing = z.object({
  id: Id,
  documentId: Id,
  purpose: MailingPurpose.default('document'),
  /** By default, the client's billing e-mail, or else their own. */
  recipient: Email.optional(),
  /** Makes `recipient` the client's billing e-mail. */
  keepsRecipient: z.boolean().default(false),
});
export type NewMailing = z.infer<typeof NewMailing>;

export const isSentOrQueued = ({ status }: Mailing): boolean =>
  status === 'sent' || status === 'queued';
