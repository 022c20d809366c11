import { lockUser } from '@cheerline/server/features/profile/lock-user';
import { expect } from 'vitest';
import { deleteAccount, setArtist } from '../support/account-settings';
import { test } from '../support/api-test';
import { notifyAudience, notifyFan, queueNotification } from '../support/notifications';

const toSortedIds = (fans) => fans.map((fan) => fan.id).sort();

async function listRecipientIds(server) {
  return toSortedIds(await server.db.selectFrom('inboxItems').select('userId as id').execute());
}

async function getGaugeId(server, artistId) {
  return (
    await server.db.selectFrom('gauges').select('id').where('artistId', '=', artistId).executeTakeFirst()
  ).id;
}

function markInboxRead(server, fan, lastSequence) {
  return server.sendRequest('PUT', '/me/inbox/read', { caller: fan, body: { lastSequence } });
}

test('a personal notification reaches one inbox', async ({ server }) => {
  const [fan] = await server.createFans(2);
  await notifyFan(server, fan);
  expect(await listRecipientIds(server)).toEqual([fan.id]);
});

test.for([500, 1201])(
  'a fandom of %i fans is notified without gaps or outsiders',
  async (fanCount, { server }) => {
    const artistId = await server.createArtist();
    const fans = await server.createFans(fanCount, { artistId });
    await server.createFans(50, { artistId: await server.createArtist('ORBIT7') });
    await notifyAudience(server, { type: 'fandom', artistId });
    expect(await listRecipientIds(server)).toEqual(toSortedIds(fans));
  },
);

test("a round's audience adds supporters who left the fandom, across batches", async ({ server }) => {
  const [artistId, otherArtistId] = [await server.createArtist(), await server.createArtist('ORBIT7')];
  const fans = await server.createFans(1100, { artistId, points: 1 });
  await Promise.all(fans.slice(0, 600).map((fan) => server.fillGauge(fan, 1)));
  for (const fan of fans.slice(0, 20)) await setArtist(server, fan, otherArtistId);
  await server.createFans(20, { artistId: otherArtistId });

  await notifyAudience(server, { type: 'fandom', artistId, gaugeId: await getGaugeId(server, artistId) });
  expect(await listRecipientIds(server)).toEqual(toSortedIds(fans));
});

test('a deleted account inside a full batch does not end the delivery', async ({ server }) => {
  const fans = await server.createFans(600);
  const [firstId, ...remainingIds] = toSortedIds(fans);
  await deleteAccount(
    server,
    fans.find((fan) => fan.id === firstId),
  );
  await notifyAudience(server, { type: 'everyone' });
  expect(await listRecipientIds(server)).toEqual(remainingIds);
});

test('a personal notification to a deleted account is discarded', async ({ server }) => {
  const fan = await server.createFan();
  await deleteAccount(server, fan);
  await notifyFan(server, fan);
  expect(await server.db.selectFrom('notifications').select('id').execute()).toEqual([]);
});

test('delivery does not conflict with the row lock that a fill holds', async ({ server }) => {
  const fan = await server.createFan();
  await server.db.transaction().execute(async (trx) => {
    await lockUser(trx, fan.id);
    await notifyFan(server, fan);
  });
  expect(await listRecipientIds(server)).toEqual([fan.id]);
});

test('the inbox pages newest first', async ({ server }) => {
  const fan = await server.createFan();
  for (const title of ['First', 'Second', 'Third']) await notifyFan(server, fan, title);
  const firstPage = await server.getJson('/me/inbox?limit=2', fan);
  const secondPage = await server.getJson(`/me/inbox?cursor=${firstPage.nextCursor}`, fan);
  expect([...firstPage.items, ...secondPage.items].map((item) => item.title.en)).toEqual([
    'Third',
    'Second',
    'First',
  ]);
});

test('an item that arrives after the inbox was loaded stays unread', async ({ server }) => {
  const fan = await server.createFan();
  await notifyFan(server, fan);
  const { items } = await server.getJson('/me/inbox', fan);
  await notifyFan(server, fan);
  expect((await markInboxRead(server, fan, items[0].sequence)).body).toEqual({ unreadCount: 1 });
});

test("marking an inbox as read leaves other fans' items unread", async ({ server }) => {
  const [fan, otherFan] = await server.createFans(2);
  await notifyAudience(server, { type: 'everyone' });
  await markInboxRead(server, fan, Number.MAX_SAFE_INTEGER);
  expect(await server.getJson('/me/inbox/unread', otherFan)).toEqual({ unreadCount: 1 });
});

test('the unread count stops at 100', async ({ server }) => {
  const fan = await server.createFan();
  for (let index = 0; index < 101; index++) await queueNotification(server, { type: 'everyone' });
  await server.runQueuedJobs();
  expect(await server.getJson('/me/inbox/unread', fan)).toEqual({ unreadCount: 100 });
});
