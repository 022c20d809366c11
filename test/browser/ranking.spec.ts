import { sql } from 'kysely';
import { createFandoms, fillAmounts, fillAndCloseDays, publishMinimum } from '../support/ranking';
import { getButton, getVisibleText, openTab } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

/** Returns a fan with `balance` whose fandom was 2nd yesterday and is 400P short of 1st today. */
async function createTrailingFan(server, balance) {
  const fans = await createFandoms(server, 2);
  await fillAndCloseDays(server, fans, [200, 100]);
  await fillAmounts(server, fans, [500, 100]);
  return server.createFan({ artistId: fans[1].artistId, points: balance });
}

/** Returns the fans of two fandoms that swapped ranks yesterday. */
async function createSwappedFandoms(server) {
  const [fallenFan, risenFan] = await createFandoms(server, 2);
  await fillAndCloseDays(server, [fallenFan, risenFan], [200, 100], [100, 200]);
  return { fallenFan, risenFan };
}

/** Makes every close fail, including the worker's, until the returned function is called. */
async function blockCloses({ db }) {
  await sql`alter table closed_days add constraint injected_failure check (false) not valid`.execute(db);
  return () => sql`alter table closed_days drop constraint injected_failure`.execute(db);
}

/** Returns the fans of `count` fandoms in today's rank order. The last fandom has 1,000P. */
async function createRankedFandoms(server, count) {
  const fans = await createFandoms(server, count);
  await Promise.all(fans.map((fan, index) => server.fillGauge(fan, 1000 * (count - index))));
  return fans;
}

async function scrollToOwnRow(page) {
  const pinnedRow = page.getByTestId('pinned-row');
  await pinnedRow.waitFor();
  await getButton(page, 'ORBIT7').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await pinnedRow.count()).toBe(0);
  }).toPass();
}

function getFillSheet(page) {
  return page.getByRole('dialog', { name: 'Fill' });
}

test('filling the amount that the bonus card names puts the bonus on course', async ({ page, server }) => {
  await openAppAs(page, await createTrailingFan(server, 1000), '/ranking');
  await getButton(page, 'Fill 400P to get on course').click();
  await getButton(getFillSheet(page), 'Fill 400P').click();
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'On course', { exact: true })).toBeVisible();
});

test('the bonus card opens Fill with the balance when that is less', async ({ page, server }) => {
  await openAppAs(page, await createTrailingFan(server, 150), '/ranking');
  await getButton(page, 'Fill my 150P to get closer').click();
  await expect(getFillSheet(page).getByLabel('Amount')).toHaveValue('150');
});

test('the Fill sheet previews the rank and the bonus', async ({ page, server }) => {
  await openAppAs(page, await createTrailingFan(server, 1000));
  await getButton(page, /^Fill · /).click();
  const sheet = getFillSheet(page);
  await sheet.getByLabel('Amount').fill('399');
  await expect(getVisibleText(sheet, '1P to the bonus')).toBeVisible();

  await sheet.getByLabel('Amount').fill('400');
  await expect(getVisibleText(sheet, '2nd → 1st')).toBeVisible();
  await expect(getVisibleText(sheet, 'On course for +20,000P')).toBeVisible();
});

test("another fandom's fill appears without a refresh", async ({ page, server }) => {
  const fans = await createFandoms(server, 2);
  await openAppAs(page, fans[0], '/ranking');
  await expect(getVisibleText(page, 'First place is open')).toBeVisible();
  await server.fillGauge(fans[1], 1234);
  await expect(getButton(page, 'Velvet Hour')).toContainText('1,234');
});

test("an open app shows the new day's ranking after midnight", async ({ page, server }) => {
  const fans = await createFandoms(server, 2);
  await fillAmounts(server, fans, [200, 100]);
  await openAppAs(page, fans[1], '/ranking');
  await expect(getButton(page, 'ORBIT7')).toBeVisible();

  await server.advanceTo('2030-03-10T15:00:00Z');
  await expect(getVisibleText(page, 'First place is open')).toBeVisible();
  await expect(getVisibleText(page, '2nd yesterday, no rank yet')).toBeVisible();
});

test('Home says that the day is being counted until its result arrives', async ({ page, server }) => {
  const fans = await createFandoms(server, 1);
  await fillAmounts(server, fans, [100]);
  const unblockCloses = await blockCloses(server);
  await server.clock.setTime(new Date('2030-03-10T15:00:00Z'));
  await openAppAs(page, fans[0]);
  await expect(getVisibleText(page, '10 Mar is being counted')).toBeVisible();

  await unblockCloses();
  await server.advanceDays(0);
  await expect(getVisibleText(page, 'New at 1st')).toBeVisible();
});

test("the close is shown in the fan's local time", async ({ openDevice, server }) => {
  const page = await openDevice({ timezoneId: 'America/Sao_Paulo' });
  await openAppAs(page, await server.createFan(), '/ranking');
  await expect(getVisibleText(page, /Closes in 11:5\d:\d\d · 12:00 your time/)).toBeVisible();
});

