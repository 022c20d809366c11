import { getButton, getVisibleText } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';
import { dropResponses, openRouletteAfterFreeSpin, startRewardedAd } from './support/missions';

/** The pointer is at the top of the wheel, so it selects the topmost label. */
function readPrizeUnderPointer(page) {
  return page
    .getByRole('img', { name: 'Roulette wheel' })
    .getByText(/^\d+P$/)
    .evaluateAll(
      (labels) =>
        labels.sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )[0].textContent,
    );
}

test("the wheel stops on the server's prize", async ({ page, server }) => {
  const fan = await server.createFan();
  await openAppAs(page, fan, '/mission/roulette');
  await getButton(page, 'Spin').click();
  await getVisibleText(page, 'You won').waitFor();
  expect(await readPrizeUnderPointer(page)).toBe(`${(await server.getJson('/me', fan)).points}P`);
});

test('a spin whose response is lost still shows its prize', async ({ page, server }) => {
  const fan = await server.createFan();
  await openAppAs(page, fan, '/mission/roulette');
  await dropResponses(page, '**/missions/roulette/claim');
  await getButton(page, 'Spin').click();
  const heading = await getVisibleText(page, 'You won').textContent();
  expect(heading).toBe(`You won ${(await server.getJson('/me', fan)).points}P`);
});

test('the mission list shows the odds', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/missions');
  await getButton(page, 'Roulette odds').click();
  await expect(page.getByRole('dialog', { name: 'Roulette odds' }).getByText(/^\d+%$/)).toHaveText([
    '40%',
    '30%',
    '18%',
    '7%',
    '4%',
    '1%',
  ]);
});

test('the odds link is a 44-point target', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/missions');
  expect((await getButton(page, 'Roulette odds').boundingBox()).height).toBeGreaterThanOrEqual(44);
});

for (const [adButton, expectedMessage] of [
  ['Close early', 'The ad was closed early'],
  ['Fail to load', "The ad didn't load"],
]) {
  test(`an ad that ends with "${adButton}" grants no spin`, async ({ page, server }) => {
    const fan = await openRouletteAfterFreeSpin(page, server);
    await startRewardedAd(page);
    await getButton(page, adButton).click();
    await expect(page.getByRole('status')).toContainText(expectedMessage);
    expect((await server.getJson('/missions', fan)).extraSpins).toBe(0);
  });
}

test('a watched ad survives a dropped connection and a restart', async ({ page, server, context }) => {
  const fan = await openRouletteAfterFreeSpin(page, server);
  await startRewardedAd(page);
  await context.setOffline(true);
  await getButton(page, 'Watch to the end').click();
  await expect(page.getByRole('status')).toContainText('your extra spin is saved');
  await page.close();

  await context.setOffline(false);
  await (await context.newPage()).goto('/');
  await expect.poll(async () => (await server.getJson('/missions', fan)).extraSpins).toBe(1);
});

test('a receipt whose response is lost gives one spin without another ad', async ({ page, server }) => {
  const fan = await openRouletteAfterFreeSpin(page, server);
  await dropResponses(page, '**/roulette/extra');
  await startRewardedAd(page);
  await getButton(page, 'Watch to the end').click();
  await expect(page.getByRole('status')).toContainText('your extra spin is saved');

  await page.unrouteAll();
  await getButton(page, 'Spin').click();
  await getVisibleText(page, 'Spin 2').waitFor();
  expect(await server.getJson('/missions', fan)).toMatchObject({ extraSpins: 1, spinsUsed: 2 });
});

test('signing out redeems a stored receipt first', async ({ page, server }) => {
  const fan = await openRouletteAfterFreeSpin(page, server);
  await page.route('**/roulette/extra', (route) => route.abort());
  await startRewardedAd(page);
  await getButton(page, 'Watch to the end').click();
  await getVisibleText(page, 'your extra spin is saved').waitFor();
  await page.goto('/my');
  await getButton(page, 'Sign out').waitFor();

  await page.unrouteAll();
  await getButton(page, 'Sign out').click();
  await page.getByLabel('E-mail').waitFor();
  expect(
    await server.db.selectFrom('missionLogs').select('extraSpins').where('userId', '=', fan.id).execute(),
  ).toEqual([{ extraSpins: 1 }]);
});

test('no ad is offered when the server cannot verify receipts', async ({ page, server }) => {
  await page.route('**/features', (route) =>
    route.fulfill({ json: { sms: false, push: false, rewardedAds: false } }),
  );
  const featuresResponse = page.waitForResponse('**/features');
  await openRouletteAfterFreeSpin(page, server);
  await featuresResponse;
  await expect(getVisibleText(page, 'No spins left today')).toBeVisible();
});
