import { foldCaseAndWidth } from './text';

/** Keeps a key within PostgreSQL's index entry size. */
const MAX_NAME_KEY_LENGTH = 200;

/** Words and marks that claim to speak for an artist, an agency or the operator. */
const RESERVED_WORDS = [
  ...['official', 'verified', 'agency', 'manager', 'staff', 'admin', 'operator', 'moderator', 'cheerline'],
  ...['공식', '오피셜', '인증계정', '소속사', '기획사', '엔터테인먼트', '매니저', '스태프', '스탭'],
  ...['운영자', '운영진', '운영팀', '관리자', '어드민', '고객센터', '치어라인'],
  ...['✓', '✔', '☑', '✅'],
];

/** Ordinary words that contain a reserved word. Between two letters, "admin" is part of one, as in "badminton". */
const ORDINARY_WORDS =
  /[a-z]admin[a-z]|^[bdms]admin|(un|non|not)(official|verified)|cooperator|stafford|(fal|flag)staff|비공식|주인공|항공|가공식품|^성공/g;

/** Returns a comparison key for a name that ignores case, width, spacing and punctuation. */
export function toNameKey(name: string): string {
  const foldedName = foldCaseAndWidth(name);
  // A name such as "!!!" consists of punctuation alone.
  return (foldedName.replace(/[\s\p{P}]/gu, '') || foldedName).slice(0, MAX_NAME_KEY_LENGTH);
}

/** Returns the reserved word in `nickname`, ignoring case, width, accents and any separators between letters. */
export function findReservedWord(nickname: string): string | null {
  const searchText = foldCaseAndWidth(nickname)
    .normalize('NFD')
    .replace(/[^\p{L}]/gu, (character) => (RESERVED_WORDS.includes(character) ? character : ''))
    .normalize('NFC')
    .replace(ORDINARY_WORDS, ' ');
  return RESERVED_WORDS.find((word) => searchText.includes(word)) ?? null;
}
