import { randomUUID } from 'node:crypto';
import { grantPoints } from '../../dev/create-fans';
import { getButton, getVisibleText } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

const BROKEN_LINKS = {
  'an unknown route': '/no-such-screen',
  'an unknown id': `/ad/${randomUUID()}`,
  'a truncated id': '/ad/8de5bb4c',
};

for (const [cause, route] of Object.entries(BROKEN_LINKS)) {
  test(`a link with ${cause} offers the way to Home`, async ({ page, server }) => {
    await openAppAs(page, await server.createFan(), route);
    await getButton(page, 'Go to Home').click();
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });
}

test('a failed next page offers a retry at the end of the list', async ({ page, server }) => {
  const fan = await server.createFan({ points: 777 });
  while ((await server.getJson('/me/points', fan)).nextCursor === null)
    await grantPoints(server.context, [fan.id], 1);
  await page.route(/\/me\/points\?.*cursor=/, (route) => route.abort());
  await openAppAs(page, fan, '/points');
  await getVisibleText(page, '+1P').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getButton(page, 'Try again')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getVisibleText(page, '+777P')).toBeVisible();
});

test('one retry reloads every failed part of a screen', async ({ page, server }) => {
  await page.route(/\/admin\/closes/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await openAppAs(page, await server.createOperator(), '/admin/closes');
  await expect(getButton(page, 'Try again')).toHaveCount(2);

  await page.unrouteAll();
  await getButton(page, 'Try again').first().click();
  await expect(getButton(page, 'Try again')).toHaveCount(0);
});
