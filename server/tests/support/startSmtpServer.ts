import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

const MAIL_TIMEOUT_MS = 30_000;

/** A real SMTP server on a loopback port. `environment` points the API at it. */
export async function startSmtpServer() {
  const messages = [];
  const failingRecipients = new Set();
  const unacknowledgedRecipients = new Set();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const source = await text(stream);
      const recipients = envelope.rcptTo.map(({ address }) => address);
      if (failingRecipients.delete(recipients[0]))
        return callback(Object.assign(new Error('temporary failure'), { responseCode: 451 }));
      const messageId = source.match(/^Message-ID: (.+)$/m)?.[1];
      messages.push({ recipients, source, messageId, code: source.match(/code: (\w{4}-\w{4})/)?.[1] });
      if (!unacknowledgedRecipients.delete(recipients[0])) callback();
    },
  });
  // A killed sender resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const listMessages = (email) => messages.filter(({ recipients }) => recipients.includes(email));

  return {
    environment: { SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`, MAIL_FROM: 'prepline@example.com' },
    listMessages,
    failNextDelivery: (email) => failingRecipients.add(email),
    /** Keeps the sender waiting after its next message to `email` is stored. */
    withholdNextAcknowledgement: (email) => unacknowledgedRecipients.add(email),
    waitForMessage: (email, index = 0) => vi.waitUntil(() => listMessages(email)[index], MAIL_TIMEOUT_MS),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
