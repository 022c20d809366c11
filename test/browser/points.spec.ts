import { claimMission } from '../support/missions';
import { getButton, getVisibleText } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

test('the points history shows where the points went', async ({ page, server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await claimMission(server, fan, 'attendance');
  await server.fillGauge(fan, 7);
  await openAppAs(page, fan, '/missions');
  await getButton(page, '3P, points history').click();

  await expect(getVisibleText(page, 'Filled for Mint Parade')).toBeVisible();
  await expect(getVisibleText(page, /^[+−]\d+P$/)).toHaveText(['−7P', '+10P']);
});

test('an empty points history leads to Missions', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/points');
  await getButton(page, 'Go to Missions').click();
  await expect(getButton(page, 'Check in')).toBeVisible();
});
