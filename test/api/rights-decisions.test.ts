import { expect } from 'vitest';
import { test } from '../support/api-test';
import { createBoard, deletePhoto, listPhotoIds } from '../support/board';
import { announceCampaign, createAnnouncedCampaign, winCampaign } from '../support/campaigns';
import { decideRightsRequest, fileRightsRequest, REQUESTER_EMAIL, setArtistStatus } from '../support/rights';

async function fileArtistRequest(server, headers?) {
  const artistId = await server.createArtist();
  return { artistId, request: await fileRightsRequest(server, { subjectId: artistId }, headers) };
}

async function withdrawDesign(server, campaign) {
  const request = await fileRightsRequest(server, { subjectType: 'campaign', subjectId: campaign.id });
  return decideRightsRequest(server, request, 'withdrawDesign');
}

async function getAsOperator(server, url) {
  return server.getJson(url, await server.createOperator());
}

test('the queue lists open requests oldest first', async ({ server }) => {
  const { artistId, request } = await fileArtistRequest(server);
  const answeredRequest = await fileRightsRequest(server, { subjectId: artistId, remedy: 'correction' });
  const newestRequest = await fileRightsRequest(server, { subjectId: artistId, subjectType: 'board' });
  await decideRightsRequest(server, answeredRequest, 'decline');
  expect((await getAsOperator(server, '/admin/rights-requests')).items).toMatchObject([
    request,
    newestRequest,
  ]);
});

test('a request is shown with the item that it concerns', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  const request = await fileRightsRequest(server, { subjectType: 'campaign', subjectId: campaign.id });
  expect((await getAsOperator(server, `/admin/rights-requests/${request.id}`)).subject).toMatchObject({
    artist: { name: 'Mint Parade' },
    round: 1,
    imageUrl: campaign.designUrl,
  });
});

test("the decision and its reason are mailed in the requester's language", async ({ server }) => {
  const { request } = await fileArtistRequest(server, { 'accept-language': 'ko' });
  await server.runQueuedJobs();
  await decideRightsRequest(server, request, 'decline', { reason: '권리를 확인할 수 없습니다.' });
  await server.runQueuedJobs();
  expect(server.outbox.mail.at(-1)).toMatchObject({
    to: REQUESTER_EMAIL,
    text: expect.stringContaining(`${request.reference}\n결정: 반려\n사유: 권리를 확인할 수 없습니다.`),
  });
});

test("a decision erases the requester's address", async ({ server }) => {
  const { request } = await fileArtistRequest(server);
  await decideRightsRequest(server, request, 'decline');
  expect((await getAsOperator(server, `/admin/rights-requests/${request.id}`)).email).toBeNull();
});

test('a decision needs a reason', async ({ server }) => {
  const { request } = await fileArtistRequest(server);
  const response = await decideRightsRequest(server, request, 'decline', { reason: ' ' });
  expect(response.body.fields).toEqual({ reason: { code: 'required' } });
});

test('a decline stays out of the public log', async ({ server }) => {
  const { request } = await fileArtistRequest(server);
  expect((await decideRightsRequest(server, request, 'decline')).status).toBe(200);
  expect((await server.getJson('/decisions')).items).toEqual([]);
});

