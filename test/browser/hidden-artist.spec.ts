import { setArtistStatus } from '../support/rights';
import { getButton, getVisibleText } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

test('an open Home shows the gauge again when its artist is restored', async ({ page, server }) => {
  const artistId = await server.createArtist();
  const fan = await server.createFan({ artistId, points: 500 });
  await setArtistStatus(server, artistId, 'hidden');
  await openAppAs(page, fan);
  await getButton(page, 'Choose another artist').waitFor();
  await setArtistStatus(server, artistId, 'active');
  await expect(getButton(page, 'Fill · you have 500P')).toBeVisible();
});

test("an open Ranking says why the fan's artist was hidden", async ({ page, server }) => {
  const artistId = await server.createArtist();
  await openAppAs(page, await server.createFan({ artistId }), '/ranking');
  await getVisibleText(page, 'Rank-rise bonus', { exact: true }).waitFor();
  await setArtistStatus(server, artistId, 'hidden', 'On a break.');
  await expect(getVisibleText(page, 'Reason: On a break.', { exact: true })).toBeVisible();
});

test("a hidden artist's open round says that it is paused", async ({ page, server }) => {
  const artistId = await server.createArtist();
  await setArtistStatus(server, artistId, 'hidden', 'On a break.');
  await page.goto(`/round/${artistId}/1`);
  await expect(getVisibleText(page, 'This round is paused')).toContainText('On a break.');
});
