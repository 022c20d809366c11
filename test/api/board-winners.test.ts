import { selectDueMonthlyWinners } from '@cheerline/server/features/board/monthly-winners';
import { toThumbnailUrl } from '@cheerline/shared/rules/media';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  addPicks,
  blockPoster,
  createBoard,
  decidePhoto,
  deletePhoto,
  postPhoto,
  setArtistStatus,
  withdrawPick,
} from '../support/board';

const APRIL_START = '2030-04-01T00:00:00+09:00';
const MAY_START = '2030-05-01T00:00:00+09:00';

async function getProfilePhotoId(server, artistId) {
  return (await server.getJson(`/artists/${artistId}`)).profilePhotoId;
}

/** Creates a board in March with two photos and no PICKs. */
async function createContest(server) {
  const { photo, ...board } = await createBoard(server);
  return { ...board, earlierPhoto: photo, laterPhoto: await postPhoto(server, board.poster) };
}

test('the photo with the most PICKs becomes the profile image at 00:00 KST on the 1st', async ({
  server,
}) => {
  const { artistId, laterPhoto } = await createContest(server);
  await addPicks(server, laterPhoto, 1);
  await server.advanceTo('2030-03-31T23:59:59+09:00');
  expect(await getProfilePhotoId(server, artistId)).toBeNull();
  await server.advanceTo(APRIL_START);
  expect(await server.getJson(`/artists/${artistId}`)).toMatchObject({
    profilePhotoId: laterPhoto.id,
    imageUrl: toThumbnailUrl(laterPhoto.url),
  });
});

test('a tie goes to the earliest upload', async ({ server }) => {
  const { artistId, earlierPhoto, laterPhoto } = await createContest(server);
  await addPicks(server, laterPhoto, 2);
  await addPicks(server, earlierPhoto, 2);
  await server.advanceTo(APRIL_START);
  expect(await getProfilePhotoId(server, artistId)).toBe(earlierPhoto.id);
});

test('a withdrawn PICK does not count', async ({ server }) => {
  const { artistId, earlierPhoto, laterPhoto } = await createContest(server);
  const [fan] = await addPicks(server, laterPhoto, 1);
  await withdrawPick(server, fan, laterPhoto);
  await server.advanceTo(APRIL_START);
  expect(await getProfilePhotoId(server, artistId)).toBe(earlierPhoto.id);
});

test('a hidden photo cannot win', async ({ server }) => {
  const { artistId, earlierPhoto, laterPhoto } = await createContest(server);
  await addPicks(server, earlierPhoto, 3);
  await decidePhoto(server, earlierPhoto, 'hide');
  await server.advanceTo(APRIL_START);
  expect(await getProfilePhotoId(server, artistId)).toBe(laterPhoto.id);
});

test('only PICKs cast in the month count, on photos of any age', async ({ server }) => {
  const { artistId, viewer, earlierPhoto, laterPhoto } = await createContest(server);
  await addPicks(server, earlierPhoto, 3);
  await server.advanceTo(APRIL_START);
  await addPicks(server, laterPhoto, 1);
  await server.advanceTo(MAY_START);
  expect((await server.getJson(`/artists/${artistId}/monthly-winner`, viewer)).winner).toMatchObject({
    photoId: laterPhoto.id,
    monthKey: '2030-04',
    pickCount: 1,
  });
});

test('a month without an upload or a standing PICK keeps the profile image', async ({ server }) => {
  const { artistId, earlierPhoto, laterPhoto } = await createContest(server);
  await addPicks(server, laterPhoto, 1);
  await server.advanceTo(APRIL_START);
  const [fan] = await addPicks(server, earlierPhoto, 1);
  await withdrawPick(server, fan, earlierPhoto);
  await server.advanceTo(MAY_START);
  expect(await getProfilePhotoId(server, artistId)).toBe(laterPhoto.id);
});

test('a winner is selected once, even when its PICKs are withdrawn later', async ({ server }) => {
  const { artistId, laterPhoto } = await createContest(server);
  const [fan] = await addPicks(server, laterPhoto, 1);
  await server.advanceTo(APRIL_START);
  await withdrawPick(server, fan, laterPhoto);
  await server.advanceDays(1);
  expect(await getProfilePhotoId(server, artistId)).toBe(laterPhoto.id);
});

