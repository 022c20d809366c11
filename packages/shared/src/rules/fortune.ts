import type { DayKey } from './calendar';

export const MAX_FORTUNE_SCORE = 100;
const MAX_LUCKY_NUMBER = 99;
const HEX_DIGITS_PER_WORD = 8;

export const LUCKY_COLORS = [
  'red',
  'coral',
  'orange',
  'yellow',
  'green',
  'mint',
  'skyBlue',
  'navy',
  'lavender',
  'pink',
  'silver',
  'black',
] as const;
export const LUCKY_ITEMS = [
  'lightStick',
  'photoCard',
  'earphones',
  'transitCard',
  'keyRing',
  'sticker',
  'tumbler',
  'cap',
  'diary',
  'toteBag',
  'sneakers',
  'umbrella',
] as const;

export interface Fortune {
  score: number;
  color: (typeof LUCKY_COLORS)[number];
  number: number;
  item: (typeof LUCKY_ITEMS)[number];
}

/** Returns the text whose SHA-256 digest `deriveFortune` takes. */
export function buildFortuneSeed(userId: string, dayKey: DayKey): string {
  return `${userId}:${dayKey}`;
}

/** Each field reads its own 32-bit word of `hexDigest`, so the fields are independent. */
export function deriveFortune(hexDigest: string): Fortune {
  const readWord = (index: number) =>
    parseInt(hexDigest.slice(index * HEX_DIGITS_PER_WORD, (index + 1) * HEX_DIGITS_PER_WORD), 16);
  return {
    score: (readWord(0) % MAX_FORTUNE_SCORE) + 1,
    color: LUCKY_COLORS[readWord(1) % LUCKY_COLORS.length]!,
    number: (readWord(2) % MAX_LUCKY_NUMBER) + 1,
    item: LUCKY_ITEMS[readWord(3) % LUCKY_ITEMS.length]!,
  };
}
