import {
  announceCampaign,
  createAnnouncedCampaign,
  createPendingCampaign,
  setGaugeTarget,
} from '../support/campaigns';
import { START_DAY } from '../support/test-server';
import { getButton, getVisibleText } from './support/actions';
import { attachImage } from './support/attach-image';
import { fillAnnouncementForm, getTextbox } from './support/campaign-actions';
import { expect, openAppAs, test } from './support/fixtures';

async function openFilledForm(page, server) {
  const { operator, campaign } = await createPendingCampaign(server);
  await openAppAs(page, operator, `/admin/campaigns/${campaign.id}/details`);
  await fillAnnouncementForm(page);
  return campaign;
}

test('the desk marks an overdue ad', async ({ page, server }) => {
  const { operator } = await createPendingCampaign(server);
  await server.advanceDays(15);
  await openAppAs(page, operator, '/admin/campaigns');
  await expect(getButton(page, 'Overdue')).toContainText('Details were due 24 Mar');
});

test('a start before the win is refused beside its field', async ({ page, server }) => {
  await openFilledForm(page, server);
  await getTextbox(page, 'First day').fill('2030.3.1');
  await getButton(page, 'Announce to fans').click();
  await expect(page.getByRole('alert').first()).toHaveText(
    "The ad can't start before it was won on 10 Mar 2030.",
  );
});

test('a failed upload keeps the form for a retry', async ({ page, server }) => {
  const campaign = await openFilledForm(page, server);
  await page.route(/\/media\?/, (route) => route.abort(), { times: 1 });
  await getButton(page, 'Announce to fans').click();
  await getButton(page, 'Try again').click();

  await getVisibleText(page, 'Announced.').waitFor();
  expect(await server.getJson(`/campaigns/${campaign.id}`)).toMatchObject({
    station: 'Hapjeong',
    location: 'CM board, transfer passage',
    designUrl: expect.stringMatching(/^\/media\//),
  });
});

test("an operator is shown another operator's edit instead of overwriting it", async ({ page, server }) => {
  const campaign = await openFilledForm(page, server);
  await announceCampaign(server, await server.createOperator(), campaign.id, { station: 'Jamsil' });
  await getButton(page, 'Announce to fans').click();

  await expect(getVisibleText(page, 'Booked at Jamsil')).toBeVisible();
  await expect(getTextbox(page, 'Station')).toHaveValue('Hapjeong');
  expect((await server.getJson(`/campaigns/${campaign.id}`)).station).toBe('Jamsil');
});

test('a reschedule publishes its reason', async ({ page, server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server, { location: 'Exit 3' });
  await openAppAs(page, operator, `/admin/campaigns/${campaign.id}`);
  await getButton(page, 'Reschedule or edit').click();
  await getTextbox(page, 'Last day').fill('2030-03-22');
  await page.getByRole('checkbox', { name: 'fan ad' }).check();
  await getTextbox(page, 'Public reason').fill('The board was under repair.');
  await getButton(page, 'Save changes').click();

  await getButton(page, 'Open the public page').click();
  await expect(getVisibleText(page, 'Dates moved to 15 Mar – 22 Mar 2030')).toContainText(
    'The board was under repair.',
  );
});

test('a pulled ad returns to the queue', async ({ page, server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server);
  await openAppAs(page, operator, `/admin/campaigns/${campaign.id}`);
  await getButton(page, 'Return to the queue').click();
  await getTextbox(page, 'Public reason').fill('The station refused the ad.');
  await getButton(page, 'Return and tell fans').click();
  await expect(getVisibleText(page, 'No. 1 in the booking queue')).toBeVisible();
});

test("a station photo appears on the ad's page", async ({ page, server }) => {
  const { operator, campaign } = await createAnnouncedCampaign(server, { startDate: START_DAY });
  await openAppAs(page, operator, `/admin/campaigns/${campaign.id}`);
  await getButton(page, 'Photos from the station').click();
  await attachImage(page);
  await getButton(page, 'Publish photos').click();

  await getButton(page, 'Open the public page').click();
  await expect(getButton(page, 'Station photo 1')).toBeVisible();
});

test("a fan sees an artist's coming target with its reason", async ({ page, server, openDevice }) => {
  const artistId = await server.createArtist();
  await openAppAs(page, await server.createOperator(), '/admin/targets');
  await getButton(page, 'Add artist').click();
  await getButton(page, 'Mint Parade').click();
  await getTextbox(page, 'New target').fill('500,000');
  await getTextbox(page, 'Public reason').fill('Smaller boards cost less.');
  await getButton(page, 'Save for future rounds').click();
  await getButton(page, 'Mint Parade · 500,000P').waitFor();

  const fanPage = await openDevice();
  await openAppAs(fanPage, await server.createFan({ artistId }));
  await expect(getVisibleText(fanPage, 'Smaller boards cost less.')).toContainText('500,000P');
});

test('an operator returns an artist to the default target', async ({ page, server }) => {
  await setGaugeTarget(server, { artistId: await server.createArtist(), target: 500_000 });
  await openAppAs(page, await server.createOperator(), '/admin/targets');
  await getButton(page, 'Mint Parade').click();
  await page.getByRole('checkbox', { name: 'Return to the default' }).check();
  await getTextbox(page, 'Public reason').fill('The trial has ended.');
  await getButton(page, 'Save for future rounds').click();
  await expect(getVisibleText(page, 'One target for everyone')).toBeVisible();
});
