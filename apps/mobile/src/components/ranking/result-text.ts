import type { DailyResult } from '@cheerline/shared/api/endpoints/ranking';
import type { Translator } from '@cheerline/shared/copy';
import { describeBonusMinimum } from '@cheerline/shared/copy/bonus-minimum';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';

export function formatRank({ t, format }: Translator, rank: number | null): string {
  return rank === null ? t('ranking.noRank') : format.rank(rank);
}

export function formatResultHeadline({ t }: Translator, { status, rank, previousRank }: DailyResult): string {
  if (status === 'eligible')
    return t('ranking.resultBonus', { previousRank, rank, bonus: RANK_BONUS_POINTS });
  if (rank === null) return t('ranking.noRank');
  if (previousRank === null) return t('ranking.resultNew', { rank });
  return t(rank === previousRank ? 'ranking.resultSameRank' : 'ranking.rankMove', { previousRank, rank });
}

export function formatResultReason(
  translator: Translator,
  { status, minimum, points, fanCount }: DailyResult,
): string {
  return translator.t(`ranking.reason.${status}`, {
    points,
    fanCount,
    minimum: minimum && describeBonusMinimum(translator, minimum),
  });
}
