import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback that collects parsed messages. */
export async function startSmtpServer({ host = '127.0.0.1', port = 0 } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream, (error, message) => {
        messages.push(message);
        callback(error);
      });
    },
  });
  const listener = smtpServer.listen(port, host);
  await once(listener, 'listening');
  const boundPort = listener.address().port;
  return {
    messages,
    port: boundPort,
    url: `smtp://${host}:${boundPort}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
