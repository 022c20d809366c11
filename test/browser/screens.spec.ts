import { getTranslator } from '@cheerline/shared/copy';
import { seedSampleData } from '../screens/sample-data';
import { buildScreenUrl, getExpectedText, SCREENS_BY_ROLE } from '../screens/screen-list';
import { getButton, getVisibleText } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';
import { findScreenDefects } from './support/screen-checks';

const DEVICES = [
  { language: 'en', locale: 'en-GB', viewport: { width: 390, height: 844 } },
  { language: 'ko', locale: 'ko-KR', viewport: { width: 320, height: 844 } },
];

async function openAppAsVisitor(page, { t }) {
  await page.goto('/');
  await page.getByRole('textbox').fill('visitor@example.com');
  await getButton(page, t('auth.sendLink')).click();
  await page.waitForURL('/verify');
}

/** Changes the route without reloading the bundle, and waits until the previous screen is gone. */
async function navigateInPage(page, url) {
  const previousScreen = await page.getByRole('main').elementHandle();
  await page.evaluate((nextUrl) => {
    history.replaceState(null, '', nextUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
  await previousScreen.waitForElementState('hidden');
}

async function waitUntilLoaded(page, entry, translator) {
  await getVisibleText(page.getByRole('main'), getExpectedText(entry, translator)).first().waitFor();
  await expect(page.getByRole('progressbar', { name: translator.t('common.loading') })).toHaveCount(0);
}

for (const { language, ...deviceOptions } of DEVICES) {
  test(`no screen has a defect in ${language} at width ${deviceOptions.viewport.width}`, async ({
    server,
    openDevice,
  }) => {
    test.slow();
    const translator = getTranslator(language);
    const { sessionByRole, routeParams } = await seedSampleData(server);

    for (const [role, entries] of Object.entries(SCREENS_BY_ROLE)) {
      const page = await openDevice(deviceOptions);
      if (role === 'visitor') await openAppAsVisitor(page, translator);
      else await openAppAs(page, sessionByRole[role]);

      for (const entry of entries) {
        await test.step(entry.route, async () => {
          await navigateInPage(page, buildScreenUrl(entry, routeParams));
          await waitUntilLoaded(page, entry, translator);
          expect.soft(await findScreenDefects(page, translator), entry.route).toEqual([]);
        });
      }
      await page.close();
    }
  });
}

test('the longest nickname and artist name fit My Page at width 320', async ({ page, server }) => {
  const artistName = 'The Wonderful Midnight Marching Mermaids';
  const artistId = await server.createArtist(artistName);
  await page.setViewportSize({ width: 320, height: 844 });
  await openAppAs(page, await server.createFan({ artistId, nickname: '가나다라마바사아자차카타' }), '/my');
  await getVisibleText(page, artistName).waitFor();
  expect(await findScreenDefects(page, getTranslator('en'))).toEqual([]);
});

test('the screen checks report each kind of defect', async ({ page }) => {
  await page.setContent(`<html lang="en"><title>Defects</title>
    <p>common.missing {{count}} We couldn't load this</p>
    <div dir="auto" style="width: 500px">Too wide</div><button></button>`);
  expect(await findScreenDefects(page, getTranslator('en'))).toEqual([
    'raw copy: common.missing',
    'raw copy: {{',
    'error state: common.loadFailedTitle',
    'horizontal overflow: Too wide',
    'axe button-name: <button></button>',
  ]);
});
