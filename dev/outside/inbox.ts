import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK} from '../listen';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Inbox {
  smtpUrl: string;
  port: number;
  /** Oldest first. */
  mails: readonly Mail[];
  newestMailTo(address: string): Mail | undefined;
  stop(): Promise<void>;
}

interface InboxOptions {
  port?: number;
  onMail?(mail: Mail): void;
}

/** An SMTP server that keeps what it is sent and delivers nothing. */
export async function startInbox({
  port: wantedPort = 0,
  onMail,
}: InboxOptions = {}): Promise<Inbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, {envelope}, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(({subject = '', text = ''}) => {
          for (const {address} of envelope.rcptTo) {
            const mail = {to: address.toLowerCase(), subject, text};
            mails.push(mail);
            onMail?.(mail);
          }
          done();
        }, done);
    },
  });
  // A sender that hangs up mid-mail is its own problem.
  smtp.on('error', () => {});
  await once(smtp.listen(wantedPort, LOOPBACK), 'listening');
  const {port} = smtp.server.address() as AddressInfo;

  return {
    smtpUrl: `smtp://${LOOPBACK}:${port}`,
    port,
    mails,
    newestMailTo: address =>
      mails.findLast(mail => mail.to === address.trim().toLowerCase()),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
