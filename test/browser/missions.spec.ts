import sharp from 'sharp';
import { claimMission, createDefendingFan } from '../support/missions';
import { getButton, getVisibleText, openTab } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';
import { dropResponses } from './support/missions';

/** Also installs the page's fake clock. The server's time is 12:00 KST. */
async function openMissionsAfterCheckIn(page, server) {
  const fan = await server.createFan();
  await claimMission(server, fan, 'attendance');
  await page.clock.install();
  await openAppAs(page, fan, '/missions');
  await getVisibleText(page, 'Done today').waitFor();
}

test('each result leads to the next mission, and the last one to Fill', async ({ page, server }) => {
  await openAppAs(page, await server.createFan({ artistId: await server.createArtist() }), '/missions');
  await getButton(page, 'Daily fortune, +5P').click();
  await getButton(page, 'Next: Attendance').click();
  await getButton(page, 'Next: Compatibility').click();
  await getButton(page, 'Next: Luck roulette').click();
  await getButton(page, /^Spin$/).click();
  await getButton(page, 'Fill the gauge').click();
  await expect(page.getByRole('dialog', { name: 'Fill' })).toBeVisible();
});

test('a result card can be reopened later that day', async ({ page, server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await claimMission(server, fan, 'compat');
  await server.advanceTo('2030-03-10T14:00:00Z');
  await openAppAs(page, fan, '/missions');
  await getButton(page, 'Compatibility').click();
  await expect(page.getByTestId('share-card')).toContainText('86% match');
});

test('a result card is shared as a PNG image', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/missions');
  await getButton(page, 'Daily fortune, +5P').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share this card').click(),
  ]);
  const { format, width } = await sharp(await download.path()).metadata();
  expect(format).toBe('png');
  expect(width).toBeGreaterThan(300);
});

test("the fortune shown before the response equals the server's", async ({ page, server }) => {
  const fan = await server.createFan();
  await openAppAs(page, fan, '/missions');
  await page.route('**/missions/fortune/claim', () => undefined);
  await getButton(page, 'Daily fortune, +5P').click();
  const localCardText = await page.getByTestId('share-card').innerText();

  const { fortune } = (await claimMission(server, fan, 'fortune')).body;
  expect(localCardText).toContain(`Luck score ${fortune.score}\n`);
});

test('a claim whose response is lost completes without an error', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/missions');
  await dropResponses(page, '**/missions/attendance/claim');
  await getButton(page, 'Check in').click();
  await getButton(page, '10P, points history').waitFor();
  await getVisibleText(page, 'Done today').waitFor();
  expect(await page.getByRole('status').textContent()).toBe('');
});

test('a claim that never reached the server can be retried', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/missions');
  await page.route('**/missions/fortune/claim', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Daily fortune, +5P').click();
  await expect(page.getByRole('status')).toContainText("We can't reach Cheerline");
  await getButton(page, 'Open my fortune').click();
  await expect(getVisibleText(page, '5P added to your balance')).toBeVisible();
});

test('Home counts the missions left today', async ({ page, server }) => {
  await openAppAs(page, await server.createFan({ artistId: await server.createArtist() }));
  await getButton(page, '4 missions left today').click();
  await getButton(page, 'Check in').click();
  await openTab(page, 'Home');
  await expect(getButton(page, '3 missions left today')).toContainText('At least 15P to earn');
});

test("changing the phone's time zone allows no second check-in", async ({ server, openDevice }) => {
  const fan = await server.createFan();
  const honoluluPage = await openDevice({ timezoneId: 'Pacific/Honolulu' });
  await openAppAs(honoluluPage, fan, '/missions');
  await getButton(honoluluPage, 'Check in').click();
  await getVisibleText(honoluluPage, '1-day streak').waitFor();

  // The local date in Kiritimati is one day after Honolulu's.
  const kiritimatiPage = await openDevice({ timezoneId: 'Pacific/Kiritimati' });
  await openAppAs(kiritimatiPage, fan, '/missions');
  await getButton(kiritimatiPage, "Today's stamp").click();
  await expect(kiritimatiPage.getByRole('status')).toContainText('already done today');
});

test("an app left open across midnight KST shows the new day's missions", async ({ page, server }) => {
  await openMissionsAfterCheckIn(page, server);
  await server.advanceTo('2030-03-10T15:00:00Z');
  await page.clock.fastForward('12:00:00');
  await expect(getButton(page, 'Check in · +10P')).toBeVisible();
});

test("offline after midnight KST, yesterday's missions are not shown as done", async ({
  page,
  server,
  context,
}) => {
  await openMissionsAfterCheckIn(page, server);
  await context.setOffline(true);
  await page.clock.fastForward('12:00:00');
  await expect(getVisibleText(page, 'Done today')).toBeHidden();
});

test('filling the shortfall unlocks "Defend first place" and its result card', async ({ page, server }) => {
  const fan = await createDefendingFan(server);
  await server.fillGauge(fan, 40);
  await openAppAs(page, fan, '/missions');
  await getButton(page, 'Fill 60P to defend').click();
  const sheet = page.getByRole('dialog', { name: 'Fill' });
  await getButton(sheet, /^Fill/).click();
  await getButton(sheet, 'Done').click();
  await getButton(page, 'Claim · +30P').click();
  await expect(page.getByTestId('share-card')).toContainText('I held the line for Mint Parade');
});

test('the banner is labelled as sponsored', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/missions');
  await expect(page.getByRole('main')).toContainText(/Sponsored\s*Test banner/);
});
