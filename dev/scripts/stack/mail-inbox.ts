import { once } from 'node:events';
import http from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, PORTS } from '../../local-stack';
import type { Service } from './child-service';
import { renderInboxPage, type InboxMessage } from './mail-inbox-page';

const MAX_MESSAGE_COUNT = 200;

/** Accepts mail over SMTP and shows it, newest first, at `/` and as JSON at `/messages`. */
export async function startMailInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<Service> {
  let messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finish) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const message = { to, subject, text, receivedAt: new Date().toISOString() };
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        onMessage?.(message);
        finish();
      }, finish);
    },
  });
  smtpServer.on('error', (error) => console.error(`The mail inbox failed: ${error.message}`));

  const httpServer = http.createServer((request, response) => {
    const isJson = request.url === '/messages';
    response.setHeader('Content-Type', isJson ? 'application/json' : 'text/html; charset=utf-8');
    response.end(isJson ? JSON.stringify(messages) : renderInboxPage(messages));
  });

  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  await once(httpServer.listen(PORTS.inbox, LOOPBACK_HOST), 'listening');

  return {
    async stop() {
      smtpServer.close();
      httpServer.close();
    },
  };
}
