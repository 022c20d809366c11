import { createFanWithPhone, readSmsCode, readUserRow } from '../support/account-settings';
import { enterCode, getButton, getVisibleText, requestSignInMail } from './support/actions';
import { attachImage } from './support/attach-image';
import { expect, openAppAs, test } from './support/fixtures';

test('a fan changes their nickname and photo', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/my');
  await getButton(page, 'Edit profile').click();
  await attachImage(page);
  await page.getByLabel('Nickname').fill('막차요정');
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, '막차요정')).toBeVisible();
  await expect(page.locator('img[src*="/media/"]:visible')).toHaveJSProperty('naturalWidth', 60);
});

test('the chosen language survives a restart and reaches the account', async ({ page, server }) => {
  const fan = await server.createFan();
  await openAppAs(page, fan, '/settings');
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect.poll(() => readUserRow(server, fan)).toMatchObject({ language: 'ko' });
  await page.reload();
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
});

test('a fan becomes anonymous', async ({ page, server }) => {
  const fan = await server.createFan();
  await openAppAs(page, fan, '/settings');
  await page.getByRole('switch', { name: 'Show me as anonymous' }).click();
  await expect.poll(() => readUserRow(server, fan)).toMatchObject({ isAnonymous: true });
});

test('a switch that fails to save says so and turns back', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/settings');
  const anonymitySwitch = page.getByRole('switch', { name: 'Show me as anonymous' });
  await anonymitySwitch.waitFor();
  await page.route('**/me/settings', (route) => route.abort());
  await anonymitySwitch.click();

  await expect(page.getByRole('status')).toContainText("We can't reach Cheerline");
  await expect(anonymitySwitch).not.toBeChecked();
});

test('a fan verifies a phone number', async ({ page, server }) => {
  await openAppAs(page, await server.createFan(), '/settings');
  await getButton(page, 'Phone number').click();
  await page.getByLabel('Mobile number').fill('01023456789');
  await getButton(page, 'Text me a code').click();
  await getButton(page, 'Verify number').waitFor();
  await enterCode(page, readSmsCode(server));
  await getButton(page, 'Verify number').click();
  await expect(getButton(page, '+82 10 2345 6789')).toBeVisible();
});

test('a fan signs in with a code sent by SMS', async ({ page, server }) => {
  const fan = await createFanWithPhone(server, { artistId: await server.createArtist() });
  await page.goto('/');
  await requestSignInMail(page, fan.email);
  await getButton(page, 'Send the code by text message').click();
  await getVisibleText(page, 'a code is on its way there').waitFor();
  await enterCode(page, readSmsCode(server));
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('without an SMS sender, the code screen offers no text message', async ({ page }) => {
  await page.route('**/features', (route) =>
    route.fulfill({ json: { sms: false, push: true, rewardedAds: true } }),
  );
  await page.goto('/');
  await Promise.all([page.waitForResponse('**/features'), requestSignInMail(page, 'fan@example.com')]);
  await expect(getButton(page, 'Send a new code')).toBeVisible();
  await expect(getButton(page, 'text message')).toBeHidden();
});

test('deletion names the balance and needs a confirmation', async ({ page, server }) => {
  const fan = await server.createFan({ points: 1250 });
  await openAppAs(page, fan, '/delete-account');
  await expect(getVisibleText(page, 'Your balance of 1,250P')).toBeVisible();
  await getButton(page, 'Delete my account').click();

  await expect(getVisibleText(page, 'Please tick this to continue.')).toBeVisible();
  expect((await readUserRow(server, fan)).deleted).toBe(false);
});
