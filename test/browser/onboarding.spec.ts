import { setRoleByEmail } from '@cheerline/server/features/profile/roles';
import { CODE_REQUEST_QUOTA } from '@cheerline/shared/rules/limits';
import { requestSignIn, signUp } from '../support/accounts';
import {
  chooseArtist,
  enterCode,
  getButton,
  getVisibleText,
  openTab,
  requestSignInMail,
  signInWithCode,
  submitArtistRequest,
  submitFill,
  submitSignUpForm,
} from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

const email = 'fan@example.com';

test('a newcomer signs up, picks an artist, checks in and fills', async ({ page, server }) => {
  const artistId = await server.createArtist('달빛정원');
  await page.goto('/');
  await signInWithCode(page, server, email);
  await submitSignUpForm(page);
  await chooseArtist(page, '달빛정원');
  await openTab(page, 'Missions');
  await getButton(page, 'Check in').click();
  await expect(getVisibleText(page, '1-day streak').first()).toBeVisible();
  await page.goto('/');
  await submitFill(page, 10);

  await expect.poll(() => server.getJson(`/gauge/${artistId}`)).toMatchObject({ filled: 10 });
});

test('the first operator lists the first artist on an empty database', async ({ page, server }) => {
  await page.goto('/');
  await signInWithCode(page, server, email);
  await submitSignUpForm(page);
  await submitArtistRequest(page, 'Amber Signal');
  await setRoleByEmail(server.db, email, 'operator');

  await page.goto('/admin');
  await getButton(page, 'Artist requests').click();
  await getButton(page, 'Amber Signal').click();
  await getButton(page, 'Approve and open round 1').click();

  await expect.poll(() => server.getJson('/artists')).toMatchObject({ items: [{ name: 'Amber Signal' }] });
});

test('a code that was already mailed signs in after the mail limit is reached', async ({ page, server }) => {
  await Promise.all(Array.from({ length: CODE_REQUEST_QUOTA.limit }, () => requestSignIn(server, email)));
  await page.goto('/');
  await signInWithCode(page, server, email);
  await expect(page.getByLabel('Nickname')).toBeVisible();
});

test('a sign-up that another device has completed returns to Welcome', async ({ page, server }) => {
  await page.goto('/');
  await signInWithCode(page, server, email);
  await page.getByLabel('Nickname').waitFor();
  await signUp(server, email);

  await submitSignUpForm(page);

  await expect(getButton(page, 'Send me a sign-in link')).toBeVisible();
});

test('a code pasted with a space signs in', async ({ page, server }) => {
  await page.goto('/');
  await requestSignInMail(page, email);
  await enterCode(page, server.readMailedCredentials(email).code.replace(/^\d{3}/, '$& '));
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Nickname')).toBeVisible();
});

test('a code typed digit by digit signs in', async ({ page, server }) => {
  await page.goto('/');
  await requestSignInMail(page, email);
  await page.getByLabel('Code', { exact: true }).first().click();
  await page.keyboard.type(server.readMailedCredentials(email).code);
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Nickname')).toBeVisible();
});

test('the link still works after a mail scanner has opened it', async ({ page, server, openDevice }) => {
  await server.sendRequest('POST', '/auth/link', { body: { email } });
  const [link] = /http\S+/.exec(server.outbox.mail[0].text);
  const scannerPage = await openDevice();
  await scannerPage.goto(link);
  await expect(getButton(scannerPage, 'Continue')).toBeVisible();

  await page.goto(link);
  await getButton(page, 'Continue').click();
  await expect(page.getByLabel('Nickname')).toBeVisible();
});

test('an unreachable server offers a retry', async ({ page }) => {
  await page.goto('/');
  await page.route('**/auth/link', (route) => route.abort(), { times: 1 });
  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send me a sign-in link').click();
  await getButton(page.getByRole('alert'), 'Try again').click();
  await expect(getVisibleText(page, 'Check your e-mail')).toBeVisible();
});

test('sign-in returns to the route that was opened signed out', async ({ page, server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await page.goto('/missions');
  await signInWithCode(page, server, fan.email);
  await expect(getButton(page, 'Check in')).toBeVisible();
});

test('search by Korean initials finds an artist beyond the first page', async ({ page, server }) => {
  for (let index = 0; index < 100; index++) await server.createArtist(`Group ${index}`);
  await server.createArtist('달빛정원');
  await openAppAs(page, await server.createFan(), '/pick-artist');
  await page.getByLabel('Search artists').fill('ㄷㅂㅈㅇ');
  await expect(getButton(page, 'Debut')).toHaveText([/달빛정원/]);
});

test('after a choice, Artist Pick shows the date of the next change', async ({ page, server }) => {
  await server.createArtist();
  await openAppAs(page, await server.createFan(), '/pick-artist');
  await chooseArtist(page, 'Mint Parade');
  await expect(getButton(page, /^Fill · /)).toBeVisible();
  await page.goto('/pick-artist');
  await expect(page.getByRole('alert')).toContainText('You can change artist again on 17 Mar');
});
