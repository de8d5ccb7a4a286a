import { escape as escapeHtml } from 'es-toolkit';
import { mailbox } from '../../test/stand-ins/mailbox';
import type { DevEnvironment, DevService } from '../dev-service';

const MAILS_ON_PAGE = 10;

export function mailService({ announce }: DevEnvironment): DevService<'mailer'> {
  const mailer = mailbox(({ to, subject }) => announce(`Mail to ${to}: ${subject}`));

  return {
    ports: { mailer },
    mountControls({ http }) {
      http.get<{ Querystring: { to?: string } }>('/dev/mail', ({ query }) =>
        mailer.received(query.to).map(({ attachments = [], ...mail }) => ({
          ...mail,
          attachments: attachments.map(({ filename }) => filename),
        })),
      );
    },
    pageSection() {
      const mails = mailer
        .received()
        .slice(0, MAILS_ON_PAGE)
        .map(
          ({ to, subject, text }) =>
            `<details><summary>${escapeHtml(`${to}: ${subject}`)}</summary><pre>${escapeHtml(text)}</pre></details>`,
        );
      return `<h2>Latest mail</h2>${mails.join('') || '<p>None yet.</p>'}`;
    },
  };
}
