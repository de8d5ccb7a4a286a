import type { Result } from 'neverthrow';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The driver that the mail is sent for: named as its sender, and the one who gets the replies. */
  onBehalfOf?: { name: string; address: string };
  /** Kept across retries, so that a mail client can drop a duplicate. */
  messageId?: string;
  attachments?: { filename: string; content: Buffer }[];
}

export interface Mailer {
  send(mail: Mail): Promise<Result<void, 'recipient_refused' | 'unavailable'>>;
}
