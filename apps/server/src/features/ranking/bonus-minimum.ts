import { isDeepStrictEqual } from 'node:util';
import { getTranslator, type Language } from '@cheerline/shared/copy';
import { describeBonusMinimum } from '@cheerline/shared/copy/bonus-minimum';
import { addDays, type DayKey } from '@cheerline/shared/rules/calendar';
import type { BonusMinimum } from '@cheerline/shared/rules/ranking';
import type { AppContext } from '../../context';
import { lockSubject } from '../../db/advisory-lock';
import type { Database } from '../../db/database';
import { recordOperatorAction } from '../operator-log/record';
import { getOpenDay } from './open-day';

/** Returns null for a minimum that requires nothing. */
export function normalizeMinimum(minimum: BonusMinimum | undefined): BonusMinimum | null {
  return minimum && (minimum.fanCount > 0 || minimum.points > 0) ? minimum : null;
}

/** Returns the minimum for the rank bonus that is in force on `dayKey`, or null when there is none. */
export async function getBonusMinimum(db: Database, dayKey: DayKey): Promise<BonusMinimum | null> {
  const minimum = await db
    .selectFrom('rankBonusMinimums')
    .select(['fanCount', 'points'])
    .where('effectiveDay', '<=', dayKey)
    .orderBy('effectiveDay', 'desc')
    .limit(1)
    .executeTakeFirst();
  return normalizeMinimum(minimum);
}

function summarizeDecision(language: Language, minimum: BonusMinimum | null, dayKey: DayKey): string {
  const translator = getTranslator(language);
  if (!minimum) return translator.t('ranking.decisionMinimumRemoved', { dayKey });
  return translator.t('ranking.decisionMinimumSet', {
    dayKey,
    minimum: describeBonusMinimum(translator, minimum),
  });
}

/** Publishes the minimum from the next day on, and returns that day. An unchanged minimum logs no decision. */
export function setBonusMinimum(
  { db, clock }: AppContext,
  operatorId: string,
  { reason, ...values }: BonusMinimum & { reason: string },
): Promise<DayKey> {
  return db.transaction().execute(async (trx) => {
    // The close's lock, so that a day's minimum cannot change once the day before it is closed.
    await lockSubject(trx, 'dailyClose');
    const now = clock.now();
    const effectiveDay = addDays(await getOpenDay(trx, now), 1);
    const minimum = normalizeMinimum(values);
    if (isDeepStrictEqual(minimum, await getBonusMinimum(trx, effectiveDay))) return effectiveDay;

    await trx
      .insertInto('rankBonusMinimums')
      .values({ effectiveDay, ...values })
      .onConflict((conflict) => conflict.column('effectiveDay').doUpdateSet(values))
      .execute();
    const summary = {
      en: summarizeDecision('en', minimum, effectiveDay),
      ko: summarizeDecision('ko', minimum, effectiveDay),
    };
    await recordOperatorAction(trx, {
      operatorId,
      action: 'setBonusMinimum',
      subjectId: null,
      createdAt: now,
      publicDecision: { artistId: null, summary, reason },
    });
    return effectiveDay;
  });
}
