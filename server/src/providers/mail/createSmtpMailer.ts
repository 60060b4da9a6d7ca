import { createTransport } from 'nodemailer';
import type { Config } from '../../core/config';
import type { Mailer } from './types';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport(SMTP_URL);
  const senderDomain = MAIL_FROM?.match(/@([\w.-]+)>?\s*$/)?.[1] ?? 'localhost';
  return {
    async sendMail(message, id) {
      await transport.sendMail({ ...message, from: MAIL_FROM, messageId: `<${id}@${senderDomain}>` });
    },
  };
}
