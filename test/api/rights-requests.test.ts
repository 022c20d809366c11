import { randomUUID } from 'node:crypto';
import { CODE_REQUEST_QUOTA } from '@cheerline/shared/rules/limits';
import { RIGHTS_CODE_QUOTA, RIGHTS_REQUEST_QUOTA } from '@cheerline/shared/rules/rights';
import { expect } from 'vitest';
import { requestSignIn, verifySignIn } from '../support/accounts';
import { test } from '../support/api-test';
import { createBoard, decidePhoto } from '../support/board';
import {
  fileRightsRequest,
  prepareRightsRequest,
  REQUESTER_EMAIL,
  requestRightsCode,
  sendRightsRequest,
} from '../support/rights';

async function countReceivedRequests(server) {
  return (await server.getJson('/totals')).rightsRequestsReceived;
}

test('a confirmed request gets its reference by mail', async ({ server }) => {
  const { reference } = await fileRightsRequest(server, { subjectId: await server.createArtist() });
  await server.runQueuedJobs();
  expect(server.outbox.mail.at(-1)).toMatchObject({
    to: REQUESTER_EMAIL,
    subject: `We received your rights request ${reference}`,
    text: expect.stringContaining('Mint Parade · Artist listing'),
  });
});

test('a request changes nothing until an operator decides', async ({ server }) => {
  const artistId = await server.createArtist();
  const artist = await server.getJson(`/artists/${artistId}`);
  await fileRightsRequest(server, { subjectId: artistId });
  expect(await server.getJson(`/artists/${artistId}`)).toEqual(artist);
  expect((await server.getJson('/decisions')).items).toEqual([]);
});

test('a wrong code files nothing', async ({ server }) => {
  const body = await prepareRightsRequest(server, { subjectId: await server.createArtist() });
  const wrongCode = body.code === '000000' ? '000001' : '000000';
  expect((await sendRightsRequest(server, { ...body, code: wrongCode })).body.code).toBe('codeWrong');
  expect(await countReceivedRequests(server)).toBe(0);
});

test('a code confirms only the address that received it', async ({ server }) => {
  const body = await prepareRightsRequest(server, { subjectId: await server.createArtist() });
  expect((await sendRightsRequest(server, { ...body, email: 'other@agency.example' })).body.code).toBe(
    'codeExpired',
  );
});

test('a rights code does not sign in', async ({ server }) => {
  const { email, code } = await prepareRightsRequest(server, {});
  expect((await verifySignIn(server, { email, code })).body.code).toBe('codeExpired');
});

test('a retry returns the same reference and files once', async ({ server }) => {
  const body = await prepareRightsRequest(server, { subjectId: await server.createArtist() });
  const firstResponse = await sendRightsRequest(server, body);
  expect((await sendRightsRequest(server, body)).body).toEqual({ reference: firstResponse.body.reference });
  expect(await countReceivedRequests(server)).toBe(1);
});

test('a spent code does not file a different request', async ({ server }) => {
  const body = await prepareRightsRequest(server, { subjectId: await server.createArtist() });
  await sendRightsRequest(server, body);
  expect((await sendRightsRequest(server, { ...body, explanation: 'Another matter.' })).body.code).toBe(
    'codeExpired',
  );
});

test.for(['artist', 'campaign', 'photo', 'board'])(
  'a request about an unknown %s is refused',
  async (subjectType, { server }) => {
    const body = await prepareRightsRequest(server, { subjectType, subjectId: randomUUID() });
    expect((await sendRightsRequest(server, body)).status).toBe(404);
  },
);

test('the public description of a hidden photo has no image', async ({ server }) => {
  const { photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  expect(await server.getJson(`/rights-subjects/photo/${photo.id}`)).toMatchObject({ imageUrl: null });
});

test('codes are limited per IP address', async ({ server }) => {
  for (let index = 0; index < RIGHTS_CODE_QUOTA.limit; index++)
    await requestRightsCode(server, `holder${index}@agency.example`);
  expect((await requestRightsCode(server)).body).toMatchObject({
    code: 'tooManyCodeRequests',
    limit: RIGHTS_CODE_QUOTA.limit,
  });
});

test('filed requests are limited per e-mail address', async ({ server }) => {
  const subjectId = await server.createArtist();
  for (let index = 0; index < RIGHTS_REQUEST_QUOTA.limit; index++) {
    await fileRightsRequest(server, { subjectId, explanation: `Request ${index}` });
    await server.clock.setTime(new Date(server.clock.now().getTime() + CODE_REQUEST_QUOTA.windowMs));
  }
  const response = await sendRightsRequest(server, await prepareRightsRequest(server, { subjectId }));
  expect(response.body).toMatchObject({ code: 'tooManyRightsRequests', limit: RIGHTS_REQUEST_QUOTA.limit });
});

test("rights codes do not use up an address's sign-in quota", async ({ server }) => {
  for (let index = 0; index < CODE_REQUEST_QUOTA.limit; index++) await requestRightsCode(server);
  expect((await requestRightsCode(server)).status).toBe(429);
  expect((await requestSignIn(server, REQUESTER_EMAIL)).status).toBe(200);
});

test('markup and placeholders in a request stay text in its mail', async ({ server }) => {
  const explanation = "<b>'; --\n{{reference}} =1+1";
  await fileRightsRequest(server, { subjectId: await server.createArtist(), explanation });
  await server.runQueuedJobs();
  expect(server.outbox.mail.at(-1).text).toContain(explanation);
});
