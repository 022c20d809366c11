import { createTransport } from 'nodemailer';
import type { MailSender } from '../ports';

/** Shorter than the app's request timeout, so that a stalled SMTP server produces a "mail failed" reply. */
const SMTP_TIMEOUT_MS = 8_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const url = new URL(smtpUrl);
  const defaultOptions = {
    // Without `requireTLS`, nodemailer falls back to plain text. Only a relay on this host is exempt.
    requireTLS: !LOOPBACK_HOSTS.includes(url.hostname),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  // nodemailer reads transport options from the query string of a connection URL.
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href, { from });

  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
