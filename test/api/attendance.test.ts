import { expect } from 'vitest';
import { test } from '../support/api-test';

function claimAttendance(server, fan) {
  return server.sendRequest('POST', '/missions/attendance/claim', { caller: fan });
}

test('day 7 adds the 50P bonus and day 8 restarts the streak', async ({ server }) => {
  const fan = await server.createFan();
  const claims = [];
  for (let day = 1; day <= 8; day++) {
    claims.push((await claimAttendance(server, fan)).body);
    await server.advanceDays(1);
  }
  expect(claims.map((claim) => claim.earned)).toEqual([10, 10, 10, 10, 10, 10, 60, 10]);
  expect(claims.map((claim) => claim.streak)).toEqual([1, 2, 3, 4, 5, 6, 7, 1]);
});

test('a missed day resets the streak', async ({ server }) => {
  const fan = await server.createFan();
  await claimAttendance(server, fan);
  await server.advanceDays(2);
  expect((await claimAttendance(server, fan)).body.streak).toBe(1);
});

test('14:59:59Z and 15:00:00Z are consecutive days', async ({ server }) => {
  const fan = await server.createFan();
  await server.advanceTo('2030-03-10T14:59:59Z');
  await claimAttendance(server, fan);
  await server.advanceTo('2030-03-10T15:00:00Z');
  expect((await claimAttendance(server, fan)).body).toMatchObject({ streak: 2, balance: 20 });
});

test('simultaneous claims pay once', async ({ server }) => {
  const fan = await server.createFan();
  const responses = await Promise.all([claimAttendance(server, fan), claimAttendance(server, fan)]);
  expect(responses.filter((response) => response.status !== 200)).toMatchObject([
    { status: 409, body: { message: 'already done today' } },
  ]);
  expect((await server.getJson('/me', fan)).points).toBe(10);
});
