import type { AmountByKind, Round, RoundDay } from '@cheerline/shared/api/endpoints/rounds';
import type { DayKey } from '@cheerline/shared/rules/calendar';
import type { Database } from '../../db/database';

function createZeroAmounts(): AmountByKind {
  return { fan: 0, rankBonus: 0, newFanBonus: 0 };
}

/** Returns a round's points by source and by day. It reads at most three rows per day, and no ledger entry. */
export async function getBreakdown(db: Database, gaugeId: string): Promise<Pick<Round, 'amounts' | 'days'>> {
  const rows = await db
    .selectFrom('gaugeDays')
    .select(['dayKey', 'kind', 'amount'])
    .where('gaugeId', '=', gaugeId)
    .orderBy('dayKey', 'desc')
    .execute();

  const amounts = createZeroAmounts();
  const dayByKey = new Map<DayKey, RoundDay>();
  for (const { dayKey, kind, amount } of rows) {
    const day = dayByKey.get(dayKey) ?? { dayKey, total: 0, amounts: createZeroAmounts() };
    day.amounts[kind] = amount;
    day.total += amount;
    dayByKey.set(dayKey, day);
    amounts[kind] += amount;
  }
  return { amounts, days: [...dayByKey.values()] };
}
