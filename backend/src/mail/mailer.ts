import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async send({ to, subject, text }) {
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
    },
  };
}
