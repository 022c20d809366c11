import type { DayKey } from './calendar';
import { extractDigits } from './text';

const MIN_SCORE = 50;
const SCORE_MODULUS = 51;

/** Returns a score from 50 to 100. */
export function calculateCompatibility(birthDate: DayKey, debutDate: DayKey): number {
  const digitSum = [...extractDigits(birthDate + debutDate)].reduce((sum, digit) => sum + Number(digit), 0);
  return (digitSum % SCORE_MODULUS) + MIN_SCORE;
}
