import { lockArtists } from '@cheerline/server/features/artists/lock-artists';
import { addToGauges } from '@cheerline/server/features/gauge/add-to-gauges';
import { toDayKey } from '@cheerline/shared/rules/calendar';

/** Creates a fan who fills their whole balance of `amount`, and returns that fan. */
export async function fillAsNewFan(server, artistId, amount) {
  const fan = await server.createFan({ artistId, points: amount });
  await server.fillGauge(fan, amount);
  return fan;
}

/** Adds a bonus entry for today, without the ranking or sign-ups that would earn it. */
export function addGaugeBonus(server, artistId, kind, amount) {
  const now = server.clock.now();
  return server.db.transaction().execute(async (trx) => {
    await lockArtists(trx, [artistId]);
    await addToGauges(trx, [{ artistId, userId: null, amount, kind }], { now, dayKey: toDayKey(now) });
  });
}
