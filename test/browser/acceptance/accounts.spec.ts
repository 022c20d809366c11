import {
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
