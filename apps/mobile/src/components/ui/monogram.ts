const HANGUL_START = /^[가-힣]/;

/** Returns two Hangul syllables, the initials of two words, or a word's first letter and trailing digit. */
export function buildMonogram(name: string): string {
  const [firstWord = [], secondWord] = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word]);
  if (HANGUL_START.test(name)) return firstWord.slice(0, 2).join('');
  const secondCharacter = secondWord?.[0] ?? /.(\d)$/.exec(name)?.[1] ?? '';
  return `${firstWord[0] ?? ''}${secondCharacter}`.toUpperCase();
}
