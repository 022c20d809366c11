import { expect } from 'vitest';
import { deleteAccount, setArtist } from '../support/account-settings';
import { signIn, signUp, submitSignUp } from '../support/accounts';
import { test } from '../support/api-test';

const email = 'friend@example.com';

async function createInviter(server) {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  return { ...fan, inviteCode: (await server.getJson('/me', fan)).inviteCode };
}

async function getInviteCount(server, inviter) {
  return (await server.getJson('/me/invites', inviter)).inviteCount;
}

test('an invite succeeds only when the new fan chooses an artist', async ({ server }) => {
  const inviter = await createInviter(server);
  const friend = await signUp(server, email, { inviteCode: inviter.inviteCode });
  expect(await getInviteCount(server, inviter)).toBe(0);
  await setArtist(server, friend, inviter.artistId);
  expect(await getInviteCount(server, inviter)).toBe(1);
});

test('an invite earns the inviter no points', async ({ server }) => {
  const inviter = await createInviter(server);
  await setArtist(server, await signUp(server, email, { inviteCode: inviter.inviteCode }), inviter.artistId);
  expect((await server.getJson('/me', inviter)).points).toBe(0);
});

test('a lower-case code that was sent only with the sign-in request counts', async ({ server }) => {
  const inviter = await createInviter(server);
  const session = await signIn(server, email, { inviteCode: inviter.inviteCode.toLowerCase() });
  await submitSignUp(server, session);
  await setArtist(server, session, inviter.artistId);
  expect(await getInviteCount(server, inviter)).toBe(1);
});

test('changing artist does not count the invite again', async ({ server }) => {
  const inviter = await createInviter(server);
  const friend = await signUp(server, email, { inviteCode: inviter.inviteCode });
  await setArtist(server, friend, inviter.artistId);
  await server.advanceDays(7);
  expect((await setArtist(server, friend, await server.createArtist('ORBIT7'))).status).toBe(200);
  expect(await getInviteCount(server, inviter)).toBe(1);
});

test('simultaneous invites are all counted', async ({ server }) => {
  const inviter = await createInviter(server);
  const choices = [];
  for (let index = 0; index < 5; index++) {
    const fields = { nickname: `friend${index}`, inviteCode: inviter.inviteCode };
    const friend = await signUp(server, `friend${index}@example.com`, fields);
    choices.push({ friend, artistId: await server.createArtist(`Group ${index}`) });
  }
  await Promise.all(choices.map(({ friend, artistId }) => setArtist(server, friend, artistId)));
  expect(await getInviteCount(server, inviter)).toBe(5);
});

test('a rejoined account is no invite', async ({ server }) => {
  const inviter = await createInviter(server);
  await deleteAccount(server, await signUp(server, email));
  await setArtist(server, await signUp(server, email, { inviteCode: inviter.inviteCode }), inviter.artistId);
  expect(await getInviteCount(server, inviter)).toBe(0);
});

test("an invite code reveals the inviter's artist and nothing else", async ({ server }) => {
  const { inviteCode, artistId } = await createInviter(server);
  expect(await server.getJson(`/invites/${inviteCode}`)).toEqual({
    artist: { id: artistId, name: 'Mint Parade', imageUrl: null },
  });
});

test("a deleted inviter's code does not block sign-up", async ({ server }) => {
  const inviter = await createInviter(server);
  await deleteAccount(server, inviter);
  expect((await signUp(server, email, { inviteCode: inviter.inviteCode })).nickname).toBe('newcomer');
});

test('an invite that succeeds after the inviter left stores no count', async ({ server }) => {
  const inviter = await createInviter(server);
  const friend = await signUp(server, email, { inviteCode: inviter.inviteCode });
  await deleteAccount(server, inviter);
  await setArtist(server, friend, inviter.artistId);
  expect(await server.db.selectFrom('inviteCounts').selectAll().execute()).toEqual([]);
});
