import { selectDueMonthlyWinners } from '@cheerline/server/features/board/monthly-winners';
import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import { expect } from 'vitest';
import { deleteAccount } from '../support/account-settings';
import { test } from '../support/api-test';
import {
  addPicks,
  blockPoster,
  createBoard,
  decidePhoto,
  deletePhoto,
  listPhotoIds,
  pickPhoto,
  postPhoto,
  reportPhoto,
  setArtistStatus,
} from '../support/board';

test("a block hides all of a poster's photos from the blocking fan only", async ({ server }) => {
  const { poster, viewer, photo } = await createBoard(server);
  const otherPhoto = await postPhoto(server, poster);
  await blockPoster(server, viewer, photo);
  expect(await listPhotoIds(server, viewer, 'newest')).toEqual([]);
  expect(await listPhotoIds(server, viewer, 'picks')).toEqual([]);
  expect((await server.getJson(`/photos/${otherPhoto.id}`, viewer)).code).toBe('notFound');
  expect(await listPhotoIds(server, poster)).toHaveLength(2);
});

test('a repeated block is listed once', async ({ server }) => {
  const { poster, viewer, photo } = await createBoard(server);
  await Promise.all([blockPoster(server, viewer, photo), blockPoster(server, viewer, photo)]);
  expect((await server.getJson('/blocks', viewer)).items).toEqual([
    { id: poster.id, nickname: poster.nickname, photoUrl: null },
  ]);
});

test('unblocking shows the photos again', async ({ server }) => {
  const { poster, viewer, photo } = await createBoard(server);
  await blockPoster(server, viewer, photo);
  await server.sendRequest('DELETE', `/blocks/${poster.id}`, { caller: viewer });
  expect(await listPhotoIds(server, viewer)).toEqual([photo.id]);
});

test('a fan cannot block themselves', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  expect((await blockPoster(server, poster, photo)).body.code).toBe('ownAccountBlock');
});

test("a hidden artist's board is closed", async ({ server }) => {
  const { artistId, viewer, photo } = await createBoard(server);
  await setArtistStatus(server, artistId, 'hidden');
  const responseBodies = [
    await server.getJson(`/photos?artistId=${artistId}`, viewer),
    await server.getJson(`/photos/${photo.id}`, viewer),
    await server.getJson(`/artists/${artistId}/monthly-winner`, viewer),
    await postPhoto(server, viewer),
    (await pickPhoto(server, viewer, photo)).body,
    (await reportPhoto(server, viewer, photo)).body,
  ];
  expect(responseBodies.map((body) => body.code)).toEqual(Array(6).fill('artistHidden'));
});

test("a closed board's files are served only to the poster and operators", async ({ server }) => {
  const { artistId, poster, viewer, photo } = await createBoard(server);
  await setArtistStatus(server, artistId, 'hidden');
  const callers = [undefined, viewer, poster, await server.createOperator()];
  for (const url of [photo.url, toThumbnailUrl(photo.url)]) {
    const responses = await Promise.all(callers.map((caller) => server.sendRequest('GET', url, { caller })));
    expect(responses.map((response) => response.status)).toEqual([404, 404, 200, 200]);
  }
});

test("the public description of a closed board's photo has no image", async ({ server }) => {
  const { artistId, photo } = await createBoard(server);
  await setArtistStatus(server, artistId, 'hidden');
  expect((await server.getJson(`/rights-subjects/photo/${photo.id}`)).imageUrl).toBeNull();
});

test("a reopened board's files are public again", async ({ server }) => {
  const { artistId, photo } = await createBoard(server);
  await setArtistStatus(server, artistId, 'hidden');
  await setArtistStatus(server, artistId, 'active');
  expect((await server.sendRequest('GET', photo.url)).status).toBe(200);
});

test('showing the artist again restores the board with its PICKs', async ({ server }) => {
  const { artistId, viewer, photo } = await createBoard(server);
  await addPicks(server, photo, 2);
  await setArtistStatus(server, artistId, 'hidden');
  await setArtistStatus(server, artistId, 'active');
  expect((await server.getJson(`/photos?artistId=${artistId}`, viewer)).items).toMatchObject([
    { id: photo.id, picks: 2 },
  ]);
});

test('deleting an account removes its photos and their files', async ({ server }) => {
  const { poster, viewer, photo } = await createBoard(server);
  await deleteAccount(server, poster);
  expect(await listPhotoIds(server, viewer)).toEqual([]);
  expect((await server.sendRequest('GET', photo.url)).status).toBe(404);
});

test('deleting an account withdraws its PICKs', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  const [fan] = await addPicks(server, photo, 2);
  await deleteAccount(server, fan);
  expect((await server.getJson(`/photos/${photo.id}`, viewer)).picks).toBe(1);
});

test("a deleted account leaves other fans' block lists", async ({ server }) => {
  const { poster, viewer, photo } = await createBoard(server);
  await blockPoster(server, viewer, photo);
  await deleteAccount(server, poster);
  expect((await server.getJson('/blocks', viewer)).items).toEqual([]);
});

test('simultaneous PICKs, reports, fills, deletions and the monthly job do not deadlock', async ({
  server,
}) => {
  const artistIds = [await server.createArtist(), await server.createArtist('ORBIT7')];
  const fans = (await Promise.all(artistIds.map((artistId) => server.createFans(4, { artistId })))).flat();
  const photos = await Promise.all(fans.map((fan) => postPhoto(server, fan)));
  await server.clock.setTime(new Date('2030-04-01T00:00:00+09:00'));

  // Each fan starts at a different photo, so that the fans' locks cross.
  async function useBoards(fan, fanIndex) {
    const responses = [await server.fillGauge(fan, 5)];
    for (const photo of [...photos.slice(fanIndex), ...photos.slice(0, fanIndex)].slice(0, fanIndex + 3))
      responses.push(
        ...(await Promise.all([pickPhoto, reportPhoto, blockPoster].map((send) => send(server, fan, photo)))),
      );
    const ownPhoto = photos[fanIndex];
    return responses.concat(
      await Promise.all([
        decidePhoto(server, ownPhoto, 'hide'),
        deleteAccount(server, fan),
        deletePhoto(server, fan, ownPhoto),
      ]),
    );
  }

  const [responses] = await Promise.all([
    Promise.all(fans.map(useBoards)),
    selectDueMonthlyWinners(server.context),
  ]);
  expect(responses.flat().filter((response) => response.status >= 500)).toEqual([]);
});
