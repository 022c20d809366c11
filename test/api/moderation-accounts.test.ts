import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createBoard, deletePhoto, pickPhoto, restoreAccount, suspendAccount } from '../support/board';

async function searchNicknames(server, search) {
  const page = await server.getJson(
    `/admin/accounts?search=${encodeURIComponent(search)}`,
    await server.createOperator(),
  );
  return page.items.map((account) => account.nickname);
}

async function resetNickname(server, account) {
  return server.sendRequest('POST', `/admin/accounts/${account.id}/nickname-reset`, {
    caller: await server.createOperator(),
    body: { currentNickname: account.nickname, reason: 'It poses as an agency.' },
  });
}

test('a search matches the start of a nickname, ignoring case and width', async ({ server }) => {
  await server.createFans(3, {
    identities: [{ nickname: 'Skyline' }, { nickname: 'sky' }, { nickname: 'husky' }],
  });
  expect(await searchNicknames(server, ' ＳＫＹ ')).toEqual(['sky', 'Skyline']);
});

test('a search finds any spelling of a mailbox', async ({ server }) => {
  await server.createFan({ email: 'moonfan@gmail.com', nickname: '하늘' });
  expect(await searchNicknames(server, 'Moon.Fan+x@Gmail.com')).toEqual(['하늘']);
});

test('wildcard characters in a search are literal', async ({ server }) => {
  await server.createFans(2, { identities: [{ nickname: '%_fan' }] });
  expect(await searchNicknames(server, '%_')).toEqual(['%_fan']);
});

test('search results are paged', async ({ server }) => {
  await server.createFans(2, { identities: [{ nickname: '하늘빛' }, { nickname: '하늘' }] });
  const operator = await server.createOperator();
  const url = `/admin/accounts?search=${encodeURIComponent('하늘')}&limit=1`;
  const { nextCursor } = await server.getJson(url, operator);
  expect(await server.getJson(`${url}&cursor=${nextCursor}`, operator)).toMatchObject({
    items: [{ nickname: '하늘빛' }],
    nextCursor: null,
  });
});

test('an empty search lists the suspended accounts', async ({ server }) => {
  const [fan] = await server.createFans(2);
  await suspendAccount(server, fan);
  expect(await searchNicknames(server, '')).toEqual([fan.nickname]);
});

test('a suspended fan is refused with the reason until the account is restored', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  await suspendAccount(server, viewer, 'Ticket resale');
  expect((await pickPhoto(server, viewer, photo)).body.message).toBe(
    'Your account is suspended: Ticket resale',
  );
  await restoreAccount(server, viewer);
  expect((await pickPhoto(server, viewer, photo)).body.picks).toBe(1);
});

test('a suspended fan can still delete their own photo', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await suspendAccount(server, poster);
  expect((await deletePhoto(server, poster, photo)).status).toBe(200);
});

test('an operator cannot be suspended', async ({ server }) => {
  expect((await suspendAccount(server, await server.createOperator())).body.code).toBe(
    'operatorNotSuspendable',
  );
});

test('a deleted account is not found', async ({ server }) => {
  const fan = await server.createFan();
  await server.sendRequest('DELETE', '/me', { caller: fan });
  expect((await suspendAccount(server, fan)).status).toBe(404);
});

test('a nickname reset assigns a neutral nickname and tells the fan why', async ({ server }) => {
  const fan = await server.createFan({ nickname: 'MintEnt' });
  await server.sendRequest('PUT', '/me/push-token', { caller: fan, body: { token: 'device-token' } });
  await resetNickname(server, fan);
  await server.runQueuedJobs();
  const { nickname } = await server.getJson('/me', fan);
  expect(nickname).toMatch(/^fan\d{9}$/);
  expect(server.outbox.push).toMatchObject([
    { body: `Yours was reset to ${nickname}. Reason: It poses as an agency.` },
  ]);
});

test('a repeated nickname reset leaves the new nickname alone', async ({ server }) => {
  const fan = await server.createFan();
  const { nickname } = (await resetNickname(server, fan)).body;
  expect((await resetNickname(server, fan)).body).toMatchObject({ code: 'nicknameAlreadyChanged', nickname });
});

test('each account decision is logged once, and never publicly', async ({ server }) => {
  const fan = await server.createFan();
  for (const decide of [suspendAccount, suspendAccount, restoreAccount, restoreAccount, resetNickname])
    await decide(server, fan);
  expect(
    await server.db.selectFrom('operatorActions').selectAll().orderBy('sequence').execute(),
  ).toMatchObject(
    ['suspendAccount', 'restoreAccount', 'resetNickname'].map((action) => ({
      action,
      subjectId: fan.id,
      publicSummary: null,
    })),
  );
});
