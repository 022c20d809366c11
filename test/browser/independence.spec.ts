import { catalog } from '@cheerline/shared/copy/catalog';
import { TERMS_VERSION } from '@cheerline/shared/rules/accounts';
import { createPendingCampaign, setGaugeTarget } from '../support/campaigns';
import { claimMission } from '../support/missions';
import { getButton, getVisibleText, signInWithCode, submitSignUpForm } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

const statement = catalog.common.independenceStatement.en;

async function openAppWithOutdatedTerms(page, server) {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  await server.db
    .updateTable('users')
    .set({ termsVersion: TERMS_VERSION - 1 })
    .execute();
  await openAppAs(page, fan);
  return { fan, gate: page.getByRole('dialog', { name: 'Our terms have changed' }) };
}

test('the statement is on Welcome, an ad page, Artist Pick and Home', async ({ page, server }) => {
  const { campaign } = await createPendingCampaign(server);
  for (const route of ['/welcome', `/ad/${campaign.id}`]) {
    await page.goto(route);
    await expect(getButton(page, statement)).toBeVisible();
  }
  const fan = await server.createFan({ artistId: await server.createArtist('ORBIT7') });
  for (const route of ['/pick-artist', '/']) {
    await openAppAs(page, fan, route);
    await expect(getButton(page, statement)).toBeVisible();
  }
});

test('the statement is inside the captured part of a shared card', async ({ page, server }) => {
  const fan = await server.createFan();
  await claimMission(server, fan, 'fortune');
  await openAppAs(page, fan, '/mission/fortune');
  await expect(page.getByTestId('share-card')).toContainText(statement);
});

test("a signed-out visitor reads the server's numbers in the policy", async ({ page, server }) => {
  await setGaugeTarget(server, { target: 750_000 });
  await page.goto('/welcome');
  await getButton(page, statement).click();
  await getButton(page, 'Operating policy').click();
  await expect(getVisibleText(page, 'The standard target is 750,000P')).toBeVisible();
  await expect(getVisibleText(page, server.context.settings.operatorContact)).toBeVisible();
});

test('reading the privacy notice during sign-up keeps the form', async ({ page, server }) => {
  await page.goto('/');
  await signInWithCode(page, server, 'new@example.com');
  await page.getByLabel('Nickname').fill('newcomer');
  await getButton(page, 'Privacy notice').click();
  await expect(getVisibleText(page, 'a keyed hash of your e-mail address')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Nickname')).toHaveValue('newcomer');
});

test("sign-up says why an artist's name is refused as a nickname", async ({ page, server }) => {
  await server.createArtist();
  await page.goto('/');
  await signInWithCode(page, server, 'new@example.com');
  await submitSignUpForm(page, { nickname: 'mint parade' });
  await expect(page.getByRole('alert')).toContainText('nobody here may pose as an artist');
});

test('a fan reads and accepts a new terms version', async ({ page, server }) => {
  const { fan, gate } = await openAppWithOutdatedTerms(page, server);
  await getButton(gate, 'Terms').click();
  await expect(getVisibleText(page, 'Fair play')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(gate, 'Accept and continue').click();
  await expect(gate).toBeHidden();
  expect((await server.getJson('/me', fan)).termsVersion).toBe(TERMS_VERSION);
});

test('a fan can sign out instead of accepting new terms', async ({ page, server }) => {
  const { gate } = await openAppWithOutdatedTerms(page, server);
  await getButton(gate, 'Sign out').click();
  await expect(page.getByRole('heading', { name: 'Sign in or join' })).toBeVisible();
});

test('only account deletion is reachable before accepting new terms', async ({ page, server }) => {
  const { gate } = await openAppWithOutdatedTerms(page, server);
  await getButton(gate, 'Delete my account instead').click();
  await expect(page).toHaveURL('/delete-account');
  await expect(gate).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(gate).toBeVisible();
});
