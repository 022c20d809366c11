import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { hashToken } from '@cheerline/server/features/auth/hashing';
import { createRequestLimiters } from '@cheerline/server/features/auth/request-limiter';
import { createFillLanes } from '@cheerline/server/features/fills/fill-lanes';
import { getGauge } from '@cheerline/server/features/gauge/gauge';
import { claimMission } from '@cheerline/server/features/missions/claim';
import { chooseArtist } from '@cheerline/server/features/profile/choose-artist';
import { runDueJobs } from '@cheerline/server/jobs/due-jobs';
import { addDays, getDayStart, toDayKey } from '@cheerline/shared/rules/calendar';
import { addHours } from 'date-fns/addHours';
import { createFans, type CreatedFan } from '../create-fans';
import type { SeedFandom, SeedState } from './state';

export const HISTORY_DAY_COUNT = 14;
const SAMPLE_FAN_DAILY_FILL = 200;
const SAMPLE_FAN_STREAK = 4;
const SAMPLE_FAN_MISSIONS = ['attendance', 'fortune', 'compat', 'roulette'] as const;
/** Less than the sample fan's balance, so that one fill completes the round. */
const SAMPLE_GAUGE_REMAINDER = 800;
const SAMPLE_NEW_FAN_COUNT = 62;

/** Returns a repeatable factor between 0.8 and 1.2. */
function getVariation(seed: string): number {
  return 0.8 + (crc32(seed) % 401) / 1000;
}

export async function seedHistory({
  context,
  clock,
  endTime,
  fandoms,
  sampleFan,
  sampleFandom,
}: SeedState): Promise<void> {
  const submitFill = createFillLanes(context, createRequestLimiters(clock).account);

  function fillGauge(fan: CreatedFan, artistId: string, amount: number) {
    return submitFill({ tokenHash: hashToken(fan.token), idempotencyKey: randomUUID(), artistId, amount });
  }

  function fillOneDay({ artistId, name, dailyPoints, fans }: SeedFandom, daysAgo: number) {
    const averageAmount = (dailyPoints * getVariation(`${name} ${daysAgo}`)) / fans.length;
    return fans.map((fan) =>
      fillGauge(
        fan,
        artistId,
        5 * Math.ceil((averageAmount * getVariation(`${daysAgo} ${fan.nickname}`)) / 5),
      ),
    );
  }

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo--) {
    clock.setTime(daysAgo === 0 ? endTime : addHours(getDayStart(addDays(toDayKey(endTime), -daysAgo)), 20));
    await runDueJobs(context);
    await Promise.all(fandoms.flatMap((fandom) => fillOneDay(fandom, daysAgo)));
    if (daysAgo === 0) break;
    await fillGauge(sampleFan, sampleFandom.artistId, SAMPLE_FAN_DAILY_FILL);
    if (daysAgo <= SAMPLE_FAN_STREAK)
      for (const kind of SAMPLE_FAN_MISSIONS) await claimMission(context, sampleFan.id, kind);
  }

  for (const newFan of await createFans(context, SAMPLE_NEW_FAN_COUNT))
    await chooseArtist(context, newFan.id, sampleFandom.artistId);

  const { target, filled } = await getGauge(context, sampleFandom.artistId);
  const amountPerFan = Math.floor((target - filled - SAMPLE_GAUGE_REMAINDER) / sampleFandom.fans.length);
  if (amountPerFan > 0)
    await Promise.all(sampleFandom.fans.map((fan) => fillGauge(fan, sampleFandom.artistId, amountPerFan)));
}
