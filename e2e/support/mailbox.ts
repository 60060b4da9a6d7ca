import type { MailMessage } from '../../server/src/providers/mail/types';

/** Everything that this worker's server has sent, oldest first. */
export const sentMail: MailMessage[] = [];

export const recordingMailer = { sendMail: async (message: MailMessage) => void sentMail.push(message) };
