import { createSmtpMailer } from '@tallypaw/functions/mail/smtp-mailer';

import { LOOPBACK_HOST, PORTS } from '../../dev/local-stack';

describe('createSmtpMailer', () => {
  it('refuses to send to a server without TLS when TLS is required', async () => {
    const url = `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`;
    const mailer = createSmtpMailer(() => ({ url, from: 'a@tallypaw.test', requireTls: true }));
    const message = { to: 'b@tallypaw.test', subject: 'Subject', text: 'Text' };
    await expect(mailer.send(message)).rejects.toMatchObject({ code: 'ETLS' });
  });
});
