import { ApiError } from '@cheerline/shared/api';
import { getTranslator, type Language } from '@cheerline/shared/copy';
import { normalizeSingleLineText } from '@cheerline/shared/rules/text';
import type { AppContext } from '../../context';
import type { MailMessage } from '../../ports';
import type { AppSettings } from '../../settings';

interface MailContent {
  to: string;
  subject: string;
  paragraphs: string[];
}

/** The template of every mail. It is plain text, so user input needs no escaping. */
export function composeMail(
  settings: AppSettings,
  language: Language,
  { to, subject, paragraphs }: MailContent,
): MailMessage {
  const statement = getTranslator(language).t('common.independenceStatement');
  const footer = `-- \n${statement}\n${settings.operatorName} · ${settings.operatorContact}`;
  return { to, subject: normalizeSingleLineText(subject), text: [...paragraphs, footer].join('\n\n') };
}

/** Sends inside the request, so that the caller sees a failure and a code is never stored in the job queue. */
export async function sendMailNow({ mail, logger }: AppContext, message: MailMessage): Promise<void> {
  try {
    await mail.send(message);
  } catch (error) {
    logger.error({ err: error }, 'Mail delivery failed');
    throw new ApiError(503, 'mailFailed', { retryAfterSeconds: 5 });
  }
}
