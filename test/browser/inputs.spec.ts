import { createBoard } from '../support/board';
import { claimMission } from '../support/missions';
import { enterCode, getButton, getVisibleText, openTab, requestSignInMail } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

const MARKUP_TEXT = '<b>"Encore"</b> \'; --\n=1+1';

test('the code still works after a mail scanner has opened the link', async ({
  page,
  server,
  openDevice,
}) => {
  const email = 'fan@example.com';
  await page.goto('/');
  await requestSignInMail(page, email);
  const { code, linkToken } = server.readMailedCredentials(email);
  const scannerPage = await openDevice();
  await scannerPage.goto(`/sign-in?linkToken=${linkToken}`);
  await getButton(scannerPage, 'Continue').waitFor();

  await enterCode(page, code);
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Nickname')).toBeVisible();
});

test("an app resumed after midnight KST shows the new day's missions and ranking", async ({
  page,
  server,
}) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await claimMission(server, fan, 'attendance');
  await server.fillGauge(fan, 10);
  await page.clock.install({ time: server.clock.now() });
  await openAppAs(page, fan, '/ranking');
  await getButton(page, 'Mint Parade').waitFor();
  await openTab(page, 'Missions');
  await getVisibleText(page, 'Done today').waitFor();

  // A suspended app runs no timers while the system time advances.
  await server.advanceTo('2030-03-11T08:00:00+09:00');
  await page.clock.setSystemTime(server.clock.now());
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(getButton(page, 'Check in · +10P')).toBeVisible();
  await openTab(page, 'Ranking');
  await expect(getVisibleText(page, 'First place is open')).toBeVisible();
});

test('markup, SQL, a formula and a line break stay text on screen', async ({ page, server }) => {
  const { viewer, photo } = await createBoard(server, { caption: MARKUP_TEXT });
  await openAppAs(page, viewer, `/photo/${photo.id}`);
  expect(await getVisibleText(page, '=1+1').innerText()).toBe(MARKUP_TEXT);
});

test('markup, SQL, a formula and a line break stay text in a link preview', async ({ page, server }) => {
  await page.goto(`/artist/${await server.createArtist(MARKUP_TEXT)}`);
  expect(await page.locator('meta[property="og:title"]').getAttribute('content')).toContain(MARKUP_TEXT);
});
