export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
  replyTo?: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`, and rejects otherwise. */
  send(message: MailMessage): Promise<void>;
}
