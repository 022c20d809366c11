import {
  chooseArtist,
  getButton,
  getVisibleText,
  openTab,
  signInWithCode,
  submitArtistRequest,
  submitSignUpForm,
} from '../support/actions';
import { expect, openAppAs, test } from '../support/fixtures';

test('acceptance 1: sign-up is blocked at age 13', async ({ page, server }) => {
  await page.goto('/');
  await signInWithCode(page, server, 'young@example.com');
  await submitSignUpForm(page, { birthDate: '2017-01-01' });

  await expect(page.getByRole('alert')).toHaveText('You must be 14 or older to join Cheerline.');
  expect(await server.db.selectFrom('users').select('id').execute()).toEqual([]);
});

test('acceptance 9: a fan who deletes their account and rejoins is no new fan', async ({ page, server }) => {
  const artistId = await server.createArtist();
  async function joinFandom(email) {
    await signInWithCode(page, server, email);
    await submitSignUpForm(page);
    await chooseArtist(page, 'Mint Parade');
    await openTab(page, 'My');
  }
  await page.goto('/');
  await joinFandom('fan@example.com');
  expect((await server.getJson(`/gauge/${artistId}`)).newFansToday).toBe(1);

  await getButton(page, 'Delete account').click();
  await page.getByRole('checkbox').check();
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('status')).toHaveText('Your account has been deleted.');

  await joinFandom('fan@example.com');
  expect((await server.getJson(`/gauge/${artistId}`)).newFansToday).toBe(1);
});

test('acceptance 12: an approved request lists the artist and sends a push', async ({
  page,
  server,
  openDevice,
}) => {
  const fan = await server.createFan();
  await openAppAs(page, fan, '/pick-artist');
  await submitArtistRequest(page, 'Amber Signal');

  const operatorPage = await openDevice();
  await openAppAs(operatorPage, await server.createOperator());
  await openTab(operatorPage, 'My');
  await getButton(operatorPage, 'Admin').click();
  await getButton(operatorPage, 'Artist requests').click();
  await getButton(operatorPage, 'Amber Signal').click();
  await getButton(operatorPage, 'Approve and open round 1').click();
  await expect(getVisibleText(operatorPage, 'No requests waiting')).toBeVisible();

  await expect
    .poll(() => server.outbox.push)
    .toMatchObject([{ userId: fan.id, title: 'Amber Signal is on Cheerline' }]);
  await page.goto('/pick-artist');
  await expect(getButton(page, 'Amber Signal')).toBeVisible();
});
