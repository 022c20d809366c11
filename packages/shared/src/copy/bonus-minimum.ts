import type { BonusMinimum } from '../rules/ranking';
import type { Translator } from './index';

/** Returns a noun phrase such as "at least 500P from 3 or more fans", without the parts that are 0. */
export function describeBonusMinimum({ t }: Translator, { fanCount, points }: BonusMinimum): string {
  if (fanCount === 0) return t('ranking.minimumPoints', { points });
  if (points === 0) return t('ranking.minimumFans', { fanCount });
  return t('ranking.minimumPointsAndFans', { fanCount, points });
}
