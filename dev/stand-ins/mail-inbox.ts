import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SIGN_IN_CODE_LENGTH } from '@nightdome/contracts';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_HOST } from '../http-listener.ts';

const MAX_MESSAGE_COUNT = 200;
const SIGN_IN_SUBJECT_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b(?=.*sign-in code)`);

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  signInCode: string | null;
  receivedAtMs: number;
}

export interface MailInbox {
  smtpUrl: string;
  /** Newest first. */
  messages: readonly InboxMessage[];
  /** The newest code sent to `email`. */
  findSignInCode(email: string): string | null;
  close(): Promise<void>;
}

async function parseMessage(
  stream: Readable,
  { envelope }: SMTPServerSession,
): Promise<InboxMessage> {
  const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  const signInCode = subject.match(SIGN_IN_SUBJECT_PATTERN)?.[0] ?? null;
  return { to: envelope.rcptTo[0].address, subject, text, signInCode, receivedAtMs: Date.now() };
}

/** An SMTP server on loopback that keeps messages in memory and relays none. */
export async function startMailInbox(
  onMessage?: (message: InboxMessage) => void,
): Promise<MailInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      parseMessage(stream, session).then((message) => {
        messages.unshift(message);
        messages.splice(MAX_MESSAGE_COUNT);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
    messages,
    findSignInCode: (email) =>
      messages.find(({ to, signInCode }) => to === email && signInCode)?.signInCode ?? null,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
