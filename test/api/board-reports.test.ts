import { removePhoto } from '@cheerline/server/features/board/visibility';
import { expect } from 'vitest';
import { signUp } from '../support/accounts';
import { test } from '../support/api-test';
import {
  addReports,
  createBoard,
  decidePhoto,
  getBalance,
  listPhotoIds,
  postPhoto,
  reportPhoto,
} from '../support/board';

async function listQueue(server, path = '/admin/reports') {
  return server.getJson(path, await server.createOperator());
}

test('the fifth report hides a photo', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  await addReports(server, photo, 4);
  expect(await listPhotoIds(server, viewer)).toEqual([photo.id]);
  await addReports(server, photo, 1);
  expect(await listPhotoIds(server, viewer)).toEqual([]);
});

test('repeated reports by one fan count once', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  await Promise.all(Array.from({ length: 5 }, () => reportPhoto(server, viewer, photo)));
  expect((await listQueue(server)).items).toMatchObject([{ hiddenCause: null, openReports: [{ count: 1 }] }]);
});

test('one person cannot hide a photo by deleting their account and rejoining', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  const [reporter] = await addReports(server, photo, 4);
  await server.sendRequest('DELETE', '/me', { caller: reporter });
  expect((await reportPhoto(server, await signUp(server, reporter.email), photo)).status).toBe(200);
  expect(await listPhotoIds(server, viewer)).toEqual([photo.id]);
});

test('eight simultaneous reports take the points back once', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await addReports(server, photo, 8);
  expect(await getBalance(server, poster)).toBe(0);
});

test('a fan cannot report their own photo', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  expect((await reportPhoto(server, poster, photo)).body.code).toBe('ownPhotoReport');
});

test('only the poster can read a hidden photo', async ({ server }) => {
  const { poster, viewer, photo } = await createBoard(server);
  await addReports(server, photo, 5);
  expect((await server.getJson(`/photos/${photo.id}`, poster)).hiddenCause).toBe('reports');
  expect((await server.getJson(`/photos/${photo.id}`, viewer)).code).toBe('notFound');
});

test('the poster is told that the photo was hidden and its points taken back', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await server.sendRequest('PUT', '/me/push-token', { caller: poster, body: { token: 'device-token' } });
  await addReports(server, photo, 5);
  await server.runQueuedJobs();
  expect(server.outbox.push).toMatchObject([
    { userId: poster.id, title: 'Your photo was hidden, and its 10P taken back' },
  ]);
});

test('dismissed reports stop counting', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  await addReports(server, photo, 4);
  await decidePhoto(server, photo, 'dismiss-reports');
  await addReports(server, photo, 4);
  expect(await listPhotoIds(server, viewer)).toEqual([photo.id]);
});

test('a dismissed report cannot be filed again', async ({ server }) => {
  const { viewer, photo } = await createBoard(server);
  await reportPhoto(server, viewer, photo);
  await decidePhoto(server, photo, 'dismiss-reports');
  expect(await reportPhoto(server, viewer, photo, 'abuse')).toMatchObject({
    status: 409,
    body: { code: 'reportAlreadyReviewed' },
  });
});

test('dismissing the reports that hid a photo restores it with its points', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await addReports(server, photo, 5);
  await decidePhoto(server, photo, 'dismiss-reports');
  expect(await listPhotoIds(server, poster)).toEqual([photo.id]);
  expect(await getBalance(server, poster)).toBe(10);
});

test("a dismissal does not undo another operator's decision to hide", async ({ server }) => {
  const { photo } = await createBoard(server);
  await addReports(server, photo, 1);
  await decidePhoto(server, photo, 'hide');
  expect((await decidePhoto(server, photo, 'dismiss-reports')).body.code).toBe('photoAlreadyHidden');
});

test('the queue pages through each photo once, oldest report first, with its reasons', async ({ server }) => {
  const { poster, photo: laterReportedPhoto } = await createBoard(server);
  const firstReportedPhoto = await postPhoto(server, poster);
  await addReports(server, firstReportedPhoto, 1, 'abuse');
  await addReports(server, laterReportedPhoto, 1);
  await addReports(server, firstReportedPhoto, 2, 'portrait');

  const firstPage = await listQueue(server, '/admin/reports?limit=1');
  expect(firstPage.items).toMatchObject([
    {
      id: firstReportedPhoto.id,
      openReports: [
        { reason: 'portrait', count: 2 },
        { reason: 'abuse', count: 1 },
      ],
    },
  ]);
  expect(await listQueue(server, `/admin/reports?cursor=${firstPage.nextCursor}`)).toMatchObject({
    items: [{ id: laterReportedPhoto.id }],
    nextCursor: null,
  });
});

test('hiding a photo takes it off the queue', async ({ server }) => {
  const { photo } = await createBoard(server);
  await addReports(server, photo, 5);
  await decidePhoto(server, photo, 'hide');
  expect((await listQueue(server)).items).toEqual([]);
});

test('hidden photos are paged by when they were hidden', async ({ server }) => {
  const { poster, photo: oldPhoto } = await createBoard(server);
  const newPhoto = await postPhoto(server, poster);
  await decidePhoto(server, newPhoto, 'hide');
  await decidePhoto(server, oldPhoto, 'hide');
  const firstPage = await listQueue(server, '/admin/hidden-photos?limit=1');
  const secondPage = await listQueue(server, `/admin/hidden-photos?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items]).toMatchObject([{ id: oldPhoto.id }, { id: newPhoto.id }]);
});

test('a removal for a rights holder hides the photo and takes its points back', async ({ server }) => {
  const { poster, photo } = await createBoard(server);
  await server.db
    .transaction()
    .execute((trx) => removePhoto(trx, { photoId: photo.id, now: server.clock.now() }));
  expect((await server.getJson(`/photos/${photo.id}`, poster)).hiddenCause).toBe('rightsRequest');
  expect(await getBalance(server, poster)).toBe(0);
});

test('each decision is logged once', async ({ server }) => {
  const { photo } = await createBoard(server);
  await addReports(server, photo, 1);
  for (const decision of ['dismiss-reports', 'dismiss-reports', 'hide', 'hide', 'restore', 'restore'])
    await decidePhoto(server, photo, decision);
  const log = await server.db.selectFrom('operatorActions').select('action').orderBy('sequence').execute();
  expect(log.map((entry) => entry.action)).toEqual(['dismissPhotoReports', 'hidePhoto', 'restorePhoto']);
});
