import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getLocalUrl, LOOPBACK_HOST } from './network';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

export interface InboxMessage {
  /** In lower case. */
  recipient: string;
  subject: string;
  text: string;
  signInCode: string | null;
}

export interface Inbox {
  smtpPort: number;
  /** A GET request answers with `messages` as JSON. */
  url: string;
  /** Oldest first. A message is here before its sender gets the SMTP reply. */
  messages: readonly InboxMessage[];
  /** Returns the code in the newest message to `email`. */
  getSignInCode(email: string): string | null;
  stop(): Promise<void>;
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Starts an SMTP server on loopback that keeps every message and forwards none. */
export async function startInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<Inbox> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = {
            recipient: address.toLowerCase(),
            subject,
            text,
            signInCode: SIGN_IN_CODE_PATTERN.exec(text)?.[0] ?? null,
          };
          messages.push(message);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  // A sender that resets its connection emits `error`, which would end this process.
  smtpServer.on('error', () => {});

  const httpServer = createServer((_request, response) => {
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages));
  });

  return {
    smtpPort: await listenOnFreePort(smtpServer.server),
    url: getLocalUrl(LOOPBACK_HOST, await listenOnFreePort(httpServer)),
    messages,
    getSignInCode: email =>
      messages.findLast(message => message.recipient === email.toLowerCase())
        ?.signInCode ?? null,
    stop: async () => {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
