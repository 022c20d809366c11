import { readUserRow, setArtist } from '../support/account-settings';
import { announceCampaign, createPendingCampaign } from '../support/campaigns';
import { notifyFan } from '../support/notifications';
import { createNotice, sendInquiry } from '../support/support-desk';
import { getButton, getVisibleText, openTab, signInWithCode } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

const getPushSwitch = (page) => page.getByRole('switch', { name: 'Push notifications' });
const emitPush = (page, event) => page.evaluate((pushEvent) => globalThis.emitDevPush(pushEvent), event);
const denyPermission = (page) => page.evaluate(() => localStorage.setItem('dev.pushPermission', 'denied'));

function expectPushToken(server, fan, pushToken) {
  return expect.poll(() => readUserRow(server, fan)).toMatchObject({ pushToken });
}

async function enablePushes(page, server, fan) {
  await openAppAs(page, fan, '/settings');
  await getPushSwitch(page).click();
  await expectPushToken(server, fan, expect.any(String));
}

async function publishNotice(server) {
  const { body: notice } = await createNotice(server, await server.createOperator());
  await expect.poll(() => server.db.selectFrom('inboxItems').select('userId').execute()).not.toEqual([]);
  return `/notices/${notice.id}`;
}

test('the permission is not requested before the switch is turned on', async ({ page, server }) => {
  const registration = page.waitForRequest('**/me/push-token');
  await openAppAs(page, await server.createFan(), '/settings');
  expect((await registration).postDataJSON()).toEqual({ token: null });
  await expect(getPushSwitch(page)).not.toBeChecked();
});

test('turning the switch off opts the account out', async ({ page, server }) => {
  const fan = await server.createFan();
  await enablePushes(page, server, fan);
  await getPushSwitch(page).click();
  await expect.poll(() => readUserRow(server, fan)).toMatchObject({ isPushEnabled: false });
});

test('a denied permission leaves the switch off and links to the settings', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/settings');
  await denyPermission(page);
  await getPushSwitch(page).click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getPushSwitch(page)).not.toBeChecked();
});

test('a permission revoked in the background removes the token on return', async ({ page, server }) => {
  const fan = await server.createFan();
  await enablePushes(page, server, fan);
  await denyPermission(page);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await expectPushToken(server, fan, null);
});

test('a received push updates the unread count', async ({ page, server }) => {
  const initialCount = page.waitForResponse('**/me/inbox/unread');
  await openAppAs(page, await server.createFan(), '/my');
  await initialCount;
  await emitPush(page, { link: await publishNotice(server), isTapped: false });
  await expect(getButton(page, 'Inbox, 1 unread')).toBeVisible();
});

test('opening the inbox clears the unread count', async ({ page, server }) => {
  const fan = await server.createFan();
  await publishNotice(server);
  await openAppAs(page, fan);
  await getButton(page, 'Inbox, 1 unread').click();
  await expect(getButton(page, 'Maintenance')).toContainText('New');
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Inbox$/)).toBeVisible();
});

test('an ad announcement in the inbox opens the ad', async ({ page, server }) => {
  const { artistId, operator, campaign } = await createPendingCampaign(server);
  // A fan who joins after the win sees no celebration.
  const fan = await server.createFan();
  await setArtist(server, fan, artistId);
  await announceCampaign(server, operator, campaign.id);
  await expect.poll(async () => JSON.stringify(await server.getJson('/me/inbox', fan))).toContain('Hapjeong');

  await openAppAs(page, fan, '/inbox');
  await getButton(page, 'Hapjeong').click();
  await expect(page).toHaveURL(`/ad/${campaign.id}`);
});

test('a tapped push opens its link', async ({ page, server }) => {
  await openAppAs(page, await server.createFan());
  await getButton(page, 'Inbox').waitFor();
  await emitPush(page, { link: await publishNotice(server), isTapped: true });
  await expect(getVisibleText(page, 'Tonight at 03:00.')).toBeVisible();
});

test('a push tapped while signed out opens after sign-in', async ({ page, server }) => {
  const fan = await server.createFan();
  await page.goto('/');
  await page.getByLabel('E-mail').waitFor();
  await emitPush(page, { link: await publishNotice(server), isTapped: true });
  await signInWithCode(page, server, fan.email);
  await expect(getVisibleText(page, 'Tonight at 03:00.')).toBeVisible();
});

test("after an operator signs out, an offline fan on that phone has none of the operator's data or pushes", async ({
  page,
  context,
  server,
}) => {
  const operator = await server.createOperator();
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await sendInquiry(server, await server.createFan(), { body: 'Confidential inquiry' });
  await sendInquiry(server, operator, { body: 'Confidential note' });
  await enablePushes(page, server, operator);
  await page.goto('/inquiries');
  await getButton(page, 'Confidential note').waitFor();
  await page.goto('/admin/inquiries');
  await getButton(page, 'Confidential inquiry').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Operator log').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();

  await signInWithCode(page, server, fan.email);
  await expectPushToken(server, fan, expect.any(String));
  await openTab(page, 'My');
  await context.setOffline(true);
  await notifyFan(server, operator);
  await notifyFan(server, fan);

  await expect.poll(() => server.outbox.push).toMatchObject([{ userId: fan.id }]);
  await expect(getVisibleText(page, fan.nickname)).toBeVisible();
  await expect(getButton(page, 'Admin')).toBeHidden();
  const deviceData = await page.evaluate(() => JSON.stringify(localStorage) + document.body.textContent);
  for (const text of ['Confidential', operator.nickname]) expect(deviceData).not.toContain(text);
});
