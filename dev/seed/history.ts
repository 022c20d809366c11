import { randomUUID } from 'node:crypto';
import { hashToken } from '@cheerline/server/features/auth/hashing';
import { createRequestLimiters } from '@cheerline/server/features/auth/request-limiter';
import { createFillLanes } from '@cheerline/server/features/fills/fill-lanes';
import { claimMission } from '@cheerline/server/features/missions/claim';
import { chooseArtist } from '@cheerline/server/features/profile/choose-artist';
import { runDueJobs } from '@cheerline/server/jobs/due-jobs';
import { addDays, getDayStart, toDayKey } from '@cheerline/shared/rules/calendar';
import { addHours } from 'date-fns/addHours';
import { createFans } from '../create-fans';
import { planFillsByDay, SAMPLE_RANKS, type PlannedFill } from './fill-plan';
import type { SeedState } from './state';

export const HISTORY_DAY_COUNT = SAMPLE_RANKS.length - 1;
const SAMPLE_FAN_STREAK = 4;
const SAMPLE_FAN_MISSIONS = ['attendance', 'fortune', 'compat', 'roulette'] as const;
const SAMPLE_NEW_FAN_COUNT = 62;

export async function seedHistory(state: SeedState): Promise<void> {
  const { context, clock, endTime, sampleFan, sampleFandom } = state;
  const submitFill = createFillLanes(context, createRequestLimiters(clock).account);

  function fillGauge({ fan, artistId, amount }: PlannedFill) {
    return submitFill({ tokenHash: hashToken(fan.token), idempotencyKey: randomUUID(), artistId, amount });
  }

  for (const [dayIndex, fills] of planFillsByDay(state).entries()) {
    const daysAgo = HISTORY_DAY_COUNT - dayIndex;
    const dayStart = getDayStart(addDays(toDayKey(endTime), -daysAgo));
    clock.setTime(dayStart);
    await runDueJobs(context);

    clock.setTime(daysAgo === 0 ? endTime : addHours(dayStart, 20));
    await Promise.all(fills.map(fillGauge));
    if (daysAgo > 0 && daysAgo <= SAMPLE_FAN_STREAK)
      for (const kind of SAMPLE_FAN_MISSIONS) await claimMission(context, sampleFan.id, kind);
  }

  for (const newFan of await createFans(context, SAMPLE_NEW_FAN_COUNT))
    await chooseArtist(context, newFan.id, sampleFandom.artistId);
}
