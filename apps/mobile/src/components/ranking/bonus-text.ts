import type { Translator } from '@cheerline/shared/copy';
import { RANK_BONUS_POINTS } from '@cheerline/shared/rules/bonuses';
import type { BonusProjection } from '@cheerline/shared/rules/ranking';

export interface FillSuggestion {
  label: string;
  /** Null opens the Fill sheet empty. */
  amount: number | null;
}

/** Returns why no rank can earn the bonus today. For a projection whose `goal` is null. */
function getNoGoalReason({ status, rank }: BonusProjection) {
  // First place cannot be beaten, so it has no chance tomorrow either.
  if (status === 'new' && rank === 1) return 'newFirst';
  return status === 'wasFirst' || status === 'new' ? status : 'noPoints';
}

/** The headline of the bonus card for a projection whose `goal` is null. */
export function formatNoGoalHeadline({ t }: Translator, projection: BonusProjection): string {
  const reason = getNoGoalReason(projection);
  if (reason === 'wasFirst') return t('ranking.headlineDefend');
  return t(reason === 'newFirst' ? 'ranking.headlineLeading' : 'ranking.headlineTomorrow');
}

/** The explanation on the bonus card. */
export function describeProjection({ t }: Translator, projection: BonusProjection): string {
  const { goal, status } = projection;
  if (!goal) return t(`ranking.noGoal.${getNoGoalReason(projection)}`, { bonus: RANK_BONUS_POINTS });

  const goalText = t(goal.rank === 1 ? 'ranking.goalFirst' : 'ranking.goalRank', goal);
  const sentences: string[] = [];
  if (status === 'eligible') sentences.push(t(goal.margin > 0 ? 'ranking.margin' : 'ranking.noMargin', goal));
  if (goal.pointsNeeded > 0) sentences.push(t('ranking.pointsNeeded', goal));
  if (goal.fansNeeded > 0) sentences.push(t('ranking.fansNeeded', { count: goal.fansNeeded }));
  return `${goalText}\n${sentences.join(' ')}`;
}

/** The one-line form for Home and the Fill sheet. */
export function summarizeProjection({ t }: Translator, projection: BonusProjection): string {
  const { goal, status } = projection;
  if (!goal) return t(`ranking.short.${getNoGoalReason(projection)}`);
  if (status === 'eligible') return t('ranking.shortOnCourse', { bonus: RANK_BONUS_POINTS });
  if (goal.pointsNeeded > 0) return t('ranking.shortPointsNeeded', goal);
  return t('ranking.shortFansNeeded', { count: goal.fansNeeded });
}

function suggestUnlimitedFill(
  { t }: Translator,
  { goal, nextRank, status }: BonusProjection,
): FillSuggestion {
  if (goal && goal.pointsNeeded > 0) {
    const amount = goal.pointsNeeded;
    // Points alone may not be enough while fans are missing.
    return {
      amount,
      label: t(goal.fansNeeded > 0 ? 'ranking.fillAmount' : 'ranking.fillForBonus', { amount }),
    };
  }
  // While only fans are missing, a fill of any size helps and a better rank does not.
  if (!nextRank || status === 'belowMinimum') return { amount: null, label: t('ranking.fillGauge') };
  const amount = nextRank.pointsNeeded;
  return { amount, label: t('ranking.fillForRank', { amount, rank: nextRank.rank }) };
}

/** Suggests the fill that earns the bonus, or else the next rank, capped at `balance`, which must be positive. */
export function suggestFill(
  translator: Translator,
  projection: BonusProjection,
  balance: number,
): FillSuggestion {
  const suggestion = suggestUnlimitedFill(translator, projection);
  if (suggestion.amount === null || suggestion.amount <= balance) return suggestion;
  return { amount: balance, label: translator.t('ranking.fillBalance', { amount: balance }) };
}
