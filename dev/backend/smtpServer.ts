import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
}

/** Starts an SMTP server on a free loopback port. If `onMail` throws, the message is refused. */
export async function startSmtpServer(onMail: (mail: ReceivedMail) => void) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const to = session.envelope.rcptTo.map(recipient => recipient.address);
      buffer(stream)
        .then(message => PostalMime.parse(message))
        .then(({ subject = '', text = '' }) => onMail({ to, subject, text }))
        .then(() => callback(), callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
