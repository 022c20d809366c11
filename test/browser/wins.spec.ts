import { winCampaign } from '../support/campaigns';
import { getButton, getVisibleText, openTab, submitFill } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

async function createFanOfNewArtist(server, points = 0) {
  return server.createFan({ artistId: await server.createArtist(), points });
}

test("a fan watching Home sees another fan's final fill as a win", async ({ page, server }) => {
  const fan = await createFanOfNewArtist(server);
  await openAppAs(page, fan);
  await getVisibleText(page, 'Live', { exact: true }).waitFor();
  await winCampaign(server, fan.artistId);
  await expect(getVisibleText(page, 'Round 1 complete')).toBeVisible();
});

test('a fan who is not on Home sees the win at the next change of tab', async ({ page, server }) => {
  const fan = await createFanOfNewArtist(server);
  const unseenResponse = page.waitForResponse(/\/me\/wins\/unseen$/);
  await openAppAs(page, fan, '/my');
  await unseenResponse;
  await winCampaign(server, fan.artistId);
  await openTab(page, 'Board');
  await expect(getVisibleText(page, 'Round 1 complete')).toBeVisible();
});

test("another fan's final fill is celebrated only after the Fill sheet closes", async ({ page, server }) => {
  const fan = await createFanOfNewArtist(server, 500);
  await openAppAs(page, fan);
  await getButton(page, /^Fill · /).click();
  const sheet = page.getByRole('dialog', { name: 'Fill' });
  await sheet.getByLabel('Amount').fill('300');

  await winCampaign(server, fan.artistId);
  await sheet.getByText('Fill round 2').waitFor();
  await getButton(sheet, 'Fill 300P').click();
  await getButton(sheet, 'Done').click();
  await expect(getVisibleText(page, 'Round 1 complete')).toBeVisible();
});

test('a win waits until the fan leaves a form', async ({ page, server }) => {
  const { fan } = await winCampaign(server, await server.createArtist());
  await openAppAs(page, fan, '/edit-profile');
  await page.getByLabel('Nickname').fill('sky');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Round 1 complete')).toBeVisible();
});

test('a round that a bonus completed overnight is celebrated on the next visit', async ({ page, server }) => {
  const fan = await createFanOfNewArtist(server, 990_000);
  const rival = await server.createFan({ artistId: await server.createArtist('ORBIT7'), points: 20 });
  await server.fillGauge(fan, 10);
  await server.fillGauge(rival, 20);
  await server.advanceDays(1);
  await server.fillGauge(fan, 989_990);
  await server.advanceDays(1);

  await openAppAs(page, fan);
  await expect(getVisibleText(page, 'Round 1 complete')).toBeVisible();
  await expect(getVisibleText(page, 'Round 2 is already open with 10,000P.')).toBeVisible();
});

test('a win that was shown is not shown again after a restart', async ({ page, server }) => {
  const { fan } = await winCampaign(server, await server.createArtist());
  const seenResponse = page.waitForResponse(/\/seen$/);
  await openAppAs(page, fan);
  await seenResponse;
  await page.waitForFunction(() => localStorage.getItem('cheerline.queries')?.includes('winCount'));

  const unseenResponse = page.waitForResponse(/\/me\/wins\/unseen$/);
  await page.goto('/');
  await unseenResponse;
  await expect(getButton(page, 'Being booked')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('three rounds won by one fill open one screen', async ({ page, server }) => {
  await openAppAs(page, await createFanOfNewArtist(server, 3_000_000));
  await submitFill(page, 3_000_000);
  await expect(getVisibleText(page, "That's 3 new ads")).toBeVisible();

  await page.getByRole('main').getByRole('button', { name: 'Close' }).click();
  await expect(getButton(page, 'Being booked')).toHaveCount(3);
  await expect(page).toHaveURL('/');
});

test('wins of two fandoms are shown one after the other', async ({ page, server }) => {
  const { fan } = await winCampaign(server, await server.createArtist('Mint Parade'));
  const artistId = await server.createArtist('ORBIT7');
  await server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
  await winCampaign(server, artistId);

  await openAppAs(page, fan);
  await expect(page.getByTestId('share-card')).toContainText('Mint Parade');
  await getButton(page, 'Close').click();
  await expect(page.getByTestId('share-card')).toContainText('ORBIT7');
});

test('a kept ticket is shared as an image', async ({ page, server }) => {
  const { fan, campaign } = await winCampaign(server, await server.createArtist());
  await server.sendRequest('PUT', `/me/wins/${campaign.id}/seen`, { caller: fan });
  await openAppAs(page, fan, '/tickets');
  await getButton(page, 'Mint Parade').click();

  const download = page.waitForEvent('download');
  await getButton(page, 'Share my ticket').click();
  expect((await download).suggestedFilename()).toMatch(/^cheerline-ticket-round-1\./);
});
