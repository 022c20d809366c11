import { createBoard, listPhotoIds } from '../support/board';
import { createAnnouncedCampaign } from '../support/campaigns';
import { REQUESTER_EMAIL } from '../support/rights';
import { chooseArtist, enterCode, getButton, getVisibleText, openTab } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

async function fillRightsForm(page) {
  await page.getByRole('radio', { name: 'The agency' }).check();
  await page.getByLabel('Name or company').fill('Harbour Agency');
  await page.getByRole('radio', { name: 'Removal' }).check();
  await page.getByLabel('Why?').fill('We did not agree to this.');
  await page.getByLabel('E-mail').fill(REQUESTER_EMAIL);
  await getButton(page, 'Send me a code').click();
  await page.getByRole('heading', { name: 'Check your e-mail' }).waitFor();
}

/** Submits the open rights form, and returns the reference that it shows. */
async function submitRightsRequest(page, server) {
  await fillRightsForm(page);
  await enterCode(page, server.readMailedCredentials(REQUESTER_EMAIL).code);
  await getButton(page, 'Send request').click();
  return getVisibleText(page, /^RR-/).innerText();
}

async function openDecisionForm(page, server, reference, outcomeLabel) {
  await openAppAs(page, await server.createOperator(), '/admin');
  await getButton(page, 'Rights requests').click();
  await getButton(page, reference).click();
  await page.getByRole('radio', { name: outcomeLabel }).check();
}

async function submitDecision(page, reason) {
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await getButton(page, 'Apply and send decision').click();
  await getVisibleText(page, 'No requests waiting').waitFor();
}

test('a signed-out request hides an artist, its fan moves on, and a restore brings the gauge back', async ({
  page,
  server,
  openDevice,
}) => {
  const reason = 'The artist asked not to be listed.';
  const artistId = await server.createArtist();
  await server.createArtist('ORBIT7');
  const fan = { ...(await server.createFan({ points: 643_550 })), artistId };
  await server.sendRequest('PUT', '/me/artist', { caller: fan, body: { artistId } });
  await server.fillGauge(fan, 642_300);
  const [fanPage, operatorPage] = [await openDevice(), await openDevice()];
  await openAppAs(fanPage, fan);
  await getVisibleText(fanPage, '64.2%').waitFor();

  await test.step('the operator hides the artist, and the requester gets the decision', async () => {
    await page.goto(`/artist/${artistId}`);
    await getButton(page, 'For artists, agencies and photographers').click();
    const reference = await submitRightsRequest(page, server);
    await openDecisionForm(operatorPage, server, reference, 'Hide the artist');
    await expect(getVisibleText(operatorPage, 'Anyone can read this')).toBeVisible();
    await submitDecision(operatorPage, reason);
    await expect
      .poll(() => server.outbox.mail.at(-1).text)
      .toContain(`${reference}\nDecision: Artist hidden\nReason: ${reason}`);
  });

  await test.step('the fan sees why, and moves on with every point', async () => {
    await expect(getVisibleText(fanPage, `Reason: ${reason}`, { exact: true })).toBeVisible();
    await getButton(fanPage, 'Choose another artist').click();
    await chooseArtist(fanPage, 'ORBIT7');
    await expect(getButton(fanPage, 'Fill · you have 1,250P')).toBeVisible();
  });

  await test.step('the public log has the decision', async () => {
    await page.goto('/independence');
    await expect(getVisibleText(page, '1 of 1 answered')).toBeVisible();
    await getButton(page, 'Decision log').click();
    await expect(getButton(page, 'Mint Parade was hidden')).toContainText(reason);
  });

  await test.step('a restore brings the gauge back whole', async () => {
    await operatorPage.goto('/admin/artists');
    await openTab(operatorPage, 'Hidden');
    await getButton(operatorPage, reason).click();
    await operatorPage.getByLabel('Public reason').fill('The objection was withdrawn.');
    await getButton(operatorPage, 'Restore the artist').click();
    await getVisibleText(operatorPage, 'No artist is hidden').waitFor();
    await page.goto(`/artist/${artistId}`);
    await expect(getVisibleText(page, '642,300 / 1,000,000P')).toBeVisible();
  });
});

test('an ad design is withdrawn at a request that starts from Independence', async ({ page, server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  await page.goto('/independence');
  await getButton(page, 'For artists, agencies and photographers').click();
  await openTab(page, 'Ad design');
  await getButton(page, 'Mint Parade').click();
  await getButton(page, 'Hapjeong').click();
  await openDecisionForm(page, server, await submitRightsRequest(page, server), 'Withdraw the design');
  await expect(page.getByRole('img', { name: 'Ad design, round 1' })).toBeVisible();
  await submitDecision(page, 'The artwork was not licensed.');
  expect(await server.getJson(`/campaigns/${campaign.id}`)).toMatchObject({
    status: 'pending',
    designUrl: null,
  });
});

test('the operator finds and removes a photo that a signed-out requester described', async ({
  page,
  server,
}) => {
  const { viewer } = await createBoard(server, { caption: 'Encore' });
  await page.goto('/rights-request');
  await openTab(page, 'Photo');
  await getButton(page, 'Mint Parade').click();
  await openDecisionForm(page, server, await submitRightsRequest(page, server), 'Remove the photo');
  await page.getByRole('radio', { name: 'Encore' }).check();
  await submitDecision(page, 'The photo is yours.');
  expect(await listPhotoIds(server, viewer)).toEqual([]);
});

test('a request can be edited after its code was sent', async ({ page, server }) => {
  await page.goto(`/rights-request?subjectType=artist&subjectId=${await server.createArtist()}`);
  await fillRightsForm(page);
  await getButton(page, 'Edit my request').click();
  await expect(page.getByLabel('Why?')).toHaveValue('We did not agree to this.');
});

test('leaving an unconfirmed request asks first', async ({ page, server }) => {
  await server.createArtist();
  await page.goto('/rights-request');
  await getButton(page, 'Mint Parade').click();
  await fillRightsForm(page);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog', { name: 'Discard what you entered?' })).toBeVisible();
});

test("a correction of an artist's aliases appears in the operator log", async ({ page, server }) => {
  await server.createArtist();
  await openAppAs(page, await server.createOperator(), '/admin/artists');
  await getButton(page, 'Mint Parade').click();
  await page.getByLabel('Other names').fill('민트퍼레이드');
  await page.getByLabel('Public reason').fill('Added the Korean name.');
  await getButton(page, 'Correct the details').click();
  await getVisibleText(page, 'Saved.').waitFor();
  await page.goto('/admin/log');
  await expect(getVisibleText(page, 'The details of Mint Parade were corrected')).toBeVisible();
});
