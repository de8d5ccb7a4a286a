import { APP_NAME } from '@vtc/core/app-name';
import { pick } from 'es-toolkit';
import { err, ok } from 'neverthrow';
import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Mailer } from '../../ports/mailer';
import { defaultSmtpSecurity, type SmtpSecurity } from './smtp-security';

const TIMEOUT_MS = 15_000;

interface SmtpOptions {
  host: string;
  port: number;
  /** Our own address. A driver's would fail the checks that receivers make on a sender's domain. */
  from: string;
  login?: { user: string; password: string };
  security?: SmtpSecurity;
  timeoutMs?: number;
  log: Pick<Logger, 'warn' | 'error'>;
}

interface SmtpFault {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

/** RFC 3463: a policy, or the sender's address. Many relays say so only once they hear the recipient. */
const BLAMES_SENDER = /^\d{3}[ -]5\.(7\.\d+|1\.[78])\b/;

/** RFC 3463: the recipient's mailbox (5.1.1, 5.2.1 to 5.2.3) or the message's size (552, 5.3.4). */
const BLAMES_MESSAGE = /^552\b|^\d{3}[ -]5\.(1\.1|2\.[1-3]|3\.4)\b/;

/** A refused login or sender is permanent too, but it is the operator's to mend, so the mail waits. */
function isRefusedForGood({ code, command, responseCode = 0, response = '' }: SmtpFault): boolean {
  if (command === 'API') return code === 'EENVELOPE';
  const demandsLogin = responseCode === 530;
  if (responseCode < 500 || demandsLogin) return false;
  if (command === 'DATA') return BLAMES_MESSAGE.test(response);
  return command === 'RCPT TO' && !BLAMES_SENDER.test(response);
}

export function smtpMailer(options: SmtpOptions): Mailer {
  const { host, port, from, login, log, timeoutMs = TIMEOUT_MS } = options;
  const security = options.security ?? defaultSmtpSecurity(host, port);
  const [, domain] = from.split('@');
  const transport = createTransport({
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: login && { user: login.user, pass: login.password },
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ onBehalfOf, messageId, ...mail }) {
      try {
        await transport.sendMail({
          ...mail,
          from: {
            name: onBehalfOf ? `${onBehalfOf.name} via ${APP_NAME}` : APP_NAME,
            address: from,
          },
          replyTo: onBehalfOf,
          messageId: messageId && `<${messageId}@${domain}>`,
        });
        return ok();
      } catch (thrown) {
        const fault = thrown as SmtpFault;
        // The relay's own words are left out, as they often quote the recipient's address.
        const codes = pick(fault, ['code', 'command', 'responseCode']);
        if (isRefusedForGood(fault)) {
          log.warn(codes, 'the mail relay refused a mail');
          return err('recipient_refused');
        }
        log.error(codes, 'the mail relay is unavailable');
        return err('unavailable');
      }
    },
  };
}
