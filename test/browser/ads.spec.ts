import { createAnnouncedCampaign, createPendingCampaign } from '../support/campaigns';
import { getButton, getVisibleText, submitFill } from './support/actions';
import { fillAnnouncementForm } from './support/campaign-actions';
import { expect, openAppAs, test } from './support/fixtures';

/** Returns a fan whose 100P completes the gauge, on a day when two other fandoms have filled far more. */
async function createLastRankedFan(server) {
  const artistId = await server.createArtist('Kite Theory');
  await server.fillGauge(await server.createFan({ artistId, points: 999_900 }), 999_900);
  await server.advanceDays(1);
  for (const name of ['ORBIT7', 'Velvet Hour'])
    await server.fillGauge(
      await server.createFan({ artistId: await server.createArtist(name), points: 50_000 }),
      50_000,
    );
  return server.createFan({ artistId, points: 100 });
}

test('a last-ranked fandom follows its ad from the final fill to the end', async ({
  page,
  server,
  openDevice,
}) => {
  await test.step('the final fill wins the ad', async () => {
    await openAppAs(page, await createLastRankedFan(server));
    await submitFill(page, 100);
    await expect(page.getByTestId('share-card')).toContainText('3rd place');
  });

  await test.step('pending', async () => {
    await getButton(page, 'Follow this ad').click();
    await expect(getVisibleText(page, 'No. 1 in the booking queue')).toBeVisible();
    await expect(getVisibleText(page, 'Details due by 25 Mar')).toBeVisible();
  });

  await test.step('scheduled', async () => {
    const operatorPage = await openDevice();
    await openAppAs(operatorPage, await server.createOperator(), '/admin/campaigns');
    await getButton(operatorPage, 'Kite Theory').click();
    await getButton(operatorPage, 'Announce to fans').click();
    await fillAnnouncementForm(operatorPage);
    await getButton(operatorPage, 'Announce to fans').click();
    await getButton(operatorPage, 'Reschedule or edit').waitFor();

    await page.reload();
    await expect(getVisibleText(page, 'Coming soon')).toBeVisible();
    await expect(getVisibleText(page, '합정')).toBeVisible();
  });

  await test.step('running', async () => {
    await server.advanceTo('2030-03-15T00:00:00+09:00');
    await page.reload();
    await expect(getVisibleText(page, 'On screen now')).toBeVisible();
  });

  await test.step('done', async () => {
    await server.advanceTo('2030-03-21T00:00:00+09:00');
    await page.goto('/');
    await expect(getButton(page, 'Ended')).toContainText(/Hapjeong.*15 Mar – 20 Mar 2030/);
  });
});

test('Home states the rule before the first ad', async ({ page, server }) => {
  await openAppAs(page, await server.createFan({ artistId: await server.createArtist() }));
  await expect(getVisibleText(page, 'Rank never decides an ad').first()).toBeVisible();
});

test('a signed-out visitor opens the design at full size', async ({ page, server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  await page.goto(`/ad/${campaign.id}`);
  await getButton(page, 'View the design at full size').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveAttribute(
    'src',
    new RegExp(`${campaign.designUrl}$`),
  );
});

test("an ad's link has a preview with its booking and design", async ({ request, server }) => {
  const { campaign } = await createAnnouncedCampaign(server, { station: '<b>Gongdeok' });
  const html = await (await request.get(`/ad/${campaign.id}`)).text();
  expect(html).toContain('property="og:title" content="Fans of Mint Parade won a subway ad"');
  expect(html).toContain('content="Round 1: &lt;b&gt;Gongdeok, 15 Mar – 20 Mar 2030.');
  expect(html).toMatch(new RegExp(`property="og:image" content="[^"]+${campaign.designUrl}"`));
});

test('the ad list filters by fandom and by status', async ({ page, server }) => {
  const { artistId } = await createAnnouncedCampaign(server);
  await createPendingCampaign(server, 'ORBIT7');
  await page.goto(`/ads?artistId=${artistId}`);
  await expect(getButton(page, 'Round 1')).toHaveText([/Hapjeong/]);

  await page.getByRole('tab', { name: 'All fandoms' }).click();
  await page.getByRole('tab', { name: 'Queue' }).click();
  await expect(getButton(page, 'Round 1')).toHaveText([/ORBIT7/]);
});
