import { expect } from 'vitest';
import { signUp } from '../support/accounts';
import { test } from '../support/api-test';
import {
  createBoard,
  decidePhoto,
  deletePhoto,
  getBalance,
  listPhotoIds,
  postPhoto,
  sendPhotoPost,
} from '../support/board';
import { uploadImage } from '../support/media';

test('a posted photo is on the board and earns 10P', async ({ server }) => {
  const { artistId, poster, viewer, photo } = await createBoard(server, { caption: 'Encore' });
  expect((await server.getJson(`/photos?artistId=${artistId}`, viewer)).items).toEqual([
    { id: photo.id, url: photo.url, caption: 'Encore', picks: 0, isPicked: false },
  ]);
  expect(await getBalance(server, poster)).toBe(10);
});

test('only the first three photos of a day earn points, also when sent at once', async ({ server }) => {
  const { poster } = await createBoard(server);
  await Promise.all(Array.from({ length: 5 }, () => postPhoto(server, poster)));
  expect(await listPhotoIds(server, poster)).toHaveLength(6);
  expect(await getBalance(server, poster)).toBe(30);
});

test('photos earn points again after midnight KST', async ({ server }) => {
  const { poster } = await createBoard(server);
  await Promise.all([postPhoto(server, poster), postPhoto(server, poster)]);
  await server.advanceTo('2030-03-10T15:00:00Z');
  expect(await postPhoto(server, poster)).toMatchObject({ earned: 10, balance: 40 });
});

test('hiding or deleting a photo frees no reward', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  await deletePhoto(server, poster, await postPhoto(server, poster));
  await postPhoto(server, poster);
  expect(await postPhoto(server, poster)).toMatchObject({ earned: 0, balance: 10 });
});

test('a rejoined account earns nothing on the day of the deletion', async ({ server }) => {
  const { artistId, poster } = await createBoard(server);
  await server.sendRequest('DELETE', '/me', { caller: poster });
  expect(await postPhoto(server, await signUp(server, poster.email), { artistId })).toMatchObject({
    earned: 0,
  });
});

test('a repeated post creates one photo and pays once', async ({ server }) => {
  const fan = await server.createFan({ artistId: await server.createArtist() });
  const url = await uploadImage(server, fan);
  const responses = await Promise.all([
    sendPhotoPost(server, fan, { url }),
    sendPhotoPost(server, fan, { url }),
  ]);
  expect(responses[1].body).toEqual(responses[0].body);
  expect(await listPhotoIds(server, fan)).toEqual([responses[0].body.id]);
  expect(await getBalance(server, fan)).toBe(10);
});

test('one upload cannot be posted to a second board', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  const response = await sendPhotoPost(server, poster, {
    url: photo.url,
    artistId: await server.createArtist('ORBIT7'),
  });
  expect(response.body.code).toBe('photoAlreadyPosted');
});

test('a post needs the rights confirmation', async ({ server }) => {
  const { viewer } = await createBoard(server);
  expect((await postPhoto(server, viewer, { rightsConfirmed: false })).code).toBe('confirmationRequired');
});

test('a caption has up to 100 characters as a reader counts them', async ({ server }) => {
  const { viewer } = await createBoard(server);
  expect(await postPhoto(server, viewer, { caption: '👩‍🎤'.repeat(100) })).toMatchObject({ earned: 10 });
  expect(await postPhoto(server, viewer, { caption: '가'.repeat(101) })).toMatchObject({
    code: 'textTooLong',
    max: 100,
  });
});

test('a caption is stored as typed', async ({ server }) => {
  const caption = "<b>'; --\n=1+1";
  const { viewer, photo } = await createBoard(server, { caption });
  expect((await server.getJson(`/photos/${photo.id}`, viewer)).caption).toBe(caption);
});

test("a fan cannot delete another fan's photo", async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  expect((await deletePhoto(server, viewer, photo)).status).toBe(403);
  expect(await listPhotoIds(server, viewer)).toEqual([photo.id]);
});

test('deleting a photo within 24 hours takes its points back', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await server.advanceTo('2030-03-11T02:59:59Z');
  await deletePhoto(server, poster, photo);
  expect(await getBalance(server, poster)).toBe(0);
});

test('a photo hidden after 24 hours keeps its points', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await server.advanceDays(1);
  await decidePhoto(server, photo, 'hide');
  expect(await getBalance(server, poster)).toBe(10);
});

test('points are taken back once when a photo is hidden and deleted at the same moment', async ({
  server,
}) => {
  const { poster, photo } = await createBoard(server);
  await Promise.all([
    decidePhoto(server, photo, 'hide'),
    deletePhoto(server, poster, photo),
    deletePhoto(server, poster, photo),
  ]);
  expect(await getBalance(server, poster)).toBe(0);
});

test('deleting a hidden photo takes nothing more back', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  await deletePhoto(server, poster, photo);
  expect(await getBalance(server, poster)).toBe(0);
});

test('taking back spent points makes the balance negative and reverses no fill', async ({ server }) => {
  const { artistId, poster, photo } = await createBoard(server);
  await server.fillGauge(poster, 10);
  await decidePhoto(server, photo, 'hide');
  expect(await getBalance(server, poster)).toBe(-10);
  expect((await server.getJson(`/gauge/${artistId}`)).filled).toBe(10);
});

test('restoring a photo returns its points once', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  await Promise.all([decidePhoto(server, photo, 'restore'), decidePhoto(server, photo, 'restore')]);
  expect(await getBalance(server, poster)).toBe(10);
});

test('hiding and restoring an unrewarded photo changes no balance', async ({ server }) => {
  const { poster } = await createBoard(server);
  await Promise.all([postPhoto(server, poster), postPhoto(server, poster)]);
  const fourthPhoto = await postPhoto(server, poster);
  await decidePhoto(server, fourthPhoto, 'hide');
  expect(await getBalance(server, poster)).toBe(30);
  await decidePhoto(server, fourthPhoto, 'restore');
  expect(await getBalance(server, poster)).toBe(30);
});
