import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { InboxMessage } from './devServiceTypes';
import { listenOnLoopback } from './network';

export interface SmtpSink {
  port: number;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that delivers nothing and reports each message. */
export async function startSmtpSink(
  onMessage: (message: Pick<InboxMessage, 'to' | 'subject' | 'text'>) => void,
): Promise<SmtpSink> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ to: address, subject, text });
        }
        callback();
      }, callback);
    },
  });
  sink.on('error', (error) => console.error(`SMTP sink: ${error.message}`));

  return {
    port: await listenOnLoopback(sink.server, 0),
    stop: () => new Promise((resolve) => sink.close(resolve)),
  };
}
