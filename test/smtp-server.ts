import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Starts a real SMTP server on a loopback port for the current test. */
export async function startSmtpServer(options = {}) {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, _session, done) => {
      messages.push(await text(stream));
      done();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const close = () => new Promise<void>((resolve) => listener.close(() => resolve()));
  onTestFinished(close);
  return { url: `smtp://127.0.0.1:${listener.address().port}`, messages, close };
}
