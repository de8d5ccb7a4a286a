import { err, ok } from 'neverthrow';
import type { Mail, Mailer } from '../../src/ports/mailer';

const KEPT_MAILS = 2_000;

export interface Mailbox extends Mailer {
  /** Newest first. */
  received(to?: string): Mail[];
}

/** Keeps mail in memory. It refuses addresses under `.invalid`, as a real relay would. */
export function mailbox(onMail?: (mail: Mail) => void): Mailbox {
  const mails: Mail[] = [];
  return {
    async send(mail) {
      if (mail.to.endsWith('.invalid')) return err('recipient_refused');
      mails.unshift(mail);
      mails.splice(KEPT_MAILS);
      onMail?.(mail);
      return ok();
    },
    received: (to) => mails.filter((mail) => !to || mail.to === to.toLowerCase()),
  };
}
