import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import {
  addPicks,
  createBoard,
  decidePhoto,
  listPhotoIds,
  pickPhoto,
  postPhoto,
  withdrawPick,
} from '../support/board';

function getPage(server, fan, { sort, limit, cursor = '' }) {
  return server.getJson(`/photos?artistId=${fan.artistId}&sort=${sort}&limit=${limit}&cursor=${cursor}`, fan);
}

/** Reads every page, calling `changeBoard` after each, and returns the photo ids in order. */
async function readAllPages(server, fan, options, changeBoard) {
  const photoIds = [];
  for (let cursor = '', pageIndex = 0; cursor !== null; pageIndex++) {
    const page = await getPage(server, fan, { ...options, cursor });
    photoIds.push(...page.items.map((photo) => photo.id));
    cursor = page.nextCursor;
    await changeBoard(pageIndex);
  }
  return photoIds;
}

test('repeated PICKs by one fan count once', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  const responses = await Promise.all([pickPhoto(server, viewer, photo), pickPhoto(server, viewer, photo)]);
  expect(responses.map((response) => response.body.picks)).toEqual([1, 1]);
});

test('simultaneous PICKs by different fans all count', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  await addPicks(server, photo, 20);
  expect((await server.getJson(`/photos/${photo.id}`, viewer)).picks).toBe(20);
});

test('a PICK is withdrawn once', async ({ server }) => {
  const { photo } = await createBoard(server);
  const [fan] = await addPicks(server, photo, 2);
  await withdrawPick(server, fan, photo);
  expect((await withdrawPick(server, fan, photo)).body).toEqual({ picks: 1, isPicked: false });
});

test('a fan cannot PICK their own photo', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  expect(await pickPhoto(server, poster, photo)).toMatchObject({
    status: 403,
    body: { code: 'ownPhotoPick' },
  });
});

test('a hidden photo cannot be PICKed', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  await decidePhoto(server, photo, 'hide');
  expect((await pickPhoto(server, viewer, photo)).status).toBe(404);
});

test('the board sorts by newest or by PICKs', async ({ server }) => {
  const { poster, photo: oldPhoto } = await createBoard(server);
  const newPhoto = await postPhoto(server, poster);
  await addPicks(server, oldPhoto, 1);
  expect(await listPhotoIds(server, poster, 'newest')).toEqual([newPhoto.id, oldPhoto.id]);
  expect(await listPhotoIds(server, poster, 'picks')).toEqual([oldPhoto.id, newPhoto.id]);
});

test('pages sorted by newest have no repeats or gaps while photos are posted', async ({ server }) => {
  const { poster } = await createBoard(server);
  await Promise.all(Array.from({ length: 4 }, () => postPhoto(server, poster)));
  const expectedIds = await listPhotoIds(server, poster);
  expect(
    await readAllPages(server, poster, { sort: 'newest', limit: 2 }, () => postPhoto(server, poster)),
  ).toEqual(expectedIds);
});

test('pages sorted by PICKs have no repeats or gaps while counts change', async ({ server }) => {
  const { artistId, poster, photo } = await createBoard(server);
  const photos = [photo, ...(await Promise.all(Array.from({ length: 5 }, () => postPhoto(server, poster))))];
  const fans = await server.createFans(3);
  const changeArbitrary = fc.tuple(
    fc.constantFrom(pickPhoto, withdrawPick),
    fc.constantFrom(...fans),
    fc.constantFrom(...photos),
  );
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 2, maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(fc.tuple(changesArbitrary, changesArbitrary), async (changesByPage) => {
      const viewer = await server.createFan({ artistId });
      const expectedIds = await listPhotoIds(server, viewer, 'picks');
      const pagedIds = await readAllPages(server, viewer, { sort: 'picks', limit: 2 }, async (pageIndex) => {
        for (const [changePick, fan, changedPhoto] of changesByPage[pageIndex] ?? [])
          await changePick(server, fan, changedPhoto);
      });
      expect(pagedIds).toEqual(expectedIds);
    }),
    { seed: 7, numRuns: 15 },
  );
});

test('a PICK cursor that has outlived the change log is refused', async ({ server }) => {
  const { poster } = await createBoard(server);
  await postPhoto(server, poster);
  const { nextCursor } = await getPage(server, poster, { sort: 'picks', limit: 1 });
  await server.advanceDays(1);
  expect((await getPage(server, poster, { sort: 'picks', limit: 1, cursor: nextCursor })).code).toBe(
    'photoListExpired',
  );
});

test('the order by PICKs survives the cleanup of the change log', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  const newPhoto = await postPhoto(server, poster);
  await addPicks(server, photo, 2);
  await server.advanceDays(1);
  expect(await server.db.selectFrom('pickChanges').selectAll().execute()).toEqual([]);
  expect(await listPhotoIds(server, poster, 'picks')).toEqual([photo.id, newPhoto.id]);
});
