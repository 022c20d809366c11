import { runExclusively } from '@cheerline/server/db/advisory-lock';
import type { Server } from '@cheerline/server/server';
import { addDays, getDayStart, toDayKey } from '@cheerline/shared/rules/calendar';
import { createFrozenClock } from '../stand-ins/clock';
import { seedArtistRequests } from './artist-requests';
import { seedFandoms } from './fandoms';
import { HISTORY_DAY_COUNT, seedHistory } from './history';
import type { SeedState } from './state';
import { seedCampaigns, seedOverdueWin } from './campaigns';
import { seedBoard } from './board';
import { seedRights } from './rights';
import { seedSupport } from './support';

/** Steps run in order. Each sets `state.clock` to the instants at which its events happen. */
const SEED_STEPS: ((state: SeedState) => Promise<void>)[] = [
  seedOverdueWin,
  seedHistory,
  seedCampaigns,
  seedBoard,
  seedRights,
  seedSupport,
  seedArtistRequests,
];

/** Fills a database that has no accounts with sample data, by calling the server's own feature functions. */
export function seedEmptyDatabase(server: Server): Promise<void> {
  return runExclusively(server.pool, 'devSeed', async () => {
    if (await server.context.db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
    console.log('Creating sample data…');

    const endTime = server.context.clock.now();
    const clock = createFrozenClock(getDayStart(addDays(toDayKey(endTime), -HISTORY_DAY_COUNT)));
    const context = { ...server.context, clock };
    const state = { context, clock, endTime, ...(await seedFandoms(context)) };
    for (const runStep of SEED_STEPS) await runStep(state);
  });
}
