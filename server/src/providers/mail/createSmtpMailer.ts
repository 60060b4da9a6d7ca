import { createTransport } from 'nodemailer';
import type { Config } from '../../core/config';
import type { Mailer } from './types';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer | null {
  if (!SMTP_URL) return null;
  const transport = createTransport(SMTP_URL);
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: MAIL_FROM });
    },
  };
}
