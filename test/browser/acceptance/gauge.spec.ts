import { getButton, getVisibleText, submitFill } from '../support/actions';
import { expect, openAppAs, test } from '../support/fixtures';

test('acceptance 5: filling 600P with 500P is rejected and shows the maximum', async ({ page, server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist(), points: 500 });
  await openAppAs(page, fan);
  await submitFill(page, 600);

  await expect(page.getByRole('alert')).toContainText('The maximum is 500P');
  expect((await server.getJson('/me', fan)).points).toBe(500);
});

test('acceptance 6: 300P at 999,900 completes the round and opens the next at 200P', async ({
  page,
  server,
}) => {
  const artistId = await server.createArtist();
  await server.fillGauge(await server.createFan({ artistId, points: 999_900 }), 999_900);
  await openAppAs(page, await server.createFan({ artistId, points: 300 }));
  await submitFill(page, 300);

  await expect(getVisibleText(page, 'Round 2 is already open with 200P')).toBeVisible();
  await expect(getVisibleText(page.getByRole('main'), 'Round 1 complete')).toBeVisible();
  await getButton(page.getByRole('main'), 'Close').click();
  await expect(getVisibleText(page, '200 / 1,000,000P')).toBeVisible();
  await expect(getVisibleText(page, 'Being booked')).toBeVisible();
  expect((await server.getJson('/campaigns')).items).toMatchObject([{ status: 'pending' }]);
  expect(await server.getJson(`/gauge/${artistId}`)).toMatchObject({ round: 2, filled: 200 });
});