test('simultaneous runs of the job record one winner', async ({ server }) => {
  await createBoard(server);
  await server.clock.setTime(new Date(APRIL_START));
  await Promise.all([selectDueMonthlyWinners(server.context), selectDueMonthlyWinners(server.context)]);
  expect(await server.db.selectFrom('monthlyWinners').select('monthKey').execute()).toEqual([
    { monthKey: '2030-03' },
  ]);
});

test('the job catches up on every month that it missed', async ({ server }) => {
  const { earlierPhoto, laterPhoto } = await createContest(server);
  await server.clock.setTime(new Date(APRIL_START));
  await addPicks(server, laterPhoto, 1);
  await server.advanceTo('2030-06-15T00:00:00Z');
  expect(
    await server.db.selectFrom('monthlyWinners').selectAll().orderBy('monthKey').execute(),
  ).toMatchObject([
    { monthKey: '2030-03', photoId: earlierPhoto.id },
    { monthKey: '2030-04', photoId: laterPhoto.id },
  ]);
});

test('a PICK from a process with a lagging clock counts toward the open month', async ({ server }) => {
  const { artistId, laterPhoto } = await createContest(server);
  await server.advanceTo(APRIL_START);
  await server.clock.setTime(new Date('2030-03-31T23:59:59+09:00'));
  await addPicks(server, laterPhoto, 1);
  await server.advanceTo(MAY_START);
  expect(await getProfilePhotoId(server, artistId)).toBe(laterPhoto.id);
});

test('the previous visible winner replaces a hidden one until it is restored', async ({ server }) => {
  const { artistId, poster, photo: marchWinner } = await createBoard(server);
  await server.advanceTo(APRIL_START);
  const aprilWinner = await postPhoto(server, poster);
  await server.advanceTo(MAY_START);

  await decidePhoto(server, aprilWinner, 'hide');
  expect(await getProfilePhotoId(server, artistId)).toBe(marchWinner.id);
  await decidePhoto(server, aprilWinner, 'restore');
  expect(await getProfilePhotoId(server, artistId)).toBe(aprilWinner.id);
});

test('deleting the only winner brings the monogram back', async ({ server }) => {
  const { artistId, poster, earlierPhoto } = await createContest(server);
  await server.advanceTo(APRIL_START);
  await deletePhoto(server, poster, earlierPhoto);
  expect(await server.getJson(`/artists/${artistId}`)).toMatchObject({
    profilePhotoId: null,
    imageUrl: null,
  });
});

test("deleting the winner's account clears the profile image", async ({ server }) => {
  const { artistId, poster } = await createBoard(server);
  await server.advanceTo(APRIL_START);
  await server.sendRequest('DELETE', '/me', { caller: poster });
  expect(await getProfilePhotoId(server, artistId)).toBeNull();
});

test('the board shows no winning photo by a blocked poster', async ({ server }) => {
  const { artistId, viewer, photo } = await createBoard(server);
  await server.advanceTo(APRIL_START);
  await blockPoster(server, viewer, photo);
  expect(await server.getJson(`/artists/${artistId}/monthly-winner`, viewer)).toEqual({ winner: null });
});

test("a hidden artist's winner is selected once the artist is shown again", async ({ server }) => {
  const { artistId, photo } = await createBoard(server);
  await setArtistStatus(server, artistId, 'hidden');
  await server.advanceTo(APRIL_START);
  expect(await getProfilePhotoId(server, artistId)).toBeNull();
  await setArtistStatus(server, artistId, 'active');
  await server.advanceDays(0);
  expect(await getProfilePhotoId(server, artistId)).toBe(photo.id);
});

test('an artist has no profile image while hidden', async ({ server }) => {
  const { artistId, photo } = await createBoard(server);
  await server.advanceTo(APRIL_START);
  await setArtistStatus(server, artistId, 'hidden');
  expect(await server.getJson(`/artists/${artistId}`)).toMatchObject({
    profilePhotoId: null,
    imageUrl: null,
  });
  await setArtistStatus(server, artistId, 'active');
  expect(await getProfilePhotoId(server, artistId)).toBe(photo.id);
});
