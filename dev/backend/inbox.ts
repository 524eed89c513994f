/** Stands in for the mail server and the SMS gateway. It keeps the latest message of each address. */
import { once } from 'node:events';

import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

import type { InboxMessage } from './inboxMessage';
import { INBOX_PORTS, LOOPBACK_HOST, PROJECT_ID } from './settings';

export type MessageListener = (message: InboxMessage) => void;

/** Has the project id, so another program on the inbox's port does not pass for this backend. */
export const INBOX_HEALTH_PATH = `/health/${PROJECT_ID}`;

const smsSchema = z.object({ to: z.string(), text: z.string() });

function createSmtpServer(storeMessage: MessageListener): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          storeMessage({ channel: 'email', address, subject, text, html: html || undefined });
        }
        callback();
      }, callback);
    },
  }).on('error', (error) => console.error(`Inbox SMTP server: ${error.message}`));
}

/** Returns a function that stops the inbox. */
export async function startInbox(onMessage?: MessageListener): Promise<() => void> {
  const messagesByAddress = new Map<string, InboxMessage>();
  function storeMessage(receivedMessage: InboxMessage) {
    const message = { ...receivedMessage, code: /\b\d{6}\b/.exec(receivedMessage.text)?.[0] };
    messagesByAddress.set(message.address, message);
    onMessage?.(message);
  }

  const app = express();
  app.get(INBOX_HEALTH_PATH, (_request, response) => {
    response.sendStatus(200);
  });
  app.post('/sms', express.urlencoded(), (request, response) => {
    const { to, text } = smsSchema.parse(request.body);
    storeMessage({ channel: 'sms', address: to, text });
    response.sendStatus(202);
  });
  app.get('/messages/:address', (request, response) => {
    const message = messagesByAddress.get(request.params.address);
    response.status(message ? 200 : 404).json(message ?? null);
  });

  const servers = [
    app.listen(INBOX_PORTS.http, LOOPBACK_HOST),
    createSmtpServer(storeMessage).listen(INBOX_PORTS.smtp, LOOPBACK_HOST),
  ];
  await Promise.all(servers.map((server) => once(server, 'listening')));
  return () => servers.forEach((server) => server.close());
}
