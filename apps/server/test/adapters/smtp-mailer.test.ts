import { err, ok } from 'neverthrow';
import { expect, onTestFinished, test, vi } from 'vitest';
import { smtpMailer } from '../../src/adapters/mail/smtp-mailer';
import { defaultSmtpSecurity } from '../../src/adapters/mail/smtp-security';
import { startSmtpServer } from '../stand-ins/smtp-server';

const login = { user: 'macaron', password: 'an example password' };
const from = 'envoi@macaron.example';
const A_MAIL = { to: 'anais@client.example', subject: 'Facture d’été', text: 'Total : 55,00 €' };

async function setUp(options = {}, relayOptions = {}) {
  const relay = await startSmtpServer({ login, ...relayOptions });
  onTestFinished(relay.close);
  const log = { warn: vi.fn(), error: vi.fn() };
  const { host, port } = relay;
  return { relay, log, mailer: smtpMailer({ host, port, from, login, log, ...options }) };
}

test('a driver’s mail leaves from our address, with its file, and replies go to the driver', async () => {
  const { relay, mailer } = await setUp();
  const driver = { name: 'Étoile "Exemple", VTC', address: 'karim@chauffeur.example' };
  const file = { filename: 'F-2027-0001.pdf', content: Buffer.from([37, 80, 0, 255, 13, 10]) };

  const mail = { ...A_MAIL, onBehalfOf: driver, messageId: 'abc', attachments: [file] };
  expect(await mailer.send(mail)).toEqual(ok());

  expect(relay.received).toMatchObject([
    {
      recipients: [A_MAIL.to],
      from: { value: [{ name: 'Étoile "Exemple", VTC via Macaron', address: from }] },
      replyTo: { value: [driver] },
      messageId: '<abc@macaron.example>',
      subject: A_MAIL.subject,
      text: A_MAIL.text,
      attachments: [{ ...file, contentType: 'application/pdf' }],
    },
  ]);
});

test('a line break in a name or a subject adds no header', async () => {
  const { relay, mailer } = await setUp();
  const text = 'Exemple\r\nBcc: other@client.example';

  await mailer.send({ ...A_MAIL, subject: text, onBehalfOf: { name: text, address: from } });

  expect(relay.received).toMatchObject([{ recipients: [A_MAIL.to] }]);
  expect(relay.received[0].headers.has('bcc')).toBe(false);
});

test.each([
  ['greeting', 421, 'unavailable'],
  ['sender', 550, 'unavailable'],
  ['recipient', 450, 'unavailable'],
  ['recipient', 530, 'unavailable'],
  ['recipient', '554 5.7.1 Relay access denied', 'unavailable'],
  ['recipient', '553 5.1.8 Sender domain not found', 'unavailable'],
  ['message', 451, 'unavailable'],
  ['message', '550 5.7.1 Sender not authorized', 'unavailable'],
  ['message', '550 5.4.5 Daily sending quota exceeded', 'unavailable'],
  ['message', '550 5.2.2 Mailbox full', 'recipient_refused'],
  ['recipient', 550, 'recipient_refused'],
  ['recipient', '550 5.1.1 No such user', 'recipient_refused'],
  ['message', 552, 'recipient_refused'],
])('a %s answered with %s is %s', async (step, responseCode, outcome) => {
  const { relay, mailer } = await setUp();
  relay.failures[step] = responseCode;
  expect(await mailer.send(A_MAIL)).toEqual(err(outcome));
});

test('a malformed recipient is refused for good', async () => {
  const { mailer } = await setUp();
  expect(await mailer.send({ ...A_MAIL, to: 'nobody' })).toEqual(err('recipient_refused'));
});

test.each(['greeting', 'message'])('silence at the %s ends in a time-out', async (step) => {
  const { relay, mailer } = await setUp({ timeoutMs: 300 });
  relay.failures[step] = 'silence';
  expect(await mailer.send(A_MAIL)).toEqual(err('unavailable'));
});

test('a relay that is down is unavailable', async () => {
  const { relay, mailer } = await setUp();
  await relay.close();
  expect(await mailer.send(A_MAIL)).toEqual(err('unavailable'));
});

test('a refused login alerts the operator, with no address or password in the log', async () => {
  const { mailer, log } = await setUp({ login: { ...login, password: 'another' } });

  expect(await mailer.send(A_MAIL)).toEqual(err('unavailable'));

  expect(log.error.mock.calls).toEqual([
    [{ code: 'EAUTH', command: 'AUTH PLAIN', responseCode: 535 }, 'the mail relay is unavailable'],
  ]);
});

test.each([
  ['offers no TLS', false],
  ['has an untrusted certificate', true],
])('where TLS is demanded, nothing goes to a relay that %s', async (_, offersTls) => {
  const { relay, mailer } = await setUp({ security: 'starttls' }, { offersTls });
  expect(await mailer.send(A_MAIL)).toEqual(err('unavailable'));
  expect(relay.received).toEqual([]);
});

test.each([
  ['smtp.relay.example', 587, 'starttls'],
  ['smtp.relay.example', 25, 'starttls'],
  ['smtp.relay.example', 465, 'tls'],
  ['localhost.relay.example', 587, 'starttls'],
  ['localhost', 25, 'none'],
])('the default security for %s:%i is %s', (host, port, security) => {
  expect(defaultSmtpSecurity(host, port)).toBe(security);
});
