export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** `id` becomes the local part of the Message-ID, by which mail systems recognise a repeated message. */
  sendMail(message: MailMessage, id: string): Promise<void>;
}
