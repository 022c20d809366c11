import { createInstance } from 'i18next';
import { catalog, type CopyKey } from './catalog';
import { createFormatters, type Formatters } from './formatters';
import type { Language, LocalizedText, Messages } from './language';

export type { CopyKey, ErrorCode } from './catalog';
export { LANGUAGES, resolveLanguage, type Language, type LocalizedText } from './language';

export interface Translator {
  language: Language;
  /** Returns plain text. A caller that builds HTML must escape it. */
  t: (key: CopyKey, values?: Record<string, unknown>) => string;
  format: Formatters;
}

function collectMessages(language: Language): Record<string, string> {
  const entries = Object.entries<Messages>(catalog).flatMap(([area, messages]) =>
    Object.entries(messages).map(([key, message]) => [`${area}.${key}`, message[language]] as const),
  );
  return Object.fromEntries(entries);
}

function createTranslator(language: Language): Translator {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: collectMessages(language) } },
    keySeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  const format = createFormatters(language);
  for (const [name, formatValue] of Object.entries(format)) i18n.services.formatter?.add(name, formatValue);

  return {
    language,
    format,
    // `replace` keeps a value named like an i18next option (`lng`, `context`) from acting as one.
    t: (key, values = {}) => i18n.t(key, { replace: values, count: values.count as number | undefined }),
  };
}

const translators: Partial<Record<Language, Translator>> = {};

export function getTranslator(language: Language): Translator {
  return (translators[language] ??= createTranslator(language));
}

/** Renders a message in every language, for text that is stored and read later. */
export function localize(key: CopyKey, values?: Record<string, unknown>): LocalizedText {
  return { en: getTranslator('en').t(key, values), ko: getTranslator('ko').t(key, values) };
}
