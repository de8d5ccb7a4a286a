/** `tls` encrypts from the first byte. `starttls` sends nothing unless the relay agrees to encrypt. */
export type SmtpSecurity = 'tls' | 'starttls' | 'none';

const IMPLICIT_TLS_PORT = 465;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

/** Mail carries sign-in codes and invoices, so it never leaves the machine in clear by default. */
export function defaultSmtpSecurity(host: string, port: number): SmtpSecurity {
  if (port === IMPLICIT_TLS_PORT) return 'tls';
  return LOOPBACK_HOSTS.includes(host) ? 'none' : 'starttls';
}
