import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startMailbox(onMail?: (mail: Mail) => void) {
  const received: Mail[] = [];
  let down = false;
  const getOutageError = () => (down ? new Error('Down for maintenance') : null);
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(getOutageError()),
    // For a pooled connection that was opened before the outage.
    onMailFrom: (_address, _session, done) => done(getOutageError()),
    onData(stream, session, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            const mail = { to: address, subject, text };
            received.push(mail);
            onMail?.(mail);
          }
          done();
        }, done);
    },
  });
  // A sender that is killed mid-message resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailFor = (address: string) => received.filter(({ to }) => to === address);
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailFor,
    latestCode(address: string): string {
      const code = /\d{6}/.exec(mailFor(address).at(-1)?.subject ?? '')?.[0];
      if (!code) throw new Error(`No code was mailed to ${address}`);
      return code;
    },
    setDown(isDown: boolean) {
      down = isDown;
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
