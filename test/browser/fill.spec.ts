import { addMinutes } from 'date-fns/addMinutes';
import { fillAsNewFan } from '../support/gauge';
import { getButton, getVisibleText, submitFill } from './support/actions';
import { expect, openAppAs, test } from './support/fixtures';

const FILL_URL = '**/gauge/fill';
const RESOLVE_URL = '**/gauge/fills/*/resolve';
const FRAME_DURATION_MS = 16;

function getSheet(page) {
  return page.getByRole('dialog', { name: 'Fill' });
}

async function openHome(page, server, { points = 500, filled = 0 } = {}) {
  const artistId = await server.createArtist();
  if (filled > 0) await fillAsNewFan(server, artistId, filled);
  const fan = await server.createFan({ artistId, points });
  await openAppAs(page, fan);
  return fan;
}

async function openSheet(page) {
  await getButton(page, /^Fill · /).click();
  return getSheet(page);
}

function dropRequest(route) {
  return route.abort();
}

async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

/** Returns an array that collects the idempotency key of every fill request. */
function collectFillKeys(page) {
  const keys = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/gauge/fill')) keys.push(request.headers()['idempotency-key']);
  });
  return keys;
}

/** Submits 300P while `handleFill` intercepts it and its outcome cannot be looked up. */
async function submitUnconfirmedFill(page, handleFill) {
  await page.route(FILL_URL, handleFill, { times: 1 });
  await page.route(RESOLVE_URL, dropRequest);
  await submitFill(page, 300);
  await getSheet(page).getByText('Checking your 300P fill').waitFor();
}

async function restartWithWorkingNetwork(page) {
  await page.goto('/favicon.png');
  await page.unrouteAll();
  await page.goto('/');
}

async function getBalance(server, fan) {
  return (await server.getJson('/me', fan)).points;
}

test('the receipt of a typed amount names its round and day', async ({ page, server }) => {
  await openHome(page, server, { points: 1250 });
  await submitFill(page, '1.000 P');

  await expect(getSheet(page)).toContainText('1,000P filled');
  await expect(getSheet(page)).toContainText(/Added to\s*Round 1/);
  await expect(getSheet(page)).toContainText('10 Mar 2030 (KST)');
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Fill · you have 250P')).toBeVisible();
});

test('the sheet starts empty again after a receipt', async ({ page, server }) => {
  await openHome(page, server);
  await submitFill(page, 100);
  await getButton(page, 'Done').click();
  await expect(getSheet(page)).toBeHidden();
  await expect((await openSheet(page)).getByLabel('Amount')).toHaveValue('');
});

test('focusing the amount while the sheet opens leaves no gap below it', async ({ page, server }) => {
  await page.clock.install();
  await openHome(page, server);
  await getButton(page, /^Fill · /).waitFor();
  await page.clock.pauseAt(addMinutes(new Date(), 1));
  await getButton(page, /^Fill · /).dispatchEvent('click');
  await page.clock.runFor(FRAME_DURATION_MS);
  await getSheet(page).getByLabel('Amount').focus();
  await page.clock.resume();

  await getButton(getSheet(page), 'All').hover();
  const { y, height } = await getSheet(page).boundingBox();
  expect(Math.round(y + height)).toBe(page.viewportSize().height);
});

test('quick amounts add up and stop at the balance', async ({ page, server }) => {
  await openHome(page, server);
  const sheet = await openSheet(page);
  await getButton(sheet, /^\+100$/).click();
  await getButton(sheet, /^\+10$/).click();
  await expect(sheet.getByLabel('Amount')).toHaveValue('110');
  await getButton(sheet, '+1,000').click();
  await expect(sheet.getByLabel('Amount')).toHaveValue('500');
});

test('All previews the gauge, the overflow and the balance', async ({ page, server }) => {
  await openHome(page, server, { filled: 999_900 });
  const sheet = await openSheet(page);
  await getButton(sheet, 'All').click();

  await expect(sheet).toContainText('999,900 → 1,000,000P');
  await expect(sheet).toContainText(/Round 2 opens with\s*400P/);
  await expect(sheet).toContainText('500 → 0P');
});

test('Finish the round appears once other fans make it affordable', async ({ page, server }) => {
  const fan = await openHome(page, server, { filled: 999_000 });
  const sheet = await openSheet(page);
  await expect(sheet).toContainText('999,000P');
  await expect(getButton(sheet, 'Finish the round')).toBeHidden();

  await fillAsNewFan(server, fan.artistId, 600);
  await getButton(sheet, 'Finish the round').click();
  await expect(getButton(sheet, 'Fill 400P')).toBeVisible();
});

test('an empty balance leads to Missions', async ({ page, server }) => {
  await openHome(page, server, { points: 0 });
  await getButton(await openSheet(page), 'Go to Missions').click();
  await expect(page.getByRole('tab', { name: 'Missions', selected: true })).toBeVisible();
});

