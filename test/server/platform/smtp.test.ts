import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from '../../../server/src/adapters/smtp';

const MAIL = { to: 'ana@example.com', subject: 'Subject', text: 'Text' };

/** The mailer has sent one mail, so its pool holds an idle connection. */
async function startConnectedMailer() {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
  });
  const sockets = [];
  smtp.server.on('connection', (socket) => sockets.push(socket));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const mailer = smtpMailer(`smtp://127.0.0.1:${smtp.server.address().port}`, 'hello@example.com');
  await mailer.send(MAIL);
  return { smtp, sockets, mailer };
}

function interceptNextMail(smtp, onMailFrom) {
  const originalHandler = smtp.onMailFrom;
  smtp.onMailFrom = (_address, _session, done) => {
    smtp.onMailFrom = originalHandler;
    onMailFrom(done);
  };
}

test('consecutive mails share a connection', async () => {
  const { sockets, mailer } = await startConnectedMailer();
  await mailer.send(MAIL);
  expect(sockets).toHaveLength(1);
});

test('a mail is sent on a new connection when a restarted host resets the pooled one', async () => {
  const { smtp, sockets, mailer } = await startConnectedMailer();
  interceptNextMail(smtp, () => sockets[0].resetAndDestroy());
  await mailer.send(MAIL);
  expect(sockets).toHaveLength(2);
});

test('a mail is sent on a new connection when the server closes the pooled one with status 421', async () => {
  const { smtp, sockets, mailer } = await startConnectedMailer();
  interceptNextMail(smtp, (done) => done(Object.assign(new Error('Shutting down'), { responseCode: 421 })));
  await mailer.send(MAIL);
  expect(sockets).toHaveLength(2);
});

test('a mail to a silent server fails after one timeout, without a retry', async () => {
  const { smtp, sockets, mailer } = await startConnectedMailer();
  interceptNextMail(smtp, () => undefined);
  await expect(mailer.send(MAIL)).rejects.toThrow();
  expect(sockets).toHaveLength(1);
});
