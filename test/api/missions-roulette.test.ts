import { expect, onTestFinished } from 'vitest';
import { test } from '../support/api-test';
import { claimMission, createAdReceipt, earnExtraSpin, redeemAdReceipt } from '../support/missions';
import { createTestServer } from '../support/test-server';

test('two ads add two spins to the free one', async ({ server }) => {
  const fan = await server.createFan();
  await earnExtraSpin(server, fan);
  await earnExtraSpin(server, fan);
  const statuses = [];
  for (let attempt = 0; attempt < 4; attempt++)
    statuses.push((await claimMission(server, fan, 'roulette')).status);
  expect(statuses).toEqual([200, 200, 200, 409]);
});

test('three simultaneous receipts grant two spins', async ({ server }) => {
  const fan = await server.createFan();
  const responses = await Promise.all(Array.from({ length: 3 }, () => earnExtraSpin(server, fan)));
  expect(responses.filter((response) => response.status !== 200)).toMatchObject([
    { status: 409, body: { code: 'extraSpinLimitReached', max: 2 } },
  ]);
});

test('a receipt sent twice grants one spin', async ({ server }) => {
  const fan = await server.createFan();
  const receipt = await createAdReceipt(server, fan);
  await Promise.all([redeemAdReceipt(server, fan, receipt), redeemAdReceipt(server, fan, receipt)]);
  expect((await server.getJson('/missions', fan)).extraSpins).toBe(1);
});

test('a used receipt is refused on a later day', async ({ server }) => {
  const fan = await server.createFan();
  const receipt = await createAdReceipt(server, fan);
  await redeemAdReceipt(server, fan, receipt);
  await server.advanceDays(1);
  expect((await redeemAdReceipt(server, fan, receipt)).body.code).toBe('adReceiptUsed');
});

test('a receipt refused by the daily limit is redeemable on the next day', async ({ server }) => {
  const fan = await server.createFan();
  await earnExtraSpin(server, fan);
  await earnExtraSpin(server, fan);
  const receipt = await createAdReceipt(server, fan);
  await redeemAdReceipt(server, fan, receipt);
  await server.advanceDays(1);
  expect((await redeemAdReceipt(server, fan, receipt)).body.extraSpins).toBe(1);
});

test("another fan's receipt is refused", async ({ server }) => {
  const [viewer, otherFan] = await server.createFans(2);
  const response = await redeemAdReceipt(server, otherFan, await createAdReceipt(server, viewer));
  expect(response).toMatchObject({ status: 400, body: { code: 'adReceiptInvalid' } });
});

test('a server without a receipt verifier grants no extra spin', async () => {
  const server = await createTestServer({ ports: { adReceipts: undefined } });
  onTestFinished(() => server.destroy());
  expect((await earnExtraSpin(server, await server.createFan())).body.code).toBe('extraSpinsUnavailable');
});

test('a retry with the same spinIndex does not use a second spin', async ({ server }) => {
  const fan = await server.createFan();
  await earnExtraSpin(server, fan);
  await claimMission(server, fan, 'roulette', { spinIndex: 0 });
  await claimMission(server, fan, 'roulette', { spinIndex: 0 });
  expect((await server.getJson('/missions', fan)).spinsUsed).toBe(1);
});
