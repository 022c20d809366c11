import sharp from 'sharp';
import { addGaugeBonus, fillAsNewFan } from '../support/gauge';
import { getButton, getVisibleText, signInWithCode, submitFill, submitSignUpForm } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

test("Home leads to a round page with its sources and the fan's part", async ({ page, server }) => {
  const artistId = await server.createArtist();
  const topFan = await fillAsNewFan(server, artistId, 59_700);
  await addGaugeBonus(server, artistId, 'rankBonus', 20_000);
  await openAppAs(page, await fillAsNewFan(server, artistId, 300));
  await getButton(page, 'Round 1 in detail').click();

  const screen = page.getByRole('main');
  await expect(screen).toContainText(/Fans 75\.0%\s*60,000P/);
  await expect(screen).toContainText(/Rank-rise bonus 25\.0%\s*20,000P/);
  await expect(screen).toContainText(/My part\s*300P/);
  await expect(screen).toContainText(topFan.nickname);
});

test("a rank bonus in the chart opens that day's ranking", async ({ page, server }) => {
  const artistId = await server.createArtist();
  await addGaugeBonus(server, artistId, 'rankBonus', 20_000);
  await page.goto(`/round/${artistId}/1`);
  await getButton(page, 'Rank-rise bonus 20,000P').click();
  await expect(page).toHaveURL(/\/ranking-day\/2030-03-10/);
});

test('a signed-out visitor reaches a completed round, which shows no names', async ({ page, server }) => {
  const artistId = await server.createArtist();
  const fan = await fillAsNewFan(server, artistId, 1_000_200);
  await page.goto(`/artist/${artistId}`);
  await getButton(page, 'All rounds').click();
  await getButton(page, /Round 1.*Ad won/).click();

  await expect(getButton(page, 'The ad this round won')).toBeVisible();
  await expect(getVisibleText(page, 'Only signed-in fans can see who filled')).toBeVisible();
  await expect(getVisibleText(page, fan.nickname)).toBeHidden();
});

test('the progress card is shared as an image', async ({ page, server }) => {
  await openAppAs(page, await fillAsNewFan(server, await server.createArtist(), 642_300));
  await getButton(page, 'Share progress').click();
  await expect(page.getByTestId('share-card')).toContainText('64.2%');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share image').click(),
  ]);
  expect((await sharp(await download.path()).metadata()).width).toBeGreaterThan(300);
});

test('a shared progress link leads a newcomer to sign up for that artist', async ({
  page,
  context,
  server,
  openDevice,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const artistId = await server.createArtist();
  const fan = await fillAsNewFan(server, artistId, 642_300);
  await openAppAs(page, fan, `/progress/${artistId}`);
  await getButton(page, 'Share link').click();
  await getVisibleText(page, 'Link copied').waitFor();
  const [link] = /http\S+/.exec(await page.evaluate(() => navigator.clipboard.readText()));

  const newcomerPage = await openDevice();
  await newcomerPage.goto(link);
  await expect(getVisibleText(newcomerPage, '64.2%')).toBeVisible();
  await getButton(newcomerPage, 'Join and cheer for Mint Parade').click();
  await signInWithCode(newcomerPage, server, 'newcomer@example.com');
  await submitSignUpForm(newcomerPage);
  await getButton(newcomerPage, 'Start cheering').click();

  await expect(newcomerPage.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  const newcomer = await server.db
    .selectFrom('users')
    .select(['artistId', 'invitedBy'])
    .where('nickname', '=', 'newcomer')
    .executeTakeFirst();
  expect(newcomer).toEqual({ artistId, invitedBy: fan.id });
});

test("a fan can fill from their artist's public page and go on to Missions", async ({ page, server }) => {
  const artistId = await server.createArtist();
  await openAppAs(page, await server.createFan({ artistId, points: 500 }), `/artist/${artistId}`);
  await submitFill(page, 300);
  await getButton(page, 'Earn more points').click();
  await expect(page.getByRole('tab', { name: 'Missions', selected: true })).toBeVisible();
});
