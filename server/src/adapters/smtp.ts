import { createTransport } from 'nodemailer';
import type { Mailer } from '../platform/ports';

// A member is waiting for the answer, so a silent mail server must fail quickly.
const TIMEOUT_MS = 8000;

/** nodemailer copies the server's reply into the error message, and a reply can quote the address or the code. */
function rethrowWithoutReply(
  error: Error & { command?: string; response?: string; responseCode?: number },
): never {
  if (!error.response) throw error;
  throw new Error(
    `The SMTP server rejected ${String(error.command)} with status ${String(error.responseCode)}.`,
  );
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    // Reusing a connection skips the greeting, TLS and login, which take longer than the mail itself.
    pool: true,
    // With a limit, a burst of mails could spend the whole timeout in the pool's queue.
    maxConnections: Infinity,
    idleTimeout: TIMEOUT_MS - 1000,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // The pool retries when the server has dropped a connection, so one timeout must span all attempts.
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      await transport
        .sendMail({ from, to: { name: '', address: to }, subject, text, signal })
        .catch(rethrowWithoutReply);
    },
  };
}
