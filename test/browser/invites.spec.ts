import {
  getButton,
  getVisibleText,
  requestSignInMail,
  signInWithCode,
  submitSignUpForm,
} from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

for (const location of ['tab', 'device']) {
  test(`an invite counts when the mailed link opens in another ${location}`, async ({
    page,
    context,
    server,
    openDevice,
  }) => {
    const inviter = await server.createFan({ artistId: await server.createArtist() });
    await page.goto(`/invite/${(await server.getJson('/me', inviter)).inviteCode}`);
    await expect(getVisibleText(page, 'Cheer for Mint Parade together')).toBeVisible();
    await getButton(page, 'Get on board').click();
    await requestSignInMail(page, 'friend@example.com');

    const linkPage = location === 'tab' ? await context.newPage() : await openDevice();
    await linkPage.goto(/http\S+/.exec(server.outbox.mail[0].text)[0]);
    await getButton(linkPage, 'Continue').click();
    await submitSignUpForm(linkPage);
    await getButton(linkPage, 'Start cheering').click();

    await expect.poll(() => server.getJson('/me/invites', inviter)).toEqual({ inviteCount: 1 });
  });
}

test('sharing in a browser copies the invite link', async ({ page, context, server, baseURL }) => {
  const fan = await server.createFan();
  const { inviteCode } = await server.getJson('/me', fan);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAppAs(page, fan, '/my');
  await getButton(page, 'Invite friends').click();
  await getButton(page, 'Share my link').click();

  await expect(page.getByRole('status')).toHaveText('Link copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${baseURL}/invite/${inviteCode}`);
});

test('a malformed invite link says so and does not block sign-in', async ({ page, server }) => {
  await page.goto(`/invite/${'X'.repeat(50)}`);
  await expect(page.getByRole('alert')).toContainText('old or mistyped');
  await getButton(page, 'Get on board').click();
  await signInWithCode(page, server, 'friend@example.com');
  await expect(page.getByLabel('Nickname')).toBeVisible();
});
