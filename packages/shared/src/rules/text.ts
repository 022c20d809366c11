import { countGraphemes } from 'unicode-segmenter/grapheme';

// PostgreSQL rejects NUL in text and lone surrogates in JSON.
const UNSTORABLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;
// U+2800 is the blank Braille pattern, which Unicode does not mark as ignorable.
const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** The longest standard emoji sequence has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

export function normalizeMultilineText(input: string): string {
  return input.replace(/\r\n?/g, '\n').replace(UNSTORABLE_CHARACTERS, '').normalize('NFC').trim();
}

export function normalizeSingleLineText(input: string): string {
  return normalizeMultilineText(input).replace(/\s+/g, ' ');
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Returns a comparison key that ignores case, character width and invisible characters. */
export function foldCaseAndWidth(text: string): string {
  return removeInvisibleCharacters(text).normalize('NFKC').toLowerCase();
}

/** Counts graphemes. A grapheme padded with combining marks counts as several, which bounds the byte size. */
export function countCharacters(text: string): number {
  return Math.max(countGraphemes(text), Math.ceil(text.length / MAX_CODE_UNITS_PER_GRAPHEME));
}

export function extractDigits(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '');
}
