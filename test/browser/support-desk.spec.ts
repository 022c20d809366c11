import { createNotice, sendInquiry } from '../support/support-desk';
import { getButton, getVisibleText } from './support/actions';
import { attachImage } from './support/attach-image';
import { expect, openAppAs, test } from './support/fixtures';

test('a fan sends an inquiry with three images', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/inquiries');
  await getButton(page, 'New inquiry').click();
  await page.getByLabel('Your message').fill('My stamp is missing.');
  for (let index = 0; index < 3; index++) await attachImage(page);
  await expect(getButton(page, 'Choose photo')).toBeHidden();
  await getButton(page, 'Send inquiry').click();

  await getButton(page, 'My stamp is missing.').click();
  await expect(page.getByAltText('Attached image 3')).toHaveJSProperty('naturalWidth', 60);
});

test('retrying after a lost response sends the inquiry once', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/inquiries/new');
  await page.getByLabel('Your message').fill('My stamp is missing.');
  await attachImage(page);
  await page.route('**/inquiries', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Send inquiry').click();
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'My stamp is missing.')).toHaveCount(1);
});

test("an operator's reply reaches the fan through the inbox", async ({ page, server, openDevice }) => {
  const fan = await server.createFan();
  await sendInquiry(server, fan);
  const operatorPage = await openDevice();
  await openAppAs(operatorPage, await server.createOperator(), '/admin');
  await getButton(operatorPage, /^Inquiries.* 1$/).click();
  await getButton(operatorPage, 'Where are my points?').click();
  await operatorPage.getByLabel('Your reply').fill('They are in your gauge.');
  await getButton(operatorPage, 'Send reply').click();
  await expect(getVisibleText(operatorPage, 'No inquiries waiting')).toBeVisible();

  await expect.poll(() => server.getJson('/me/inbox/unread', fan)).toEqual({ unreadCount: 1 });
  await openAppAs(page, fan, '/inbox');
  await getButton(page, 'We answered your inquiry').click();
  await expect(getVisibleText(page, 'They are in your gauge.')).toBeVisible();
});

test('an operator publishes a notice that fans can read', async ({ page, server, openDevice }) => {
  const operatorPage = await openDevice();
  await openAppAs(operatorPage, await server.createOperator(), '/admin/notices');
  await getButton(operatorPage, 'New notice').click();
  await operatorPage.getByLabel('Title').fill('<b>Maintenance</b>');
  await operatorPage.getByLabel('Text').fill('Tonight at 03:00.');
  await getButton(operatorPage, 'Publish notice').click();
  await getButton(operatorPage, 'Maintenance').waitFor();

  await openAppAs(page, await server.createFan(), '/my');
  await getButton(page, 'Notices').click();
  await getButton(page, '<b>Maintenance</b>').click();
  await expect(getVisibleText(page, 'Tonight at 03:00.')).toBeVisible();
});

test("a notice is dated in the fan's time zone", async ({ server, openDevice }) => {
  const operator = await server.createOperator();
  const notice = (await createNotice(server, operator)).body;
  await server.sendRequest('PUT', `/admin/notices/${notice.id}`, {
    caller: operator,
    body: { ...notice, title: 'Moved' },
  });
  // It is 10 March in KST.
  const page = await openDevice({ timezoneId: 'America/Los_Angeles' });
  await openAppAs(page, await server.createFan(), `/notices/${notice.id}`);
  await expect(getVisibleText(page, 'Mar 2030')).toHaveText(['9 Mar 2030', 'Edited 9 Mar 2030']);
});

test('an operator edits a notice twice in a row', async ({ page, server }) => {
  const operator = await server.createOperator();
  await createNotice(server, operator);
  await openAppAs(page, operator, '/admin/notices');
  for (const title of ['Maintenance moved', 'Maintenance cancelled']) {
    await getButton(page, 'Maintenance').click();
    await page.getByLabel('Title').fill(title);
    await getButton(page, 'Save').click();
    await expect(getButton(page, title)).toBeVisible();
  }
});

test('the admin front page warns of a late daily close', async ({ page, server }) => {
  await server.createArtist();
  const operator = await server.createOperator();
  await server.db.transaction().execute(async (trx) => {
    // The artist lock keeps the running worker from closing the day.
    await trx.selectFrom('artists').select('id').forNoKeyUpdate().execute();
    server.clock.setTime(new Date('2030-03-10T16:00:00Z'));
    await openAppAs(page, operator, '/admin');
    await expect(page.getByRole('alert')).toContainText('The daily close of 10 Mar 2030 is late');
  });
});
