import { foldCaseAndWidth } from './text';

/** Keeps a key within PostgreSQL's index entry size. */
const MAX_NAME_KEY_LENGTH = 200;

/** Words and marks that claim to speak for an artist, an agency or the operator. */
const RESERVED_WORDS = [
  ...['official', 'verified', 'agency', 'manager', 'staff', 'admin', 'operator', 'moderator', 'cheerline'],
  ...['공식', '오피셜', '인증계정', '소속사', '기획사', '엔터테인먼트', '매니저', '스태프', '스탭'],
  ...['운영자', '운영진', '운영팀', '관리자', '어드민', '고객센터', '치어라인'],
  ...['oficial', '公式', '官方', '✓', '✔', '☑', '✅'],
];

/** Ordinary words that contain a reserved word. Between two letters, "admin" is part of one, as in "badminton". */
const ORDINARY_WORDS =
  /[a-z]admin[a-z]|^[bdms]admin|(un|non|not)(official|verified)|cooperator|stafford|(fal|flag)staff|비공식|주인공|항공|가공식품|^성공/g;

/** Digits, symbols, and lower-cased Cyrillic and Greek letters, by the Latin letter that they resemble. */
const HOMOGLYPHS_BY_LETTER = {
  a: '4@аα',
  b: 'вβ',
  c: 'с',
  e: '3еε',
  h: 'нη',
  i: '1!|ıіι',
  k: 'кκ',
  m: 'мμ',
  n: 'ν',
  o: '0øоο',
  p: 'рρ',
  s: '5$ѕ',
  t: 'тτ',
  x: 'хχ',
  y: 'уυ',
};
const LETTER_BY_HOMOGLYPH = new Map(
  Object.entries(HOMOGLYPHS_BY_LETTER).flatMap(([letter, homoglyphs]) =>
    Array.from(homoglyphs, (homoglyph) => [homoglyph, letter] as const),
  ),
);

function replaceHomoglyphs(text: string): string {
  return Array.from(text, (character) => LETTER_BY_HOMOGLYPH.get(character) ?? character).join('');
}

/** A capital "I" and a small "l" have the same shape in the app's typeface. */
function mergeIAndL(text: string): string {
  return text.replaceAll('l', 'i');
}

function foldName(name: string): string {
  return foldCaseAndWidth(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC');
}

/** Returns a comparison key for a name that ignores case, width, accents, spacing, punctuation and homoglyphs. */
export function toNameKey(name: string): string {
  const foldedName = foldName(name);
  const nameKey = mergeIAndL(replaceHomoglyphs(foldedName.replace(/[\s\p{P}]/gu, '')));
  // A name such as "!!!" consists of punctuation alone.
  return (nameKey || foldedName).slice(0, MAX_NAME_KEY_LENGTH);
}

function toSearchText(text: string): string {
  const letters = text.replace(/\P{L}/gu, (character) =>
    RESERVED_WORDS.includes(character) ? character : '',
  );
  return mergeIAndL(letters.replace(ORDINARY_WORDS, ' '));
}

/** Returns the reserved word in `nickname`, ignoring case, width, accents, separators and homoglyphs. */
export function findReservedWord(nickname: string): string | null {
  const foldedName = foldName(nickname);
  // A digit or symbol is either a separator, as in "운1영1자", or a letter, as in "0fficial".
  const searchTexts = [foldedName, replaceHomoglyphs(foldedName)].map(toSearchText);
  return RESERVED_WORDS.find((word) => searchTexts.some((text) => text.includes(mergeIAndL(word)))) ?? null;
}
