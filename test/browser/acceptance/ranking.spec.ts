import { createFandoms, fillAmounts, fillAndCloseDays, listBonusEntries } from '../../support/ranking';
import { START_DAY } from '../../support/test-server';
import { chooseArtist, getButton, getVisibleText, openTab, submitFill } from '../support/actions';
import { expect, openAppAs, test } from '../support/fixtures';

test('acceptance 7: closing 3rd after 5th adds a 20,000P rank bonus', async ({ page, server }) => {
  const fans = await createFandoms(server, 5);
  await fillAndCloseDays(server, fans, [500, 400, 300, 200, 100]);
  await fillAmounts(server, fans, [500, 400, 300, 200]);
  await openAppAs(page, fans[4]);
  await submitFill(page, 350);
  await getButton(page, 'Done').click();
  await expect(getButton(page, "Today's rank")).toContainText('On course for +20,000P');

  await server.advanceDays(1);
  await expect(getVisibleText(page, '5th to 3rd, +20,000P')).toBeVisible();
  await expect(getVisibleText(page, '20,450').first()).toBeVisible();
  await openTab(page, 'Ranking');
  await openTab(page, 'Yesterday');
  await expect(getButton(page, 'Mint Parade')).toContainText('+20,000P bonus');
  expect(await listBonusEntries(server)).toEqual([
    { artistId: fans[4].artistId, amount: 20_000, dayKey: '2030-03-11' },
  ]);
});

test('acceptance 8: the 100th new fan of the day adds 30,000P once', async ({ page, server }) => {
  const artistId = await server.createArtist();
  async function addNewFans(count) {
    for (const caller of await server.createFans(count))
      await server.sendRequest('PUT', '/me/artist', { caller, body: { artistId } });
  }
  await addNewFans(99);
  expect(await listBonusEntries(server, 'newFanBonus')).toEqual([]);

  await openAppAs(page, await server.createFan(), '/pick-artist');
  await chooseArtist(page, 'Mint Parade');
  await expect(getButton(page, 'New fans today')).toContainText('100 / 100');
  await expect(getButton(page, 'New fans today')).toContainText('+30,000P added');

  await addNewFans(1);
  await server.advanceDays(1);
  expect(await listBonusEntries(server, 'newFanBonus')).toEqual([
    { artistId, amount: 30_000, dayKey: START_DAY },
  ]);
});
