import { addReports, createBoard, listPhotoIds, suspendAccount } from '../support/board';
import { getButton, getVisibleText, openTab } from './support/actions';
import { confirmDialog } from './support/board-actions';
import { expect, openAppAs, test } from './support/fixtures';

async function submitDecision(page, label) {
  await getButton(page, label).click();
  await confirmDialog(page, label);
}

async function openAccount(page, server, search, account) {
  await openAppAs(page, await server.createOperator(), '/admin/accounts');
  await page.getByLabel('Find an account').pressSequentially(search);
  await getButton(page, account.nickname).click();
}

test('an operator hides a reported photo and restores it', async ({ page, server }) => {
  const { viewer, photo } = await createBoard(server);
  await addReports(server, photo, 2);
  await openAppAs(page, await server.createOperator(), '/admin/reports');
  await submitDecision(page, 'Hide photo');
  await expect(getVisibleText(page, 'No reports waiting')).toBeVisible();
  expect(await listPhotoIds(server, viewer)).toEqual([]);

  await openTab(page, 'Hidden');
  await submitDecision(page, 'Restore photo');
  await expect(getVisibleText(page, 'No hidden photos')).toBeVisible();
  expect(await listPhotoIds(server, viewer)).toEqual([photo.id]);
});

test('an operator sees an automatically hidden photo and dismisses its reports', async ({ page, server }) => {
  const { viewer, photo } = await createBoard(server, { caption: 'Encore' });
  await addReports(server, photo, 5);
  await openAppAs(page, await server.createOperator(), '/admin/reports');
  await expect(getVisibleText(page, 'Copyright · 5')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Encore' })).toHaveJSProperty('naturalWidth', 60);

  await submitDecision(page, 'Dismiss reports');
  await expect(getVisibleText(page, 'No reports waiting')).toBeVisible();
  expect(await listPhotoIds(server, viewer)).toEqual([photo.id]);
});

test('a suspended fan sees the reason on Home until the account is restored', async ({
  page,
  server,
  openDevice,
}) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await openAccount(page, server, fan.email, fan);
  await page.getByLabel('Reason').fill('Ticket resale');
  await getButton(page, 'Suspend account').click();
  await expect(getButton(page, 'Restore account')).toBeVisible();

  const fanPage = await openDevice();
  await openAppAs(fanPage, fan);
  await expect(getVisibleText(fanPage, 'Reason: Ticket resale')).toBeVisible();

  await getButton(page, 'Restore account').click();
  await expect(getButton(page, 'Suspend account')).toBeVisible();
  expect((await server.getJson('/me', fan)).suspensionReason).toBeNull();
});

test('an operator finds an account by nickname and resets the nickname', async ({ page, server }) => {
  await openAccount(page, server, 'mint', await server.createFan({ nickname: 'MintEnt' }));
  await openTab(page, 'Nickname');
  await page.getByLabel('Reason').fill('It poses as an agency.');
  await getButton(page, 'Reset nickname').click();
  await expect(getVisibleText(page, /^fan\d{9}$/)).toBeVisible();
});

test('a suspended fan gets the reason instead of the upload form', async ({ page, server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await suspendAccount(server, fan, 'Ticket resale');
  await openAppAs(page, fan, '/upload');
  await expect(getVisibleText(page, 'Reason: Ticket resale')).toBeVisible();
  await expect(getButton(page, 'Post photo')).toBeHidden();
});

test('the deletion screen tells a suspended fan that the suspension continues', async ({ page, server }) => {
  const fan = await server.createFan();
  await suspendAccount(server, fan);
  await openAppAs(page, fan, '/delete-account');
  await expect(getVisibleText(page, 'the new account is suspended too')).toBeVisible();
});
