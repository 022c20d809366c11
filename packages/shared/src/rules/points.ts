export const POINT_TRANSACTION_KINDS = [
  'attendance',
  'streakBonus',
  'fortune',
  'compat',
  'roulette',
  'photo',
  'defend',
  'fill',
] as const;
export type PointTransactionKind = (typeof POINT_TRANSACTION_KINDS)[number];
