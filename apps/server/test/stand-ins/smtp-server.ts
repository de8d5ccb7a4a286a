import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

type Step = 'greeting' | 'sender' | 'recipient' | 'message';

/**
 * A real SMTP server on the loopback, which parses what it accepts. `failures` makes a step answer
 * with a reply code, or never. With `offersTls`, its certificate is one that nobody vouches for.
 */
export async function startSmtpServer({
  login,
  offersTls = false,
}: {
  login?: { user: string; password: string };
  offersTls?: boolean;
} = {}) {
  const received = [];
  const failures: Partial<Record<Step, number | `${number} ${string}` | 'silence'>> = {};

  function answer(step: Step, done: (fault?: Error) => void) {
    const failure = failures[step];
    if (failure === 'silence') return;
    if (!failure) return done();
    const [code, text] = [String(failure).slice(0, 3), String(failure).slice(4)];
    done(Object.assign(new Error(text || 'Refused'), { responseCode: Number(code) }));
  }

  const smtp = new SMTPServer({
    authOptional: !login,
    allowInsecureAuth: true,
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      if (username === login?.user && password === login?.password) done(null, { user: username });
      else done(new Error('Wrong login'));
    },
    onConnect: (_session, done) => answer('greeting', done),
    onMailFrom: (_address, _session, done) => answer('sender', done),
    onRcptTo: (_address, _session, done) => answer('recipient', done),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const mail = await simpleParser(stream);
      if (!failures.message) received.push({ ...mail, recipients });
      answer('message', done);
    },
  });
  // A client that hangs up, as on a certificate that it distrusts, is no fault of the server's.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    host: '127.0.0.1',
    port: smtp.server.address().port as number,
    /** Oldest first. */
    received,
    failures,
    close: () => new Promise<void>((closed) => smtp.close(closed)),
  };
}
