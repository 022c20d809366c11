import { getButton, getVisibleText, openTab, signInWithCode } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

test('offline, cached data stays and earning and spending are disabled', async ({
  page,
  server,
  context,
}) => {
  await openAppAs(page, await server.createFan({ artistId: await server.createArtist(), points: 500 }));
  await expect(getButton(page, /^Fill · /)).toBeEnabled();
  await openTab(page, 'Missions');
  await expect(getButton(page, 'Check in')).toBeEnabled();

  await context.setOffline(true);
  await expect(getVisibleText(page, 'Earning and spending are paused')).toBeVisible();
  await expect(getButton(page, 'Check in')).toBeDisabled();
  await openTab(page, 'Home');
  await expect(getButton(page, 'Fill · you have 500P')).toBeDisabled();
});

test('a slow request shows a notice, then a retry', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/my');
  const pendingRoutes = [];
  await page.route('**/artists', (route) => pendingRoutes.push(route));
  await page.goto('/pick-artist');
  await expect(getVisibleText(page, 'taking longer than usual')).toBeVisible();

  await page.route('**/artists', (route) => route.abort());
  await pendingRoutes[0].abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, 'No artists are listed yet')).toBeVisible();
});

test('a fan who opens the admin area lands on Home', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/admin/artist-requests');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a revoked token returns to Welcome', async ({ page, server }) => {
  const fan = await server.createFan();
  await openAppAs(page, fan, '/missions');
  await expect(getButton(page, 'Check in')).toBeVisible();
  await server.sendRequest('POST', '/auth/signout', { caller: fan });
  await page.reload();
  await expect(getVisibleText(page, 'Sign in or join')).toBeVisible();
});

test("after an operator signs out, the next fan's device holds none of their data", async ({
  page,
  server,
}) => {
  const artistId = await server.createArtist();
  const operator = await server.createFan({ artistId, role: 'operator' });
  await openAppAs(page, operator, '/my');
  await getButton(page, 'Sign out').click();
  await signInWithCode(page, server, (await server.createFan({ artistId })).email);
  await openTab(page, 'My');

  await expect(getButton(page, 'Admin')).toBeHidden();
  const storedData = await page.evaluate(() => JSON.stringify(localStorage));
  for (const value of [operator.id, operator.email, operator.token]) expect(storedData).not.toContain(value);
});

test('leaving a form with unsent text asks first', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/pick-artist');
  await getButton(page, 'Request artist').click();
  await page.getByLabel('Artist name').fill('Amber Signal');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByLabel('Artist name')).toHaveValue('Amber Signal');
});

test('a Korean device shows Korean text', async ({ openDevice }) => {
  const page = await openDevice({ locale: 'ko-KR' });
  await page.goto('/');
  await expect(getButton(page, '로그인 링크 받기')).toBeVisible();
});
