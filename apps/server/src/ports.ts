import type { Readable } from 'node:stream';

export interface Clock {
  now(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  send(message: MailMessage): Promise<void>;
}

export interface SmsSender {
  /** `phoneNumber` is in E.164 format. */
  send(phoneNumber: string, text: string): Promise<void>;
}

export interface PushSender {
  /** `target.link` is the app route that a tap opens. A rejected promise causes a retry. */
  send(userId: string, title: string, body: string, target: { token: string; link: string }): Promise<void>;
}

export interface AdReceiptVerifier {
  /** Resolves to true when the ad provider confirms that `userId` watched the ad to its end. */
  verify(receipt: string, userId: string): Promise<boolean>;
}

export interface MediaStore {
  write(fileName: string, content: Buffer): Promise<void>;
  /** Resolves to `null` when the file does not exist. */
  read(fileName: string): Promise<Readable | null>;
  /** Succeeds when the file is already absent. */
  delete(fileName: string): Promise<void>;
}

/** An optional port that is not handed in disables its feature. */
export interface Ports {
  clock: Clock;
  mail: MailSender;
  media: MediaStore;
  sms?: SmsSender;
  push?: PushSender;
  adReceipts?: AdReceiptVerifier;
}
