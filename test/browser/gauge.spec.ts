import { fillAsNewFan } from '../support/gauge';
import { createDefendingFan } from '../support/missions';
import { getButton, getVisibleText, submitFill } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

function getLiveBadge(page) {
  return getVisibleText(page, 'Live', { exact: true });
}

function isStreamRequest(request) {
  return request.url().endsWith('/stream');
}

async function openLiveHome(page, server) {
  const artistId = await server.createArtist();
  await openAppAs(page, await server.createFan({ artistId, points: 500 }));
  await getLiveBadge(page).waitFor();
  return artistId;
}

function setVisibilityState(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

test("a second browser sees the first one's fill", async ({ page, server, openDevice }) => {
  const watcherPage = await openDevice();
  const artistId = await openLiveHome(watcherPage, server);
  // Without refetches, only the stream can move the gauge.
  await watcherPage.route(`**/gauge/${artistId}`, (route) => route.abort());
  const fan = await server.createFan({ artistId, points: 500 });
  await openAppAs(page, fan);
  await submitFill(page, 300);

  await expect(getVisibleText(watcherPage, '999,700P to go')).toBeVisible();
  await expect(getVisibleText(watcherPage, fan.nickname)).toBeVisible();
});

test("a round that another fan completes is celebrated on a supporter's Home", async ({ page, server }) => {
  const artistId = await server.createArtist();
  await openAppAs(page, await fillAsNewFan(server, artistId, 999_900));
  await getLiveBadge(page).waitFor();
  await fillAsNewFan(server, artistId, 300);
  await expect(getVisibleText(page, 'The ad is ours')).toBeVisible();
});

test("yesterday's result appears below the Fill button", async ({ page, server }) => {
  await openAppAs(page, await createDefendingFan(server));
  const resultBox = await getVisibleText(page, "Yesterday's result").boundingBox();
  const buttonBox = await getButton(page, /^Fill · /).boundingBox();
  expect(resultBox.y).toBeGreaterThan(buttonBox.y);
});

test("a completed round's line shows the last stop without the train", async ({ page, server }) => {
  const artistId = await server.createArtist();
  await fillAsNewFan(server, artistId, 1_000_000);
  await page.goto(`/round/${artistId}/1`);
  const line = page.getByRole('progressbar', { name: 'Progress toward the subway ad' });
  await expect(line.locator('svg')).toHaveCount(1);
});

test('Home and the Fill sheet share one stream', async ({ page, server }) => {
  const requests = [];
  page.on('request', (request) => requests.push(request));
  await openLiveHome(page, server);
  await submitFill(page, 300);
  await getButton(page, 'Done').click();
  expect(requests.filter(isStreamRequest)).toHaveLength(1);
});

test('the stream closes in the background and reopens in the foreground', async ({ page, server }) => {
  await openLiveHome(page, server);
  await Promise.all([
    page.waitForEvent('requestfailed', isStreamRequest),
    setVisibilityState(page, 'hidden'),
  ]);
  await expect(getLiveBadge(page)).toBeHidden();

  await setVisibilityState(page, 'visible');
  await expect(getLiveBadge(page)).toBeVisible();
});

test('a failed stream reconnects by itself', async ({ page, server }) => {
  await page.route('**/stream', (route) => route.abort(), { times: 2 });
  const artistId = await openLiveHome(page, server);
  await fillAsNewFan(server, artistId, 300);
  await expect(getVisibleText(page, '999,700P to go')).toBeVisible();
});

test('a delayed receipt does not move the gauge backwards', async ({ page, server }) => {
  const artistId = await openLiveHome(page, server);
  const pointsToGo = getVisibleText(page.getByRole('main'), '999,000P to go');
  await page.route(`**/gauge/${artistId}`, (route) => route.abort());
  await page.route('**/gauge/fill', async (route) => {
    const response = await route.fetch();
    await fillAsNewFan(server, artistId, 700);
    await pointsToGo.waitFor();
    await route.fulfill({ response });
  });
  await submitFill(page, 300);

  await getButton(page, 'Done').click();
  await expect(pointsToGo).toBeVisible();
});

test('Home estimates the finish only when there are recent points', async ({ page, server }) => {
  const artistId = await openLiveHome(page, server);
  await expect(getVisibleText(page, 'at this pace')).toBeHidden();

  await fillAsNewFan(server, artistId, 200_000);
  await page.reload();
  await expect(getVisibleText(page, 'about 4 days at this pace')).toBeVisible();
});

test('Home announces a coming target change with its reason', async ({ page, server }) => {
  const artistId = await server.createArtist();
  await server.sendRequest('PUT', '/admin/gauge-target', {
    caller: await server.createOperator(),
    body: { target: 800_000, reason: 'Boards cost less in spring.' },
  });
  await openAppAs(page, await server.createFan({ artistId }));
  await expect(getVisibleText(page, 'From round 2 the target is 800,000P')).toContainText(
    'Boards cost less in spring.',
  );
});

test("a hidden artist's Home gives the reason and offers no fill", async ({ page, server }) => {
  const artistId = await server.createArtist();
  const fan = await server.createFan({ artistId, points: 500 });
  await server.sendRequest('PUT', `/admin/artists/${artistId}/status`, {
    caller: await server.createOperator(),
    body: { status: 'hidden', reason: 'A rights request is under review.' },
  });
  await openAppAs(page, fan);

  await expect(getVisibleText(page, 'A rights request is under review.')).toBeVisible();
  await expect(getButton(page, /^Fill · /)).toBeHidden();
});
