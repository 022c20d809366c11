import type { MailMessage, MailSender, PushSender, SmsSender } from '@cheerline/server/ports';

export interface Outbox {
  mail: MailMessage[];
  sms: { to: string; text: string }[];
  push: { userId: string; title: string; body: string; token: string; link: string }[];
}

/** Creates mail, SMS and push senders that append to an in-memory outbox. */
export function createOutboxSenders(): {
  outbox: Outbox;
  mail: MailSender;
  sms: SmsSender;
  push: PushSender;
} {
  const outbox: Outbox = { mail: [], sms: [], push: [] };

  function recordMessage<Message>(messages: Message[], message: Message): Promise<void> {
    messages.push(message);
    return Promise.resolve();
  }

  return {
    outbox,
    mail: { send: (message) => recordMessage(outbox.mail, message) },
    sms: { send: (to, text) => recordMessage(outbox.sms, { to, text }) },
    push: {
      send: (userId, title, body, target) => recordMessage(outbox.push, { userId, title, body, ...target }),
    },
  };
}