test("the fan's own row is pinned until the list reaches it", async ({ page, server }) => {
  const fans = await createRankedFandoms(server, 35);
  await openAppAs(page, fans.at(-1), '/ranking');
  await expect(page.getByTestId('pinned-row')).toContainText('Group 35');

  await scrollToOwnRow(page);
  await expect(getButton(page, 'Group 35')).toBeInViewport();
});

test('a list scrolled far down polls only the rows near the screen', async ({ page, server }) => {
  const fans = await createRankedFandoms(server, 100);
  await openAppAs(page, fans.at(-1), '/ranking');
  await scrollToOwnRow(page);

  const requestedOffsets = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/ranking') requestedOffsets.push(Number(searchParams.get('offset')));
  });
  await server.fillGauge(fans.at(-1), 7);
  await expect(getButton(page, 'Group 100')).toContainText('1,007');
  expect(requestedOffsets).not.toContain(0);
});

test("a row opens that artist's gauge", async ({ page, server }) => {
  const fans = await createFandoms(server, 2);
  await fillAmounts(server, fans, [200, 100]);
  await openAppAs(page, fans[1], '/ranking');
  await getButton(page, 'ORBIT7').click();
  await expect(page).toHaveURL(`/artist/${fans[0].artistId}`);
});

test("going back from an artist's gauge keeps the scroll position", async ({ page, server }) => {
  await openAppAs(page, (await createRankedFandoms(server, 100)).at(-1), '/ranking');
  await scrollToOwnRow(page);
  await getButton(page, 'Group 100').click();
  await expect(page).toHaveURL(/\/artist\//);
  await page.goBack();
  await expect(getButton(page, 'Group 99')).toBeInViewport();
});

test("yesterday's result is shown on one visit only", async ({ page, server }) => {
  await openAppAs(page, (await createSwappedFandoms(server)).risenFan);
  await expect(getVisibleText(page, '2nd to 1st, +20,000P')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'First yesterday: defend it')).toBeVisible();
  await expect(getVisibleText(page, "Yesterday's result")).toBeHidden();
});

test("yesterday's result can be dismissed", async ({ page, server }) => {
  await openAppAs(page, (await createSwappedFandoms(server)).fallenFan);
  await expect(getVisibleText(page, 'No bonus: we were already first the day before.')).toBeVisible();
  await getButton(page, 'Dismiss the result').click();
  await expect(getVisibleText(page, "Yesterday's result")).toBeHidden();
});

test('a rise is shared as an image', async ({ page, server }) => {
  await openAppAs(page, (await createSwappedFandoms(server)).risenFan, '/ranking-day/2030-03-11');
  await getButton(page, /^Share$/).click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share the card').click();
  expect((await download).suggestedFilename()).toBe('cheerline-rank-2030-03-11.png');
});

test('the 30-day view shows the chart and the total won by rising', async ({ page, server }) => {
  await openAppAs(page, (await createSwappedFandoms(server)).risenFan, '/ranking');
  await openTab(page, 'Our 30 days');
  await expect(page.getByRole('img', { name: 'between 1st and 2nd' })).toBeVisible();
  await expect(getVisibleText(page, '20,000P', { exact: true })).toBeVisible();
});

test('a signed-out visitor pages through earlier days', async ({ page, server }) => {
  await createSwappedFandoms(server);
  await page.goto('/ranking-day/2030-03-11');
  await expect(getButton(page, 'Velvet Hour')).toContainText('+20,000P bonus');
  await getButton(page, 'Previous day').click();
  await expect(page.getByRole('heading', { name: '10 Mar 2030' })).toBeVisible();
  await expect(getButton(page, 'Velvet Hour')).toContainText('New');
});

test('the bonus card accounts for a published minimum', async ({ page, server }) => {
  await publishMinimum(server, { fanCount: 3, points: 800 });
  await openAppAs(page, await createTrailingFan(server, 1000), '/ranking');
  await expect(getVisibleText(page, 'It takes 700P more. 2 more fans have to fill.')).toBeVisible();
});

test('an operator publishes a minimum for the next day', async ({ page, server }) => {
  await openAppAs(page, await server.createOperator(), '/admin/closes');
  await getButton(page, 'Change').click();
  await page.getByLabel('Points filled that day').fill('1,000');
  await page.getByLabel('Public reason').fill('One person was collecting the bonus alone.');
  await getButton(page, 'Publish').click();
  await expect(getVisibleText(page, 'at least 1,000P')).toBeVisible();
});

test('an operator is warned about a late close', async ({ page, server }) => {
  await server.createArtist();
  await blockCloses(server);
  await server.clock.setTime(new Date('2030-03-10T15:10:00Z'));
  await openAppAs(page, await server.createOperator(), '/admin/closes');
  await expect(page.getByRole('alert')).toContainText('The close of 10 Mar 2030 is more than 5 minutes late');
});
