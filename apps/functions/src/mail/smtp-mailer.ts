import type { Mailer, MailMessage } from './mailer';

const SMTP_TIMEOUT_MS = 10_000;

interface SmtpSettings {
  url: string;
  from: string;
  /** Refuses to send unless the connection is encrypted. */
  requireTls: boolean;
}

/** Creates a mailer that calls `getSettings` for each message. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async send(message: MailMessage): Promise<void> {
      const { url, from, requireTls } = getSettings();
      // Imported on first use, so that functions that send no mail start faster.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url,
        requireTLS: requireTls,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ ...message, from });
    },
  };
}