test('a double tap fills once', async ({ page, server }) => {
  const fan = await openHome(page, server);
  const sheet = await openSheet(page);
  await sheet.getByLabel('Amount').fill('100');
  await getButton(sheet, 'Fill 100P').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(sheet).toContainText('100P filled');
  expect(await getBalance(server, fan)).toBe(400);
});

test('a refused fill reloads the balance that another phone spent', async ({ page, server }) => {
  const fan = await openHome(page, server);
  await getButton(page, 'Fill · you have 500P').waitFor();
  await server.fillGauge(fan, 400);
  await submitFill(page, 300);

  await expect(getSheet(page).getByRole('alert')).toContainText('The maximum is 100P');
  await expect(getSheet(page)).toContainText('Max 100P');
});

test('the key is stored before the request is sent', async ({ page, server }) => {
  await openHome(page, server);
  const keys = collectFillKeys(page);
  let storedData;
  await page.route(FILL_URL, async (route) => {
    storedData = await page.evaluate(() => JSON.stringify(localStorage));
    await route.continue();
  });
  await submitFill(page, 300);

  await expect(getSheet(page)).toContainText('300P filled');
  expect(storedData).toContain(keys[0]);
});

test('a lost response still ends in the receipt', async ({ page, server }) => {
  const fan = await openHome(page, server);
  await page.route(FILL_URL, dropResponse);
  await submitFill(page, 300);

  await expect(getSheet(page)).toContainText('300P filled');
  expect(await getBalance(server, fan)).toBe(200);
});

test('a 503 after the commit still ends in the receipt', async ({ page, server }) => {
  await openHome(page, server);
  await page.route(FILL_URL, async (route) => {
    await route.fetch();
    await route.fulfill({ status: 503, json: { code: 'serviceUnavailable', message: '' } });
  });
  await submitFill(page, 300);
  await expect(getSheet(page)).toContainText('300P filled');
});

test('a lost request is reported as failed and cannot commit later', async ({ page, server }) => {
  const fan = await openHome(page, server);
  const keys = collectFillKeys(page);
  await page.route(FILL_URL, dropRequest);
  await submitFill(page, 300);

  await expect(getSheet(page)).toContainText("Your 300P fill didn't go through");
  expect((await server.fillGauge(fan, 300, keys[0])).body.code).toBe('fillCancelled');
  expect(await getBalance(server, fan)).toBe(500);
});

test('a failed fill can be submitted anew', async ({ page, server }) => {
  await openHome(page, server);
  await page.route(FILL_URL, dropRequest, { times: 1 });
  await submitFill(page, 300);
  await getSheet(page).getByText("didn't go through").waitFor();

  await getButton(page, 'Fill 300P').click();
  await expect(getSheet(page)).toContainText('300P filled');
});

test('a retry after a restart reuses the key', async ({ page, server }) => {
  const fan = await openHome(page, server, { points: 1000 });
  const keys = collectFillKeys(page);
  await submitUnconfirmedFill(page, dropResponse);
  await page.reload();
  await getButton(await openSheet(page), 'Send it again').click();

  await expect(getSheet(page)).toContainText('300P filled');
  expect(keys).toEqual([keys[0], keys[0]]);
  expect(await getBalance(server, fan)).toBe(700);
});

test('a refused retry leaves the fill unconfirmed', async ({ page, server }) => {
  await openHome(page, server);
  await submitUnconfirmedFill(page, dropResponse);
  await page.route(FILL_URL, (route) =>
    route.fulfill({ status: 429, json: { code: 'rateLimited', message: '', perSecond: 20 } }),
  );
  await getButton(page, 'Send it again').click();

  await expect(getSheet(page)).toContainText('Too many requests');
  await expect(getSheet(page)).toContainText('Checking your 300P fill');
});

test('after a restart, a committed fill is reported with its receipt', async ({ page, server }) => {
  await openHome(page, server);
  await submitUnconfirmedFill(page, dropResponse);
  await restartWithWorkingNetwork(page);

  await expect(getVisibleText(page.getByRole('main'), 'Your 300P fill went through')).toBeVisible();
  await getButton(page, 'Receipt').click();
  await expect(getSheet(page)).toContainText('300P filled');
});

test('after a restart, a lost request is cancelled instead of sent', async ({ page, server }) => {
  const fan = await openHome(page, server);
  const keys = collectFillKeys(page);
  await submitUnconfirmedFill(page, dropRequest);
  await restartWithWorkingNetwork(page);

  await expect(getVisibleText(page.getByRole('main'), "Your 300P fill didn't go through")).toBeVisible();
  expect(keys).toHaveLength(1);
  expect(await getBalance(server, fan)).toBe(500);
});

test('signing out reports the outcome of an unconfirmed fill', async ({ page, server }) => {
  await openHome(page, server);
  await submitUnconfirmedFill(page, dropResponse);
  await page.goto('/my');
  await getButton(page, 'Sign out').hover();

  await page.unrouteAll();
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('status')).toContainText('Your 300P fill went through');
});
