import { claimMission } from '../../support/missions';
import { getButton } from './actions';
import { openAppAs } from './fixtures';

/** Returns the fan, whose free spin is already used. */
export async function openRouletteAfterFreeSpin(page, server) {
  const fan = await server.createFan();
  await claimMission(server, fan, 'roulette');
  await openAppAs(page, fan, '/mission/roulette');
  return fan;
}

/** Taps Spin and accepts the offer. Resolves once the stand-in ad is on screen. */
export async function startRewardedAd(page) {
  await getButton(page, /^Spin$/).click();
  await getButton(page.getByRole('dialog', { name: 'Watch an ad for another spin?' }), 'Watch ad').click();
  await page.getByRole('dialog', { name: 'Test ad' }).waitFor();
}

/** Lets each matching request reach the server, and drops its response. */
export function dropResponses(page, urlPattern) {
  return page.route(urlPattern, async (route) => {
    await route.fetch();
    await route.abort();
  });
}