test('of two concurrent decisions, one applies', async ({ server }) => {
  const { request } = await fileArtistRequest(server);
  const responses = await Promise.all(
    ['hideArtist', 'decline'].map((outcome) => decideRightsRequest(server, request, outcome)),
  );
  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

test('an outcome for another kind of subject is refused', async ({ server }) => {
  const { request } = await fileArtistRequest(server);
  expect((await decideRightsRequest(server, request, 'removePhoto')).body.code).toBe(
    'rightsOutcomeNotApplicable',
  );
});

test("a correction changes the artist's details and aliases", async ({ server }) => {
  const { artistId, request } = await fileArtistRequest(server);
  await decideRightsRequest(server, request, 'correctArtist', {
    name: 'MINT PARADE',
    debutDate: '2021. 5. 18.',
    aliases: '민퍼, MP',
  });
  expect(await server.getJson(`/artists/${artistId}`)).toMatchObject({
    name: 'MINT PARADE',
    debutDate: '2021-05-18',
    aliases: ['민퍼', 'MP'],
  });
});

test('a correction that changes nothing is refused', async ({ server }) => {
  const { artistId, request } = await fileArtistRequest(server);
  const response = await decideRightsRequest(
    server,
    request,
    'correctArtist',
    await server.getJson(`/artists/${artistId}`),
  );
  expect(response.body.code).toBe('artistDetailsUnchanged');
});

test('a request can restore a hidden artist', async ({ server }) => {
  const artistId = await server.createArtist();
  await setArtistStatus(server, artistId, 'hidden');
  await decideRightsRequest(
    server,
    await fileRightsRequest(server, { subjectId: artistId }),
    'restoreArtist',
  );
  expect((await server.getJson(`/artists/${artistId}`)).status).toBe('active');
});

test('a withdrawn design is no longer served', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  await withdrawDesign(server, campaign);
  expect((await server.sendRequest('GET', campaign.designUrl)).status).toBe(404);
});

test('an ad stays owed after its design is withdrawn', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  await withdrawDesign(server, campaign);
  expect(await server.getJson(`/campaigns/${campaign.id}`)).toMatchObject({
    status: 'pending',
    designUrl: null,
  });
});

test('a withdrawal is published for every ad that shared the file', async ({ server }) => {
  const { artistId, operator, campaign } = await createAnnouncedCampaign(server);
  const secondWin = await winCampaign(server, artistId);
  await announceCampaign(server, operator, secondWin.campaign.id, { designUrl: campaign.designUrl });
  await withdrawDesign(server, campaign);
  const { items } = await server.getJson('/decisions?limit=2');
  expect(items.map((decision) => decision.summary).sort()).toEqual([
    'Mint Parade, round 1: the ad design was withdrawn',
    'Mint Parade, round 2: the ad design was withdrawn',
  ]);
});

test('a second request about a withdrawn design can get the same answer', async ({ server }) => {
  const { campaign } = await createAnnouncedCampaign(server);
  await withdrawDesign(server, campaign);
  expect((await withdrawDesign(server, campaign)).status).toBe(200);
});

test('a removed photo is no longer served', async ({ server }) => {
  const { photo } = await createBoard(server);
  const request = await fileRightsRequest(server, { subjectType: 'photo', subjectId: photo.id });
  await decideRightsRequest(server, request, 'removePhoto');
  expect((await server.sendRequest('GET', photo.url)).status).toBe(404);
});

test('a request stays answerable after the poster deletes the photo', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  const request = await fileRightsRequest(server, { subjectType: 'photo', subjectId: photo.id });
  await deletePhoto(server, poster, photo);
  expect((await getAsOperator(server, `/admin/rights-requests/${request.id}`)).subject.imageUrl).toBeNull();
  expect((await decideRightsRequest(server, request, 'removePhoto')).status).toBe(200);
});

test('the operator selects the photo that a request only describes', async ({ server }) => {
  const { artistId, viewer } = await createBoard(server);
  const request = await fileRightsRequest(server, { subjectType: 'board', subjectId: artistId });
  const { items } = await getAsOperator(server, `/admin/artists/${artistId}/photos`);
  await decideRightsRequest(server, request, 'removePhoto', { photoId: items[0].id });
  expect(await listPhotoIds(server, viewer)).toEqual([]);
});

test("a photo from another artist's board is refused", async ({ server }) => {
  const { photo } = await createBoard(server);
  const request = await fileRightsRequest(server, {
    subjectType: 'board',
    subjectId: await server.createArtist('ORBIT7'),
  });
  const response = await decideRightsRequest(server, request, 'removePhoto', { photoId: photo.id });
  expect(response.body.code).toBe('rightsPhotoRequired');
});
