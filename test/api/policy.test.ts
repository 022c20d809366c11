import { TERMS_VERSION } from '@cheerline/shared/rules/accounts';
import { ROULETTE_PRIZES } from '@cheerline/shared/rules/missions';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { signUp } from '../support/accounts';
import { test } from '../support/api-test';
import { suspendAccount } from '../support/board';
import { setGaugeTarget, winCampaign } from '../support/campaigns';
import { decideRightsRequest, fileRightsRequest, setArtistStatus } from '../support/rights';
import { START_TIME } from '../support/test-server';

async function acceptTermsAfterChange(server, fan, version) {
  await server.db
    .updateTable('users')
    .set({ termsVersion: TERMS_VERSION - 1 })
    .execute();
  return server.sendRequest('PUT', '/me/terms', { caller: fan, body: { version } });
}

test('the policy names the operator from the settings', async ({ server }) => {
  Object.assign(server.context.settings, {
    operatorName: 'Platform Nine',
    operatorContact: 'hello@nine.example',
  });
  expect((await server.getJson('/policy')).operator).toEqual({
    name: 'Platform Nine',
    contact: 'hello@nine.example',
  });
});

test('the policy states what a mission really pays', async ({ server }) => {
  const claim = await server.sendRequest('POST', '/missions/attendance/claim', {
    caller: await server.createFan(),
  });
  expect((await server.getJson('/policy')).missions.attendancePoints).toBe(claim.body.earned);
});

test("the policy lists the roulette's odds", async ({ server }) => {
  expect((await server.getJson('/policy')).roulette.prizes).toEqual(ROULETTE_PRIZES);
});

test('the policy follows the default target', async ({ server }) => {
  await setGaugeTarget(server, { target: 750_000 });
  expect((await server.getJson('/policy')).gauge.defaultTarget).toBe(750_000);
});

test('the policy shows a bonus minimum from the day on which it applies', async ({ server }) => {
  const minimum = { fanCount: 3, points: 500 };
  await server.sendRequest('PUT', '/admin/rank-bonus-minimum', {
    caller: await server.createOperator(),
    body: { ...minimum, reason: 'Single accounts were trading ranks.' },
  });
  expect((await server.getJson('/policy')).bonuses.rankBonusMinimum).toBeNull();
  await server.advanceDays(1);
  expect((await server.getJson('/policy')).bonuses.rankBonusMinimum).toEqual(minimum);
});

test('sign-up records the version of the served terms', async ({ server }) => {
  const fan = await signUp(server, 'fan@example.com');
  expect(await server.getJson('/legal/terms')).toMatchObject({ version: fan.termsVersion });
});

test('a suspended fan can accept a new terms version', async ({ server }) => {
  const fan = await server.createFan();
  await suspendAccount(server, fan);
  expect((await acceptTermsAfterChange(server, fan, TERMS_VERSION)).body.termsVersion).toBe(TERMS_VERSION);
});

test.for([TERMS_VERSION - 1, TERMS_VERSION + 1])(
  'terms version %i cannot be accepted',
  async (version, { server }) => {
    const response = await acceptTermsAfterChange(server, await server.createFan(), version);
    expect(response.body.code).toBe('termsVersionOutdated');
  },
);

test('the totals count every ad, and each winning fandom once', async ({ server }) => {
  await winCampaign(server, await server.createArtist('ORBIT7'));
  const fan = await server.createFan({ artistId: await server.createArtist(), points: 3_000_000 });
  await server.fillGauge(fan, 2_000_000);
  await server.fillGauge(fan, 1_000_000);
  expect(await server.getJson('/totals')).toMatchObject({ adsWon: 4, winningFandoms: 2 });
});

test('the totals count rights requests received and answered', async ({ server }) => {
  const subjectId = await server.createArtist();
  await fileRightsRequest(server, { subjectId, remedy: 'correction' });
  await decideRightsRequest(server, await fileRightsRequest(server, { subjectId }), 'decline');
  expect(await server.getJson('/totals')).toMatchObject({
    rightsRequestsReceived: 2,
    rightsRequestsAnswered: 1,
  });
});

test('a public decision has a reason, and names neither the operator nor the requester', async ({
  server,
}) => {
  const artistId = await server.createArtist();
  await decideRightsRequest(server, await fileRightsRequest(server, { subjectId: artistId }), 'hideArtist');
  expect((await server.getJson('/decisions')).items).toEqual([
    {
      id: expect.any(String),
      artist: { id: artistId, name: 'Mint Parade', imageUrl: null },
      summary: 'Mint Parade was hidden',
      reason: 'The rights holder objected.',
      createdAt: START_TIME.toISOString(),
    },
  ]);
});

test('decisions are paged newest first', async ({ server }) => {
  for (const target of [1_000, 2_000, 3_000])
    await setGaugeTarget(server, { target, reason: `Reason ${target}` });
  const firstPage = await server.getJson('/decisions?limit=2');
  const secondPage = await server.getJson(`/decisions?limit=2&cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map((decision) => decision.reason)).toEqual([
    'Reason 3000',
    'Reason 2000',
    'Reason 1000',
  ]);
});

test("decisions are summarized in the request's language", async ({ server }) => {
  await setArtistStatus(server, await server.createArtist(), 'hidden');
  const response = await server.sendRequest('GET', '/decisions', { headers: { 'accept-language': 'ko' } });
  expect(response.body.items[0].summary).toBe('Mint Parade 숨김 처리');
});

test('the operator log names the subject of a private action', async ({ server }) => {
  await suspendAccount(server, await server.createFan({ nickname: 'spammer' }));
  const { items } = await server.getJson('/admin/log', await server.createOperator());
  expect(items).toMatchObject([{ summary: 'Account suspended · spammer', publicReason: null }]);
});

test.for([
  "update operator_actions set action = 'edited'",
  'delete from operator_actions',
  'truncate operator_actions',
])('the database refuses "%s"', async (statement, { server }) => {
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow('append-only');
});
