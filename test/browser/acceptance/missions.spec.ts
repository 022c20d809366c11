import { getButton, getVisibleText } from '../support/actions';
import { expect, openAppAs, test } from '../support/fixtures';
import { openRouletteAfterFreeSpin, startRewardedAd } from '../support/missions';

test('acceptance 2: the seventh check-in in a row earns 10P plus 50P', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/missions');
  for (let day = 1; day <= 6; day++) {
    await getButton(page, 'Check in').click();
    await expect(getVisibleText(page, `${day * 10}P`, { exact: true })).toBeVisible();
    await server.advanceDays(1);
    await page.reload();
  }
  await getButton(page, 'Check in · +60P').click();
  await expect(getVisibleText(page, '120P', { exact: true })).toBeVisible();
});

test('acceptance 3: a second tap on the stamp shows "already done today"', async ({ page, server }) => {
  const fan = await server.createFan();
  await server.sendRequest('POST', '/missions/attendance/claim', { caller: fan });
  await openAppAs(page, fan, '/missions');
  await getButton(page, "Today's stamp").click();

  await expect(page.getByRole('status')).toContainText('already done today');
  expect((await server.getJson('/me', fan)).points).toBe(10);
});

test('acceptance 4: after the free spin, a rewarded ad runs one spin, at most twice', async ({
  page,
  server,
}) => {
  const fan = await openRouletteAfterFreeSpin(page, server);
  for (const spinNumber of [2, 3]) {
    await startRewardedAd(page);
    await getButton(page, 'Watch to the end').click();
    await expect(getVisibleText(page, `Spin ${spinNumber}`)).toBeVisible();
    expect((await server.getJson('/missions', fan)).spinsUsed).toBe(spinNumber);
  }
  await expect(getVisibleText(page, 'No spins left today')).toBeVisible();
  await expect(getButton(page, /^Spin$/)).toBeHidden();
});
