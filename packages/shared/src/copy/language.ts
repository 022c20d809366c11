export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** Messages by key. Both languages sit side by side, so a missing translation fails the type check. */
export type Messages = Record<string, LocalizedText>;

/** Maps a BCP 47 tag, or an `Accept-Language` header by its first tag, to a supported language. */
export function resolveLanguage(languageTag: string | null | undefined): Language {
  return /^ko\b/i.test(languageTag ?? '') ? 'ko' : 'en';
}
